import { BAND_COUNT, type BandLevels } from './bandLevels';
import { calculateMean } from './statistics';
import { measureStepLevels, STEPS_PER_BEAT } from './stepLevels';
import { runForEachIndex, type Task } from './task';

const LEVELS_PER_BEAT = STEPS_PER_BEAT * BAND_COUNT;
/** Inside a section, a beat resembles the beats two and four bars away. */
const REPETITION_BEAT_COUNTS = [8, 16];
/** A triangular window of one bar on each side of a boundary. The weights add up to 1. */
const EDGE_WEIGHTS = [0.4, 0.3, 0.2, 0.1];

/** Returns how much `beat` differs from the beat `lag` later. Outside the track is silence. */
function measureDistance(stepLevels: Float32Array, beat: number, lag: number): number {
  const { abs } = Math;
  let sum = 0;
  for (let index = beat * LEVELS_PER_BEAT; index < (beat + 1) * LEVELS_PER_BEAT; index++) {
    sum += abs(stepLevels[index]! - (stepLevels[index + lag * LEVELS_PER_BEAT] ?? 0));
  }
  return sum / STEPS_PER_BEAT;
}

/** Positive at the start of a section, where a beat resembles later bars more than earlier bars. */
function measureAsymmetry(stepLevels: Float32Array, beat: number): number {
  return calculateMean(
    REPETITION_BEAT_COUNTS.map(
      (lag) => measureDistance(stepLevels, beat, -lag) - measureDistance(stepLevels, beat, lag),
    ),
  );
}

/**
 * Returns the lasting change in band levels at each of `beatFrames`. A repeating pattern and a
 * single drum fill both give 0, because they differ equally from the bars before and after them.
 */
export function* calculatePhraseNovelty(
  bandLevels: BandLevels,
  beatFrames: number[],
): Task<Float32Array> {
  const stepLevels = yield* measureStepLevels(bandLevels, beatFrames);
  const asymmetries = new Float32Array(stepLevels.length / LEVELS_PER_BEAT);
  yield* runForEachIndex(asymmetries.length, 64, (beat) => {
    asymmetries[beat] = measureAsymmetry(stepLevels, beat);
  });

  const novelty = new Float32Array(beatFrames.length);
  yield* runForEachIndex(asymmetries.length - 2 * EDGE_WEIGHTS.length, 512, (index) => {
    const beat = index + EDGE_WEIGHTS.length;
    const edge = EDGE_WEIGHTS.reduce(
      (sum, weight, distance) =>
        sum + weight * (asymmetries[beat + distance]! - asymmetries[beat - 1 - distance]!),
      0,
    );
    if (edge > 0) novelty[beat] = edge;
  });
  return novelty;
}
