import {
  areTimerConfigsEqual,
  clampTimerValue,
  TABATA_TIMER_CONFIG,
} from '@/domain/timer/timerPreset';

describe('clampTimerValue', () => {
  it.each([
    ['workSec', 4, 5],
    ['workSec', 601, 600],
    ['workSec', NaN, 5],
    ['restSec', -1, 0],
    ['rounds', 2.6, 3],
    ['rounds', 51, 50],
    ['prepareSec', Infinity, 60],
  ])('maps %s %d to %d', (field, value, expectedValue) => {
    expect(clampTimerValue(field, value)).toBe(expectedValue);
  });
});

describe('areTimerConfigsEqual', () => {
  it('ignores the ID and the name of a preset', () => {
    const preset = { ...TABATA_TIMER_CONFIG, id: 'preset', name: 'Monday' };

    expect(areTimerConfigsEqual(preset, TABATA_TIMER_CONFIG)).toBe(true);
  });

  it('compares the voice setting', () => {
    const config = { ...TABATA_TIMER_CONFIG, voice: false };

    expect(areTimerConfigsEqual(config, TABATA_TIMER_CONFIG)).toBe(false);
  });
});
