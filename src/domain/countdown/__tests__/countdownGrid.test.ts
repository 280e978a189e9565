import { convertBeatToPositionMs } from '@/domain/countdown/beatMap';
import { addBlockAnchor, getCountdownGrid } from '@/domain/countdown/countdownGrid';
import { createGridTrack } from './createGridTrack';

function getGrid(overrides = {}) {
  return getCountdownGrid(createGridTrack(overrides));
}

function getBlockStartsMs(overrides) {
  const { beatMap, blockStartBeats } = getGrid(overrides);
  return blockStartBeats.map((beat) => convertBeatToPositionMs(beatMap, beat));
}

describe('getCountdownGrid', () => {
  it.each([{ bpmSource: 'fallback' }, { blockStartsMs: null }, { blockStartsMs: [] }])(
    'returns null for a track with %j',
    (overrides) => {
      expect(getGrid(overrides)).toBeNull();
    },
  );

  it('counts 32 beats in each block when the tapped BPM is 4% too high', () => {
    const grid = getGrid({ originalBpm: 125, bpmSource: 'tapped' });

    expect(grid.blockStartBeats).toEqual([0, 32, 64, 96, 128]);
  });

  it('counts 32 beats in each block when the tempo rises by 4% a block', () => {
    const grid = getGrid({ blockStartsMs: [0, 16_000, 31_400, 46_200, 60_400, 74_000] });

    expect(grid.blockStartBeats).toEqual([0, 32, 64, 96, 128, 160]);
  });

  it('counts 32 beats on both sides of a sudden tempo change', () => {
    const grid = getGrid({ blockStartsMs: [0, 16_000, 32_000, 46_000, 60_000, 74_000] });

    expect(grid.blockStartBeats).toEqual([0, 32, 64, 96, 128, 160]);
  });

  it('derives the beat count of an irregular block from its neighbours', () => {
    const grid = getGrid({ originalBpm: 116, blockStartsMs: [0, 16_000, 36_000, 52_000] });

    expect(grid.blockStartBeats).toEqual([0, 32, 72, 104]);
  });

  it('uses originalBpm when there is only one block start', () => {
    const grid = getGrid({ originalBpm: 100, blockStartsMs: [1000] });

    expect(convertBeatToPositionMs(grid.beatMap, 2)).toBe(2200);
  });

  it('moves the blocks after an anchor and keeps those before it', () => {
    expect(getBlockStartsMs({ blockAnchorsMs: [44_000] })).toEqual([
      4000, 20_000, 36_000, 44_000, 60_000, 76_000,
    ]);
  });

  it('removes a detected start less than 8 beats before an anchor', () => {
    expect(getBlockStartsMs({ blockAnchorsMs: [37_000] })).toEqual([
      4000, 20_000, 37_000, 53_000, 69_000,
    ]);
  });

  it('applies each anchor up to the next one', () => {
    expect(getBlockStartsMs({ blockAnchorsMs: [2000, 42_000] })).toEqual([
      2000, 18_000, 34_000, 42_000, 58_000, 74_000,
    ]);
  });

  it('snaps an anchor to the beats of a new analysis', () => {
    const blockStartsMs = [1030, 17_030, 33_030, 49_030, 65_030];

    expect(getBlockStartsMs({ blockStartsMs, blockAnchorsMs: [60_000] }).slice(-2)).toEqual([
      60_030, 76_030,
    ]);
  });

  it('starts no anchored block at the end of the track', () => {
    expect(getBlockStartsMs({ blockAnchorsMs: [48_000] }).at(-1)).toBe(64_000);
  });
});

describe('addBlockAnchor', () => {
  it.each([
    [10_240, 10_000],
    [10_260, 10_500],
  ])('snaps %d ms to the beat at %d ms', (positionMs, expectedMs) => {
    expect(addBlockAnchor(getGrid(), [], positionMs)).toEqual([expectedMs]);
  });

  it('replaces an anchor less than 8 beats away', () => {
    expect(addBlockAnchor(getGrid(), [13_500], 10_000)).toEqual([10_000]);
  });

  it('keeps the other anchors in ascending order', () => {
    expect(addBlockAnchor(getGrid(), [6000, 50_000], 10_000)).toEqual([6000, 10_000, 50_000]);
  });
});
