import type { TimerSession } from '@/domain/timer/timerSession';
import { createCounts, type Count, type CountdownSource } from './countdownCues';
import { CUE_LEAD_TIME_MS, type Cue } from './cue';
import { getMaxDurationMs } from './cueVariants';
import { createTimerCues } from './timerCues';

type CueScheduleInput = {
  nowMs: number;
  /** Added to the start time of every cue. */
  offsetMs: number;
  timerSession: TimerSession | null;
  countdown: CountdownSource | null;
  /** From the previous schedule. */
  droppedCountIds: readonly string[];
};

export type CueSchedule = {
  /** The cues that start at `nowMs` or later, in order. */
  cues: Cue[];
  /** The dropped counts in progress. They stay dropped when the timer that displaced them ends. */
  droppedCountIds: string[];
};

function getEndTimeMs(cue: Cue): number {
  return cue.startTimeMs + getMaxDurationMs(cue);
}

function getCountStartTimeMs(count: Count): number {
  return Math.min(...count.cues.map((cue) => cue.startTimeMs));
}

function overlapsAnyCue(count: Count, cues: Cue[]): boolean {
  const startTimeMs = getCountStartTimeMs(count);
  const endTimeMs = Math.max(...count.cues.map(getEndTimeMs));
  return cues.some((cue) => cue.startTimeMs < endTimeMs && getEndTimeMs(cue) > startTimeMs);
}

/** Merges both add-ons. A count that overlaps a timer cue or an earlier count is dropped whole. */
export function createCueSchedule(input: CueScheduleInput): CueSchedule {
  const { nowMs, offsetMs, timerSession, countdown } = input;
  const cues = timerSession === null ? [] : createTimerCues(timerSession);
  const counts = countdown === null ? [] : createCounts(countdown);

  const droppedCountIds: string[] = [];
  for (const count of counts) {
    if (!input.droppedCountIds.includes(count.id) && !overlapsAnyCue(count, cues)) {
      cues.push(...count.cues);
    } else if (getCountStartTimeMs(count) + offsetMs < nowMs + CUE_LEAD_TIME_MS) {
      droppedCountIds.push(count.id);
    }
  }

  const dueCues = cues
    .map((cue) => ({ ...cue, startTimeMs: cue.startTimeMs + offsetMs }))
    .filter((cue) => cue.startTimeMs >= nowMs)
    .sort((a, b) => a.startTimeMs - b.startTimeMs);
  return { cues: dueCues, droppedCountIds };
}
