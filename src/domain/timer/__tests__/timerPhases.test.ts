import { BUILT_IN_PRESETS } from '@/domain/timer/builtInPresets';
import { calculateTimerDurationMs, createTimerPhases } from '@/domain/timer/timerPhases';

const CONFIG = { workSec: 20, restSec: 10, rounds: 2, prepareSec: 5, voice: true };

describe('createTimerPhases', () => {
  it('alternates work and rest after the preparation, and ends with work', () => {
    expect(createTimerPhases(CONFIG)).toEqual([
      { type: 'prepare', round: 1, startMs: 0, durationMs: 5000 },
      { type: 'work', round: 1, startMs: 5000, durationMs: 20_000 },
      { type: 'rest', round: 1, startMs: 25_000, durationMs: 10_000 },
      { type: 'work', round: 2, startMs: 35_000, durationMs: 20_000 },
    ]);
  });

  it('omits phases of 0 s', () => {
    const phases = createTimerPhases({ ...CONFIG, restSec: 0, prepareSec: 0 });

    expect(phases.map(({ type }) => type)).toEqual(['work', 'work']);
  });
});

describe('calculateTimerDurationMs', () => {
  it.each([
    ['tabata', 240_000],
    ['fortyTwenty', 590_000],
    ['everyMinute', 610_000],
  ])('returns the total of the %s preset', (presetId, expectedMs) => {
    expect(calculateTimerDurationMs(BUILT_IN_PRESETS[presetId])).toBe(expectedMs);
  });
});
