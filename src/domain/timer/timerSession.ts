import { createTimerPhases, type TimerPhase } from './timerPhases';
import type { TimerConfig } from './timerPreset';

/** Changes only on a command. The status at any time is computed from it, so nothing ticks. */
export type TimerSession = {
  id: string;
  config: TimerConfig;
  /** Elapsed timer time at `resumeTimeMs`. */
  elapsedMs: number;
  /** The monotonic time from which the timer runs, possibly in the future. Null while paused. */
  resumeTimeMs: number | null;
};

export type TimerStatus = {
  phase: TimerPhase['type'] | 'finished';
  round: number;
  /** Time until the end of the phase. */
  remainingMs: number;
  isPaused: boolean;
};

function calculateElapsedMs(session: TimerSession, monotonicMs: number): number {
  if (session.resumeTimeMs === null) return session.elapsedMs;
  return session.elapsedMs + Math.max(0, monotonicMs - session.resumeTimeMs);
}

function findPhase(config: TimerConfig, elapsedMs: number): TimerPhase | undefined {
  return createTimerPhases(config).find((phase) => elapsedMs < phase.startMs + phase.durationMs);
}

export function getTimerStatus(session: TimerSession, monotonicMs: number): TimerStatus {
  const elapsedMs = calculateElapsedMs(session, monotonicMs);
  const phase = findPhase(session.config, elapsedMs);
  if (phase === undefined) {
    return { phase: 'finished', round: session.config.rounds, remainingMs: 0, isPaused: false };
  }
  return {
    phase: phase.type,
    round: phase.round,
    remainingMs: phase.startMs + phase.durationMs - elapsedMs,
    isPaused: session.resumeTimeMs === null,
  };
}

/** Returns a finished session unchanged. */
export function pauseSession(session: TimerSession, monotonicMs: number): TimerSession {
  if (getTimerStatus(session, monotonicMs).phase === 'finished') return session;
  return { ...session, elapsedMs: calculateElapsedMs(session, monotonicMs), resumeTimeMs: null };
}

/** Moves to the end of the current phase. A running session continues after `delayMs`. */
export function skipSessionPhase(
  session: TimerSession,
  monotonicMs: number,
  delayMs: number,
): TimerSession {
  const phase = findPhase(session.config, calculateElapsedMs(session, monotonicMs));
  if (phase === undefined) return session;
  return {
    ...session,
    elapsedMs: phase.startMs + phase.durationMs,
    resumeTimeMs: session.resumeTimeMs === null ? null : monotonicMs + delayMs,
  };
}
