import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import type { Connectivity } from '../connectivity';

export function createDeviceConnectivity(): Connectivity {
  const isOnlineStore = createStore<boolean>(() => true);
  // The reachability probe contacts a third party. Without it, only isConnected is meaningful.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
