import { getBeatStatus } from '@/domain/countdown/beatCounter';
import { getCountdownGrid } from '@/domain/countdown/countdownGrid';
import { createGridTrack } from './createGridTrack';

describe('getBeatStatus', () => {
  it.each([
    ['before the first block', 0, 24, 500],
    ['on a block start', 20_000, 0, 20_500],
    ['between two beats', 24_700, 9, 25_000],
    ['on the last beat of a block', 35_999, 31, 36_000],
    ['after the last block start', 79_000, 22, 79_500],
  ])('counts %s', (_description, positionMs, beatIndex, nextBeatMs) => {
    const grid = getCountdownGrid(createGridTrack());

    expect(getBeatStatus(grid, positionMs)).toEqual({ beatIndex, nextBeatMs });
  });

  it('shows the four spoken beats of a 40-beat block as the last four', () => {
    const grid = getCountdownGrid(createGridTrack({ blockStartsMs: [0, 16_000, 36_000, 52_000] }));

    const beatIndexes = [33_500, 34_000, 35_500, 36_000].map(
      (positionMs) => getBeatStatus(grid, positionMs).beatIndex,
    );

    expect(beatIndexes).toEqual([3, 28, 31, 0]);
  });

  it('advances by one beat at each nextBeatMs, despite rounding', () => {
    const grid = getCountdownGrid(createGridTrack({ blockStartsMs: [37, 15_155, 30_274] }));
    let positionMs = 37;

    for (let beat = 0; beat < 96; beat++) {
      const status = getBeatStatus(grid, positionMs);
      expect(status.beatIndex).toBe(beat % 32);
      positionMs = status.nextBeatMs;
    }
  });
});
