import type { Subscribe } from '@/services/emitter';

export type NetworkMonitor = {
  isOnline: () => Promise<boolean>;
  /** Emits the new value of `isOnline`. */
  subscribe: Subscribe<boolean>;
};
