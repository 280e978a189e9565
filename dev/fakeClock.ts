import type { Clock } from '@/services/clock/Clock';
import { systemClock } from '@/services/clock/systemClock';

export type FakeClock = Clock & {
  /** Moves the date, as the user can in the system settings. */
  shiftEpoch: (offsetMs: number) => void;
  /** Lets time pass without running any JS timer, as during a stall. */
  advanceMonotonic: (durationMs: number) => void;
};

/** Follows the system clock, and therefore Jest's fake timers, with adjustable offsets. */
export function createFakeClock(): FakeClock {
  let epochOffsetMs = 0;
  let monotonicOffsetMs = 0;
  return {
    getEpochMs: () => systemClock.getEpochMs() + epochOffsetMs,
    getMonotonicMs: () => systemClock.getMonotonicMs() + monotonicOffsetMs,
    shiftEpoch: (offsetMs) => {
      epochOffsetMs += offsetMs;
    },
    advanceMonotonic: (durationMs) => {
      monotonicOffsetMs += durationMs;
    },
  };
}
