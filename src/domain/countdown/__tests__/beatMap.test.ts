import {
  convertBeatToPositionMs,
  convertPositionToBeat,
  createBeatMap,
} from '@/domain/countdown/beatMap';

/** Beat n is at n × (500 - n / 16) ms, so the tempo rises by about 0.8% in each block. */
const RAMP_STARTS_MS = [0, 15_936, 31_744, 47_424, 62_976, 78_400, 93_696];

describe('convertBeatToPositionMs', () => {
  it.each([
    ['before the first block', -4, -2001],
    ['inside a block', 60, 29_775],
    ['after the last block start', 220, 106_975],
  ])('follows a tempo ramp %s', (_description, beat, expectedMs) => {
    expect(convertBeatToPositionMs(createBeatMap(RAMP_STARTS_MS, 120), beat)).toBe(expectedMs);
  });

  it.each([
    ['a sudden tempo change', [0, 16_000, 32_000, 48_000, 62_000, 76_000, 90_000], 46_000],
    [
      'a block start that is 32 ms late',
      [0, 16_000, 32_000, 48_032, 64_000, 80_000, 96_000],
      46_028,
    ],
  ])('spaces the beats equally before %s', (_description, blockStartsMs, expectedMs) => {
    expect(convertBeatToPositionMs(createBeatMap(blockStartsMs, 120), 92)).toBe(expectedMs);
  });
});

describe('convertPositionToBeat', () => {
  it('follows a tempo ramp', () => {
    expect(convertPositionToBeat(createBeatMap(RAMP_STARTS_MS, 120), 29_775)).toBeCloseTo(60, 9);
  });

  it('returns a later beat for a position an hour beyond a tempo ramp', () => {
    const beat = convertPositionToBeat(createBeatMap(RAMP_STARTS_MS, 120), 3_600_000);

    expect(beat).toBeGreaterThan(7200);
  });
});
