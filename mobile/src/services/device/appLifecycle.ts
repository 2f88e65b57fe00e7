import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, AppLifecycleState } from '../appLifecycle';

export const deviceAppLifecycle: AppLifecycle = {
  getState: () => convertStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(convertStatus(status)),
    );
    return () => subscription.remove();
  },
};

function convertStatus(status: AppStateStatus): AppLifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}
