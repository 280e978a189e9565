import type { BandLevels } from './bandLevels';
import { isDetectablePeriod } from './estimatePeriod';
import { calculateOnsetEnvelope } from './onsetEnvelope';
import { runForEachIndex, type Task } from './task';

/** Dotted eighth notes suggest a period of 3/2 or 3/4 beats. These ratios lead back to the beat. */
const POLYRHYTHM_RATIOS = [2 / 3, 4 / 3];
/** Above a half, most of the bass onsets repeat at the period, as a kick drum on each beat does. */
const MIN_KICK_CORRELATION = 0.5;

function* sumLaggedProducts(envelope: Float32Array, period: number): Task<number> {
  const lag = Math.round(period);
  let sum = 0;
  yield* runForEachIndex(envelope.length - lag, 8192, (frame) => {
    sum += envelope[frame]! * envelope[frame + lag]!;
  });
  return sum;
}

/** Returns the period of a steady kick drum that plays three against four with `period`, if any. */
export function* resolvePolyrhythm(bandLevels: BandLevels, period: number): Task<number> {
  const bassEnvelope = yield* calculateOnsetEnvelope(bandLevels.slice(-1));
  const minSum = Math.max(
    MIN_KICK_CORRELATION * (yield* sumLaggedProducts(bassEnvelope, 0)),
    yield* sumLaggedProducts(bassEnvelope, period),
  );
  for (const kickPeriod of POLYRHYTHM_RATIOS.map((ratio) => ratio * period).filter(
    isDetectablePeriod,
  )) {
    if ((yield* sumLaggedProducts(bassEnvelope, kickPeriod)) > minSum) return kickPeriod;
  }
  return period;
}
