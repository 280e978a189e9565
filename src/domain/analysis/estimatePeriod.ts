import { findMaximumIndex } from '@/domain/statistics';
import { calculateAutocovariance, calculateCombScore, getAutocorrelation } from './autocorrelation';
import { convertBpmToPeriod, convertPeriodToBpm, FRAME_RATE } from './frames';
import { runForEachIndex, type Task } from './task';

export type PeriodEstimate = { period: number; autocovariance: Float32Array };

const MIN_BPM = 60;
const MAX_BPM = 200;
/** At 16 beats, this step moves the lag by about one frame, so no peak is skipped. */
const CANDIDATE_RATIO = 1.001;
const CANDIDATE_COUNT = Math.ceil(Math.log(MAX_BPM / MIN_BPM) / Math.log(CANDIDATE_RATIO)) + 1;

/**
 * Music repeats after each beat of a bar, and after two and four bars. A syncopation at 2/3 or 4/3
 * of the tempo matches few of these lags.
 */
const COMB_BEAT_COUNTS = [1, 2, 3, 4, 8, 16];
/** Eighth notes count like one lag of the comb. */
const EIGHTH_NOTE_WEIGHT = 1 / COMB_BEAT_COUNTS.length;
/** Only their presence counts, because a higher peak supports double the tempo as much. */
const MAX_EIGHTH_NOTE_PEAK = 0.3;
/** Thirty-second notes are rare, so a candidate that implies them is probably half the tempo. */
const THIRTY_SECOND_NOTE_PENALTY = 0.25;
/** A log-normal prior, centred on the tempo range of dance music. Its unit is an octave squared. */
const PREFERRED_BPM = 135;
const TEMPO_PRIOR_PENALTY = 0.14;

/**
 * The lowest comb score of a beat in 1 s of audio. It falls with the square root of the duration,
 * like the scores that noise and speech reach by chance, and is above those.
 */
const MIN_COMB_SCORE = 1;

function getCandidatePeriod(candidateIndex: number): number {
  return convertBpmToPeriod(MIN_BPM * CANDIDATE_RATIO ** candidateIndex);
}

/** Allows one candidate step beyond each end of the range. */
export function isDetectablePeriod(period: number): boolean {
  return period <= getCandidatePeriod(-1) && period >= getCandidatePeriod(CANDIDATE_COUNT);
}

function scorePeriod(autocovariance: Float32Array, period: number): number {
  const getPeak = (beatCount: number): number =>
    getAutocorrelation(autocovariance, beatCount * period);
  return (
    calculateCombScore(autocovariance, period, COMB_BEAT_COUNTS) +
    EIGHTH_NOTE_WEIGHT * Math.min(getPeak(1 / 2), MAX_EIGHTH_NOTE_PEAK) -
    THIRTY_SECOND_NOTE_PENALTY * Math.max(getPeak(1 / 8), getPeak(3 / 8)) -
    TEMPO_PRIOR_PENALTY * Math.log2(convertPeriodToBpm(period) / PREFERRED_BPM) ** 2
  );
}

/** Returns the strongest period of `envelope` to about 0.1%, or null if it has no steady beat. */
export function* estimatePeriod(envelope: Float32Array): Task<PeriodEstimate | null> {
  const maxLag = Math.max(...COMB_BEAT_COUNTS) * getCandidatePeriod(0);
  const autocovariance = yield* calculateAutocovariance(envelope, maxLag);
  const scores = new Float32Array(CANDIDATE_COUNT);
  yield* runForEachIndex(CANDIDATE_COUNT, 256, (candidateIndex) => {
    scores[candidateIndex] = scorePeriod(autocovariance, getCandidatePeriod(candidateIndex));
  });
  const period = getCandidatePeriod(findMaximumIndex(scores));

  const minCombScore = MIN_COMB_SCORE / Math.sqrt(envelope.length / FRAME_RATE);
  if (calculateCombScore(autocovariance, period, COMB_BEAT_COUNTS) < minCombScore) return null;
  return { period, autocovariance };
}
