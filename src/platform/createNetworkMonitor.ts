import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/lib/device/NetworkMonitor';

/** Reports online until Android reports a state, so that a startup shows no false "Offline". */
export function createNetworkMonitor(): NetworkMonitor {
  const onlineStore = createStore<boolean>(() => true);
  let hasReceivedEvent = false;

  // `isInternetReachable` is false on a LAN without internet access, where a share still works.
  const applyState = ({ isConnected }: NetworkState) => onlineStore.setState(isConnected === true);

  addNetworkStateListener((state) => {
    hasReceivedEvent = true;
    applyState(state);
  });
  void getNetworkStateAsync().then((state) => {
    if (!hasReceivedEvent) applyState(state);
  });

  return {
    isOnline: onlineStore.getState,
    subscribe: (listener) => onlineStore.subscribe((isOnline) => listener(isOnline)),
  };
}
