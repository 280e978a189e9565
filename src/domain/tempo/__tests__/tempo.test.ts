import {
  calculateActualBpm,
  calculatePlaybackDurationMs,
  calculatePlaybackRate,
  clampTempoPercent,
} from '@/domain/tempo/tempo';

describe('calculateActualBpm', () => {
  it.each([
    [128, 6, 135.7],
    [128, 0, 128],
    [128, -30, 89.6],
    [127.96, 0, 128],
    [125, 1, 126.3],
  ])('returns %d BPM at %d%% as %d', (originalBpm, tempoPercent, expectedBpm) => {
    expect(calculateActualBpm(originalBpm, tempoPercent)).toBe(expectedBpm);
  });
});

describe('calculatePlaybackRate', () => {
  it.each([
    [6, 1.06],
    [14, 1.14],
    [-7, 0.93],
  ])('converts %d%% to rate %d', (tempoPercent, expectedRate) => {
    expect(calculatePlaybackRate(tempoPercent)).toBe(expectedRate);
  });
});

describe('clampTempoPercent', () => {
  it.each([
    [31, 30],
    [-31, -30],
    [4.6, 5],
    [-0.2, 0],
  ])('clamps %d to %d', (tempoPercent, expectedPercent) => {
    expect(clampTempoPercent(tempoPercent)).toBe(expectedPercent);
  });
});

describe('calculatePlaybackDurationMs', () => {
  it('shortens the duration at a positive tempo', () => {
    expect(calculatePlaybackDurationMs(250_000, 25)).toBe(200_000);
  });
});
