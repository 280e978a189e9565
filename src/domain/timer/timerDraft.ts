import { parseDecimal } from '@/domain/text/parseDecimal';
import { clampTimerValue, type TimerConfig, type TimerField } from './timerPreset';

const STEP_SEC = 5;

/** A timer configuration whose numbers are the text that the user typed. */
type TimerDraft = Record<TimerField, string> & { voice: boolean };

export function createTimerDraft(config: TimerConfig): TimerDraft {
  return {
    workSec: String(config.workSec),
    restSec: String(config.restSec),
    rounds: String(config.rounds),
    prepareSec: String(config.prepareSec),
    voice: config.voice,
  };
}

/** Returns the nearest integer, or null if `text` is no number in the range of `field`. */
export function parseTimerField(field: TimerField, text: string): number | null {
  const value = Math.round(parseDecimal(text) ?? NaN);
  return value === clampTimerValue(field, value) ? value : null;
}

export function parseTimerDraft(draft: TimerDraft): TimerConfig | null {
  const workSec = parseTimerField('workSec', draft.workSec);
  const restSec = parseTimerField('restSec', draft.restSec);
  const rounds = parseTimerField('rounds', draft.rounds);
  const prepareSec = parseTimerField('prepareSec', draft.prepareSec);
  if (workSec === null || restSec === null || rounds === null || prepareSec === null) return null;
  return { workSec, restSec, rounds, prepareSec, voice: draft.voice };
}

/** Moves a duration to the adjacent multiple of 5 s, and the round count by 1. */
export function stepTimerField(field: TimerField, text: string, direction: 1 | -1): string {
  const step = field === 'rounds' ? 1 : STEP_SEC;
  const stepCount = (parseDecimal(text) ?? 0) / step;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return String(clampTimerValue(field, nextStepCount * step));
}
