import { clamp } from '@/domain/clamp';

export const MAX_PRESET_NAME_LENGTH = 20;

export type TimerConfig = {
  workSec: number;
  restSec: number;
  rounds: number;
  prepareSec: number;
  voice: boolean;
};

export type TimerPreset = TimerConfig & { id: string; name: string };

export const TIMER_FIELDS = ['workSec', 'restSec', 'rounds', 'prepareSec'] as const;

export type TimerField = (typeof TIMER_FIELDS)[number];

export const TIMER_RANGES = {
  workSec: { minimum: 5, maximum: 600 },
  restSec: { minimum: 0, maximum: 600 },
  rounds: { minimum: 1, maximum: 50 },
  prepareSec: { minimum: 0, maximum: 60 },
} as const;

export const TABATA_TIMER_CONFIG: TimerConfig = {
  workSec: 20,
  restSec: 10,
  rounds: 8,
  prepareSec: 10,
  voice: true,
};

/** Returns the nearest integer in the range of `field`. NaN, from unparsable input, is the minimum. */
export function clampTimerValue(field: TimerField, value: number): number {
  const { minimum, maximum } = TIMER_RANGES[field];
  return Number.isNaN(value) ? minimum : clamp(Math.round(value), minimum, maximum);
}

/** Returns a valid configuration with no other fields, also when `config` is a preset. */
export function clampTimerConfig(config: TimerConfig): TimerConfig {
  return {
    workSec: clampTimerValue('workSec', config.workSec),
    restSec: clampTimerValue('restSec', config.restSec),
    rounds: clampTimerValue('rounds', config.rounds),
    prepareSec: clampTimerValue('prepareSec', config.prepareSec),
    voice: config.voice,
  };
}

export function areTimerConfigsEqual(first: TimerConfig, second: TimerConfig): boolean {
  const fields = [...TIMER_FIELDS, 'voice'] as const;
  return fields.every((field) => first[field] === second[field]);
}
