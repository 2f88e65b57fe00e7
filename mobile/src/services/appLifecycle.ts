/** "inactive" occurs on iOS only, in the app switcher and during system prompts. */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState: () => AppLifecycleState;
  subscribe: (listener: (state: AppLifecycleState) => void) => () => void;
}
