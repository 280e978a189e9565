import { getAutocorrelation } from './autocorrelation';
import type { BandLevels } from './bandLevels';
import { isDetectablePeriod, type PeriodEstimate } from './estimatePeriod';
import { convertPeriodToBpm } from './frames';
import { calculateOnsetEnvelope } from './onsetEnvelope';
import { runForEachIndex, type Task } from './task';

/** Below this BPM, the tempo doubles if the peak at half the period is strong. */
const SLOW_BPM = 70;
/** A peak is strong if it has at least half the height of the peak that it is compared with. */
const STRONG_PEAK_RATIO = 0.5;
/** Only equal pulses correlate this well. Below 1 minus this value, a peak is absent. */
const UNIFORM_PULSE_PEAK = 0.8;
/** Dotted eighth notes suggest a period of 3/2 or 3/4 beats. These ratios lead back to the beat. */
const POLYRHYTHM_RATIOS = [2 / 3, 4 / 3];

function* sumLaggedProducts(envelope: Float32Array, period: number): Task<number> {
  const lag = Math.round(period);
  let sum = 0;
  yield* runForEachIndex(envelope.length - lag, 8192, (frame) => {
    sum += envelope[frame]! * envelope[frame + lag]!;
  });
  return sum;
}

/** Returns whether the eighth notes of `period` are alike in each band, as a metronome's are. */
function* hasUniformPulse(
  bandLevels: BandLevels,
  { period, autocovariance }: PeriodEstimate,
): Task<boolean> {
  if (getAutocorrelation(autocovariance, period / 2) < UNIFORM_PULSE_PEAK) return false;
  if (getAutocorrelation(autocovariance, period / 4) > 1 - UNIFORM_PULSE_PEAK) return false;
  for (const levels of bandLevels) {
    const envelope = yield* calculateOnsetEnvelope([levels]);
    const minSum = UNIFORM_PULSE_PEAK * (yield* sumLaggedProducts(envelope, period));
    if ((yield* sumLaggedProducts(envelope, period / 2)) < minSum) return false;
  }
  return true;
}

function* isHalfTempo(bandLevels: BandLevels, estimate: PeriodEstimate): Task<boolean> {
  const { period, autocovariance } = estimate;
  if (convertPeriodToBpm(period) >= SLOW_BPM) {
    return isDetectablePeriod(period / 2) && (yield* hasUniformPulse(bandLevels, estimate));
  }
  const minPeak = STRONG_PEAK_RATIO * getAutocorrelation(autocovariance, period);
  return getAutocorrelation(autocovariance, period / 2) >= minPeak;
}

/** Returns the period of a steady kick drum that plays three against four with `period`. */
function* findKickPeriod(bandLevels: BandLevels, period: number): Task<number | null> {
  const bassEnvelope = yield* calculateOnsetEnvelope(bandLevels.slice(-1));
  const minSum = Math.max(
    STRONG_PEAK_RATIO * (yield* sumLaggedProducts(bassEnvelope, 0)),
    yield* sumLaggedProducts(bassEnvelope, period),
  );
  const kickPeriods = POLYRHYTHM_RATIOS.map((ratio) => ratio * period).filter(isDetectablePeriod);
  for (const kickPeriod of kickPeriods) {
    if ((yield* sumLaggedProducts(bassEnvelope, kickPeriod)) > minSum) return kickPeriod;
  }
  return null;
}

/** Returns the period of the beat, which can be a simple ratio away from the strongest period. */
export function* correctMetricalLevel(
  bandLevels: BandLevels,
  estimate: PeriodEstimate,
): Task<number> {
  const period = (yield* isHalfTempo(bandLevels, estimate)) ? estimate.period / 2 : estimate.period;
  return (yield* findKickPeriod(bandLevels, period)) ?? period;
}
