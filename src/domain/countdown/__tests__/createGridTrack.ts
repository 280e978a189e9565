import { createTrack } from '@/domain/__tests__/recordFactories';

/** Returns an 80 s track with a beat every 500 ms, and blocks at 4, 20, 36, 52 and 68 s. */
export function createGridTrack(overrides = {}) {
  return createTrack({
    durationMs: 80_000,
    originalBpm: 120,
    beatGridStatus: 'done',
    beatGridOffsetMs: 0,
    blockStartsMs: [4000, 20_000, 36_000, 52_000, 68_000],
    ...overrides,
  });
}
