import type { TimerConfig } from '@/domain/timer/timerPreset';

export type TimerState = {
  /** Null unless a timer is running or paused. */
  session: { config: TimerConfig } | null;
};

export const INITIAL_TIMER_STATE: TimerState = { session: null };
