export type TimerConfig = {
  workSec: number;
  restSec: number;
  rounds: number;
  prepareSec: number;
  voice: boolean;
};

export type TimerPreset = TimerConfig & { id: string; name: string };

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
