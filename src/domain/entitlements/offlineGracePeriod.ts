import { clamp } from '@/domain/clamp';
import type { ClockCheckpoint, EntitlementCache } from './entitlementCache';

const DAY_MS = 24 * 60 * 60 * 1000;
const GRACE_PERIOD_DAYS = 7;

/** The reminder starts when the cache is 5 days old. */
export const MAX_REMINDER_REMAINING_DAYS = 2;

/**
 * A longer interval between two clock readings may be a wrong date or its correction. Counting it
 * in full would keep the grace period expired after the user has set the right date.
 */
const MAX_COUNTED_INTERVAL_MS = DAY_MS;

/** Returns the checkpoint of `cache` after a clock reading of `epochMs`. */
export function advanceClockCheckpoint(cache: EntitlementCache, epochMs: number): ClockCheckpoint {
  const checkpoint = cache.clockCheckpoint ?? { epochMs: cache.verifiedAt, elapsedMs: 0 };
  const intervalMs = clamp(epochMs - checkpoint.epochMs, 0, MAX_COUNTED_INTERVAL_MS);
  return { epochMs, elapsedMs: checkpoint.elapsedMs + intervalMs };
}

/** Returns the days of free-tier offline playback that remain, rounded up: 0 once it expires. */
export function calculateRemainingGraceDays(cache: EntitlementCache, epochMs: number): number {
  const { elapsedMs } = advanceClockCheckpoint(cache, epochMs);
  const cacheAgeMs = Math.max(epochMs - cache.verifiedAt, elapsedMs);
  return Math.max(0, GRACE_PERIOD_DAYS - Math.floor(cacheAgeMs / DAY_MS));
}
