import type { TimerConfig } from './timerPreset';

export type TimerPhase = {
  type: 'prepare' | 'work' | 'rest';
  /** From 1. Preparation belongs to round 1, and a rest to the round that it follows. */
  round: number;
  /** Elapsed timer time at the start of the phase. */
  startMs: number;
  durationMs: number;
};

/** Returns the phases in order. Phases of 0 s and the rest after the last round are omitted. */
export function createTimerPhases(config: TimerConfig): TimerPhase[] {
  const phases: TimerPhase[] = [];
  let startMs = 0;

  function appendPhase(type: TimerPhase['type'], round: number, durationSec: number): void {
    if (durationSec === 0) return;
    phases.push({ type, round, startMs, durationMs: durationSec * 1000 });
    startMs += durationSec * 1000;
  }

  appendPhase('prepare', 1, config.prepareSec);
  for (let round = 1; round <= config.rounds; round++) {
    appendPhase('work', round, config.workSec);
    if (round < config.rounds) appendPhase('rest', round, config.restSec);
  }
  return phases;
}

export function calculateTimerDurationMs(config: TimerConfig): number {
  const { prepareSec, workSec, restSec, rounds } = config;
  return (prepareSec + rounds * workSec + (rounds - 1) * restSec) * 1000;
}
