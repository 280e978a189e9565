import type { Clock } from './Clock';

/** React Native defines this global but does not declare its type. */
declare const performance: { now: () => number };

export const systemClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getEpochMs: () => Date.now(),
};
