import { TABATA_TIMER_CONFIG, type TimerConfig } from './timerPreset';

/** Built-in presets are not stored: their names are translated. */
export const BUILT_IN_PRESET_IDS = ['tabata', 'fortyTwenty', 'everyMinute'] as const;

export const BUILT_IN_PRESETS: Record<(typeof BUILT_IN_PRESET_IDS)[number], TimerConfig> = {
  tabata: TABATA_TIMER_CONFIG,
  fortyTwenty: { workSec: 40, restSec: 20, rounds: 10, prepareSec: 10, voice: true },
  everyMinute: { workSec: 60, restSec: 0, rounds: 10, prepareSec: 10, voice: true },
};
