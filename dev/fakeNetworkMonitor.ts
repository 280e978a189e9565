import { createEmitter } from '@/services/emitter';
import type { NetworkMonitor } from '@/services/network-monitor/NetworkMonitor';

export type FakeNetworkMonitor = NetworkMonitor & { setOnline: (isOnline: boolean) => void };

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const emitter = createEmitter<boolean>();
  let isCurrentlyOnline = true;
  return {
    isOnline: () => Promise.resolve(isCurrentlyOnline),
    subscribe: emitter.subscribe,
    setOnline: (isOnline) => {
      isCurrentlyOnline = isOnline;
      emitter.emit(isOnline);
    },
  };
}
