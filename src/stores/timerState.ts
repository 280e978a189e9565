import type { TimerSession } from '@/domain/timer/timerSession';

export type TimerState = {
  /** Null unless a timer is running, paused, or playing its finish cue. */
  session: TimerSession | null;
};

export const INITIAL_TIMER_STATE: TimerState = { session: null };
