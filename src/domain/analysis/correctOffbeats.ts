import { calculateMean, findMaximumIndex, interpolateValue } from '@/domain/statistics';
import { BAND_COUNT, type BandLevels } from './bandLevels';
import { measureStepLevels, STEPS_PER_BEAT } from './stepLevels';
import { runForEachIndex, type Task } from './task';

type AccentFeatures = { bandLevels: BandLevels; envelope: Float32Array; firstAttackFrame: number };

/** An attack raises the envelope for this many frames. */
const ATTACK_FRAMES = 5;
/** A beat and a half includes the same step of the previous beat, so a repeat is no accent. */
const ACCENT_CONTEXT_STEPS = 6;
/** A dynamic accent is about a tenth of the size of an onset, so this makes the two comparable. */
const DYNAMIC_ACCENT_WEIGHT = 10;
/** An attack within 48 ms of a beat is on that beat. */
const ATTACK_TOLERANCE_FRAMES = 6;
/** Most songs start on a beat. The weight falls for a mix with more beats than one song has. */
const FIRST_ATTACK_WEIGHT = 0.7;
const SONG_BEAT_COUNT = 512;

/** Returns by how much the bands are louder at `step` than in all of the steps just before it. */
function measureDynamicAccent(stepLevels: Float32Array, step: number): number {
  const { min } = Math;
  let accent = 0;
  for (let index = step * BAND_COUNT; index < (step + 1) * BAND_COUNT; index++) {
    let excess = Infinity;
    for (let lag = 1; lag <= ACCENT_CONTEXT_STEPS; lag++) {
      excess = min(excess, stepLevels[index]! - (stepLevels[index - lag * BAND_COUNT] ?? Infinity));
    }
    if (excess > 0) accent += excess;
  }
  return accent;
}

/**
 * Returns `beatFrames` moved to the sixteenth note with the strongest accents. An open hi-hat can
 * give offbeats the stronger onsets, but it repeats evenly, whereas dynamic accents fall on beats.
 */
export function* correctOffbeats(
  { bandLevels, envelope, firstAttackFrame }: AccentFeatures,
  beatFrames: number[],
): Task<number[]> {
  const stepLevels = yield* measureStepLevels(bandLevels, beatFrames);
  const firstAttackWeight = FIRST_ATTACK_WEIGHT * Math.min(1, SONG_BEAT_COUNT / beatFrames.length);
  const accents = new Float64Array(STEPS_PER_BEAT);
  const weights = new Float64Array(STEPS_PER_BEAT).fill(1);

  yield* runForEachIndex(stepLevels.length / BAND_COUNT, 128, (step) => {
    const frame = Math.floor(interpolateValue(beatFrames, step / STEPS_PER_BEAT));
    accents[step % STEPS_PER_BEAT]! +=
      ATTACK_FRAMES * calculateMean(envelope, frame, frame + ATTACK_FRAMES) +
      DYNAMIC_ACCENT_WEIGHT * measureDynamicAccent(stepLevels, step);
    if (Math.abs(frame - firstAttackFrame) <= ATTACK_TOLERANCE_FRAMES) {
      weights[step % STEPS_PER_BEAT]! += firstAttackWeight;
    }
  });

  const shift = findMaximumIndex(accents.map((accent, step) => accent * weights[step]!));
  return beatFrames
    .slice(1)
    .map((_, beat) => interpolateValue(beatFrames, beat + shift / STEPS_PER_BEAT));
}
