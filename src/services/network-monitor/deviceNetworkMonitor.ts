import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from './NetworkMonitor';

/** On iOS, `isInternetReachable` equals `isConnected`, so a captive portal counts as online. */
function isOnline(state: NetworkState): boolean {
  return state.isInternetReachable === true;
}

export function createDeviceNetworkMonitor(): NetworkMonitor {
  return {
    isOnline: async () => isOnline(await getNetworkStateAsync()),
    subscribe: (listener) => {
      const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
      return () => subscription.remove();
    },
  };
}
