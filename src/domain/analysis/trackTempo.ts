import { calculateMedian, interpolateValue } from '@/domain/statistics';
import { clamp } from '@/domain/clamp';
import { calculateAutocovariance, calculateCombScore } from './autocorrelation';
import type { Onsets } from './pickOnsets';
import { PERIOD_TOLERANCE, refinePeriod } from './refinePeriod';
import type { Task } from './task';
import { findBestPath, type TransitionModel } from './viterbi';
import { weightRows, type ScoreRow } from './weightRows';

export type TempoCurve = {
  /** The refined median of the local periods. */
  period: number;
  getLocalPeriod: (frame: number) => number;
};

/** 16 s holds 8 bars, and a rising mix changes its tempo very little in that time. */
const WINDOW_FRAMES = 2048;
const HOP_FRAMES = WINDOW_FRAMES / 2;
/** The metrical level is already chosen, so the lags only have to locate the period. */
const COMB_BEAT_COUNTS = [1, 2, 4, 8];
/** At 8 beats, this step moves the lag by about one frame. */
const CANDIDATE_RATIO = 1.002;
/** ±22% covers a mix that rises from 125 to 150 BPM, and excludes 3/4 and 4/3 of the tempo. */
const CANDIDATE_RADIUS = 100;
/** A jump to another tempo needs the comb scores of about a minute of a clear beat. */
const TEMPO_TRANSITIONS: TransitionModel = { maxDrift: 4, driftPenalty: 0.1, jumpPenalty: 4 };
/** Noise and speech reach up to half of this mean comb score. */
const MIN_MEAN_COMB_SCORE = 0.06;
/** A tapped tempo is up to 4% off. */
const MAX_PERIOD_ERROR = 0.06;

function isNear(period: number, referencePeriod: number, tolerance: number): boolean {
  return Math.abs(period / referencePeriod - 1) <= tolerance;
}

/** Returns the comb score of each candidate in the window around each multiple of the hop. */
function* calculateTempogram(envelope: Float32Array, periods: number[]): Task<Float32Array[]> {
  const rows: ScoreRow[] = [];
  for (let centreFrame = 0; centreFrame < envelope.length; centreFrame += HOP_FRAMES) {
    const startFrame = Math.max(0, centreFrame - HOP_FRAMES);
    const window = envelope.subarray(startFrame, centreFrame + HOP_FRAMES);
    const autocovariance = yield* calculateAutocovariance(window, HOP_FRAMES);
    const scores = Float32Array.from(periods, (period) =>
      calculateCombScore(autocovariance, period, COMB_BEAT_COUNTS),
    );
    rows.push({ scores, onsetStrength: Math.sqrt(autocovariance[0]!) });
    yield;
  }
  return yield* weightRows(rows);
}

/** Returns the tempo through the track, or null if no part has a beat near `expectedPeriod`. */
export function* trackTempo(
  envelope: Float32Array,
  onsets: Onsets,
  expectedPeriod: number,
): Task<TempoCurve | null> {
  const candidates = Array.from(
    { length: 2 * CANDIDATE_RADIUS + 1 },
    (_, index) => expectedPeriod * CANDIDATE_RATIO ** (index - CANDIDATE_RADIUS),
  );
  const tempogram = yield* calculateTempogram(envelope, candidates);
  const { states, score } = yield* findBestPath(tempogram, TEMPO_TRANSITIONS);
  const coarsePeriods = states.map((state) => candidates[state]!);
  if (score / states.length < MIN_MEAN_COMB_SCORE) return null;
  if (!coarsePeriods.some((local) => isNear(local, expectedPeriod, MAX_PERIOD_ERROR))) return null;

  const period = yield* refinePeriod(onsets, envelope.length, calculateMedian(coarsePeriods));
  // The refined period carries a steady track's beat through passages without onsets.
  const periods = coarsePeriods.map((local) =>
    isNear(local, period, PERIOD_TOLERANCE) ? period : local,
  );
  return {
    period,
    getLocalPeriod: (frame) =>
      interpolateValue(periods, clamp(frame / HOP_FRAMES, 0, periods.length - 1)),
  };
}
