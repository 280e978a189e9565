import fc from 'fast-check';
import { createEntitlementCache } from '@/domain/entitlements/entitlementCache';
import {
  advanceClockCheckpoint,
  calculateRemainingGraceDays,
} from '@/domain/entitlements/offlineGracePeriod';

const DAY_MS = 86_400_000;
const YEAR_MS = 365 * DAY_MS;
const VERIFIED_AT = 1_700_000_000_000;

/** Records a clock reading at each offset from `VERIFIED_AT`, and evaluates at the last one. */
function calculateDaysAfterReadings(offsetsMs) {
  const cache = createEntitlementCache(VERIFIED_AT);
  for (const offsetMs of offsetsMs) {
    cache.clockCheckpoint = advanceClockCheckpoint(cache, VERIFIED_AT + offsetMs);
  }
  return calculateRemainingGraceDays(cache, VERIFIED_AT + offsetsMs.at(-1));
}

describe('calculateRemainingGraceDays', () => {
  it.each([
    [0, 7],
    [5 * DAY_MS - 1, 3],
    [5 * DAY_MS, 2],
    [7 * DAY_MS - 1, 1],
    [7 * DAY_MS, 0],
    [YEAR_MS, 0],
  ])('at a cache age of %i ms returns %i', (ageMs, expected) => {
    expect(calculateDaysAfterReadings([ageMs])).toBe(expected);
  });

  it('does not depend on how often a correct clock is read', () => {
    const readingsArbitrary = fc.array(fc.nat(10 * DAY_MS), { minLength: 1 });

    fc.assert(
      fc.property(readingsArbitrary, (readingsMs) => {
        const offsetsMs = [...readingsMs].sort((first, second) => first - second);
        const expected = calculateDaysAfterReadings(offsetsMs.slice(-1));
        expect(calculateDaysAfterReadings(offsetsMs)).toBe(expected);
      }),
      { seed: 1 },
    );
  });

  it('expires while the clock is a year ahead', () => {
    expect(calculateDaysAfterReadings([DAY_MS, YEAR_MS])).toBe(0);
  });

  it.each([
    ['ahead', YEAR_MS],
    ['behind', -YEAR_MS],
  ])('deducts one day once a clock that was a year %s is corrected', (_direction, offsetMs) => {
    expect(calculateDaysAfterReadings([offsetMs, 0])).toBe(6);
  });

  it('keeps the counted days when the clock is moved back', () => {
    expect(calculateDaysAfterReadings([DAY_MS, 2 * DAY_MS, 3 * DAY_MS, -YEAR_MS])).toBe(4);
  });

  it('expires after 7 days of use on a clock that stays a year behind', () => {
    const offsetsMs = [0, 1, 2, 3, 4, 5, 6, 7].map((dayIndex) => dayIndex * DAY_MS - YEAR_MS);

    expect(calculateDaysAfterReadings(offsetsMs)).toBe(0);
  });

  it('expires after 7 days when the clock is moved back every day', () => {
    const offsetsMs = Array.from({ length: 7 }).flatMap(() => [DAY_MS, 0]);

    expect(calculateDaysAfterReadings(offsetsMs)).toBe(0);
  });
});
