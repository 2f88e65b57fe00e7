import { useStore } from 'zustand';
import { useRuntime } from '../../runtime';

/** True while this device may hold only part of the account's diary. */
export function useIsFirstPullPending(): boolean {
  return useStore(useRuntime().syncEngine.state, (state) => !state.hasCompletedFirstPull);
}
