import {
  calculateTimerDurationMs,
  createTimerPhases,
  type TimerPhase,
} from '@/domain/timer/timerPhases';
import type { TimerConfig } from '@/domain/timer/timerPreset';
import type { TimerSession } from '@/domain/timer/timerSession';
import type { Cue, CuePhrase } from './cue';

const SECOND_MS = 1000;
const LAST_ROUND_DURATION_MS = 2000;
const COUNT_PHRASES = ['three', 'two', 'one'] as const;

type TimedPhrase = { phrase: CuePhrase; elapsedMs: number };

/** Returns "last round" if it applies, then as much of "3, 2, 1" as fits at the end of `phase`. */
function createLeadIn(phase: TimerPhase, isBeforeLastRound: boolean): TimedPhrase[] {
  const endMs = phase.startMs + phase.durationMs;
  // "Go" or "rest" occupies the first second of its phase.
  const freeMs = phase.durationMs - (phase.type === 'prepare' ? 0 : SECOND_MS);
  const containsLastRound = isBeforeLastRound && freeMs >= LAST_ROUND_DURATION_MS;
  const countMs = freeMs - (containsLastRound ? LAST_ROUND_DURATION_MS : 0);
  const count = COUNT_PHRASES.map((phrase, index) => ({
    phrase,
    elapsedMs: endMs - (COUNT_PHRASES.length - index) * SECOND_MS,
  })).filter(({ elapsedMs }) => elapsedMs >= endMs - countMs);
  if (!isBeforeLastRound) return count;

  // In a rest of 1 or 2 s, "last round" precedes "rest".
  const lastRoundEndMs = containsLastRound ? endMs - count.length * SECOND_MS : phase.startMs;
  return [{ phrase: 'lastRound', elapsedMs: lastRoundEndMs - LAST_ROUND_DURATION_MS }, ...count];
}

function createTimedPhrases(config: TimerConfig): TimedPhrase[] {
  const phases = createTimerPhases(config);
  const phrases: TimedPhrase[] = [];
  for (const [index, phase] of phases.entries()) {
    if (phase.type === 'work') phrases.push({ phrase: 'go', elapsedMs: phase.startMs });
    if (phase.type === 'rest') phrases.push({ phrase: 'rest', elapsedMs: phase.startMs });

    const nextPhase = phases[index + 1];
    if (nextPhase?.type === 'work') {
      const isBeforeLastRound = config.rounds > 1 && nextPhase.round === config.rounds;
      phrases.push(...createLeadIn(phase, isBeforeLastRound));
    }
  }
  phrases.push({ phrase: 'finish', elapsedMs: calculateTimerDurationMs(config) });
  return phrases.sort((a, b) => a.elapsedMs - b.elapsedMs);
}

/** Returns every cue from the last start, resume or skip of `session` to its end, in order. */
export function createTimerCues(session: TimerSession): Cue[] {
  const { config, resumeTimeMs } = session;
  if (resumeTimeMs === null) return [];
  return createTimedPhrases(config)
    .filter(({ elapsedMs }) => elapsedMs >= session.elapsedMs)
    .map(({ phrase, elapsedMs }) => ({
      id: `timer/${session.id}/${elapsedMs}`,
      phrase,
      variant: config.voice ? 'normal' : 'beep',
      startTimeMs: resumeTimeMs + elapsedMs - session.elapsedMs,
    }));
}
