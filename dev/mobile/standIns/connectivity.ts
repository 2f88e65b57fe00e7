import type { Connectivity } from '@halflight/mobile/src/services/connectivity';
import { createStore } from 'zustand/vanilla';

export interface ConnectivityStandIn extends Connectivity {
  setOnline: (isOnline: boolean) => void;
}

export function createConnectivityStandIn(): ConnectivityStandIn {
  const { getState, setState, subscribe } = createStore(() => true);
  return { isOnline: getState, setOnline: setState, subscribe };
}
