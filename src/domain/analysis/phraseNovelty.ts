import { BAND_COUNT, type BandLevels } from './bandLevels';
import { measureStepLevels, STEPS_PER_BEAT } from './stepLevels';
import { runForEachIndex, type Task } from './task';

/** For each beat, how it differs from the same beat in earlier and in later bars. */
type Differences = { earlier: Float32Array; later: Float32Array; cymbal: Float32Array };

const LEVELS_PER_BEAT = STEPS_PER_BEAT * BAND_COUNT;
/** Inside a section, a beat resembles the beats two and four bars away. */
const NEAR_LAG = 8;
const FAR_LAG = 16;
/** The less similar of the two counts little, because it can be part of a drum fill. */
const LESS_SIMILAR_WEIGHT = 0.25;
/** A triangular window of one bar on each side of a boundary. The weights add up to 1. */
const EDGE_WEIGHTS = [0.4, 0.3, 0.2, 0.1];
/** The end of a fill is measured on two beats, so it is less reliable than a section change. */
const FILL_END_WEIGHT = 1 / 3;
/** A crash cymbal fills the bands above 1 kHz and fades within three beats. */
const CYMBAL_BAND_COUNT = 3;
const CYMBAL_BEAT_COUNT = 3;

/** Returns a function that tells how much a beat differs from the beat `lag` beats later. */
function* measureDistances(stepLevels: Float32Array, lag: number): Task<(beat: number) => number> {
  const { abs, max } = Math;
  const distances = new Float32Array(max(0, stepLevels.length / LEVELS_PER_BEAT - lag));
  let meanDistance = 0;
  yield* runForEachIndex(distances.length, 256, (beat) => {
    let sum = 0;
    for (let index = beat * LEVELS_PER_BEAT; index < (beat + 1) * LEVELS_PER_BEAT; index++) {
      sum += abs(stepLevels[index]! - stepLevels[index + lag * LEVELS_PER_BEAT]!);
    }
    distances[beat] = sum / STEPS_PER_BEAT;
    meanDistance += distances[beat] / distances.length;
  });
  // The mean stands in for a beat outside the track, so that neither end looks like a change.
  return (beat) => distances[beat] ?? meanDistance;
}

/** Returns by how much the treble exceeds the bars before and after, throughout `beat`. */
function measureCymbal(stepLevels: Float32Array, beat: number): number {
  const { max, min } = Math;
  const offset = NEAR_LAG * LEVELS_PER_BEAT;
  let smallestExcess = Infinity;
  for (let step = beat * STEPS_PER_BEAT; step < (beat + 1) * STEPS_PER_BEAT; step++) {
    let excess = 0;
    for (let index = step * BAND_COUNT; index < step * BAND_COUNT + CYMBAL_BAND_COUNT; index++) {
      const usualLevel = max(stepLevels[index - offset] ?? 0, stepLevels[index + offset] ?? 0);
      excess += max(0, stepLevels[index]! - usualLevel);
    }
    smallestExcess = min(smallestExcess, excess);
  }
  return smallestExcess;
}

function combineDistances(near: number, far: number): number {
  return Math.min(near, far) + LESS_SIMILAR_WEIGHT * Math.abs(near - far);
}

function* measureDifferences(stepLevels: Float32Array): Task<Differences> {
  const getNear = yield* measureDistances(stepLevels, NEAR_LAG);
  const getFar = yield* measureDistances(stepLevels, FAR_LAG);
  const earlier = new Float32Array(stepLevels.length / LEVELS_PER_BEAT);
  const [later, cymbal] = [earlier.slice(), earlier.slice()];
  yield* runForEachIndex(earlier.length, 256, (beat) => {
    earlier[beat] = combineDistances(getNear(beat - NEAR_LAG), getFar(beat - FAR_LAG));
    later[beat] = combineDistances(getNear(beat), getFar(beat));
    cymbal[beat] = measureCymbal(stepLevels, beat);
  });
  return { earlier, later, cymbal };
}

function scoreBoundary({ earlier, later, cymbal }: Differences, beat: number): number {
  // The first beats of a section resemble later bars, and the last beats resemble earlier bars.
  const getAsymmetry = (index: number): number => earlier[index]! - later[index]!;
  const sectionChange = EDGE_WEIGHTS.reduce(
    (sum, weight, distance) =>
      sum + weight * (getAsymmetry(beat + distance) - getAsymmetry(beat - 1 - distance)),
    0,
  );
  const fillEnd = later[beat - 1]! - later[beat]!;
  const crash = cymbal[beat]! - Math.max(cymbal[beat - 1]!, cymbal[beat + CYMBAL_BEAT_COUNT]!);
  return Math.max(0, sectionChange) + FILL_END_WEIGHT * Math.max(0, fillEnd) + Math.max(0, crash);
}

/**
 * Returns the phrase-level energy change at each of `beatFrames`: the sum of a lasting change in
 * the band levels, the end of a fill or break, and a crash cymbal.
 */
export function* calculatePhraseNovelty(
  bandLevels: BandLevels,
  beatFrames: number[],
): Task<Float32Array> {
  const novelty = new Float32Array(beatFrames.length);
  if (beatFrames.length <= FAR_LAG) return novelty;

  const differences = yield* measureDifferences(yield* measureStepLevels(bandLevels, beatFrames));
  const margin = EDGE_WEIGHTS.length;
  yield* runForEachIndex(beatFrames.length - 2 * margin, 256, (index) => {
    novelty[margin + index] = scoreBoundary(differences, margin + index);
  });
  return novelty;
}
