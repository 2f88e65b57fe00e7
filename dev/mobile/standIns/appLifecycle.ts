import type { AppLifecycle, AppLifecycleState } from '@halflight/mobile/src/services/appLifecycle';
import { createStore } from 'zustand/vanilla';

export interface AppLifecycleStandIn extends AppLifecycle {
  setState: (state: AppLifecycleState) => void;
}

export function createAppLifecycleStandIn(): AppLifecycleStandIn {
  return createStore<AppLifecycleState>(() => 'active');
}
