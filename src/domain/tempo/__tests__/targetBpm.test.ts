import { matchTargetBpm, suggestTargetBpm } from '@/domain/tempo/targetBpm';

describe('matchTargetBpm', () => {
  it.each([
    [120, 128, 7, 'normal'],
    [132, 128, -3, 'normal'],
    [128.2, 128, 0, 'normal'],
    [100, 130, 30, 'normal'],
    [100, 70, -30, 'normal'],
    [66, 128, -3, 'halfTime'],
    [190, 100, 5, 'doubleTime'],
  ])('matches %d BPM to %d BPM at %d%% as %s', (originalBpm, targetBpm, tempoPercent, meter) => {
    expect(matchTargetBpm({ originalBpm, bpmSource: 'detected' }, targetBpm)).toEqual({
      ok: true,
      value: { tempoPercent, meter },
    });
  });

  it.each([131, 69])('rejects %d BPM for a track at 100 BPM', (targetBpm) => {
    expect(matchTargetBpm({ originalBpm: 100, bpmSource: 'tapped' }, targetBpm)).toEqual({
      ok: false,
      error: 'outOfRange',
    });
  });

  it('rejects a track whose detection failed', () => {
    expect(matchTargetBpm({ originalBpm: 120, bpmSource: 'fallback' }, 120)).toEqual({
      ok: false,
      error: 'unknownBpm',
    });
  });
});

describe('suggestTargetBpm', () => {
  it('returns the rounded median', () => {
    expect(suggestTargetBpm([140, 90, 124.4], undefined)).toBe(124);
  });

  it('clamps to the usual range', () => {
    expect(suggestTargetBpm([140], { minimumBpm: 118, maximumBpm: 128 })).toBe(128);
  });
});
