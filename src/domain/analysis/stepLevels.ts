import { calculateMean, interpolateValue } from '@/domain/statistics';
import { BAND_COUNT, type BandLevels } from './bandLevels';
import { runForEachIndex, type Task } from './task';

/** A step is a sixteenth note, the shortest note of most drum patterns. */
export const STEPS_PER_BEAT = 4;
/** A step starts 8 ms early, so that it contains the whole attack of its note. */
const STEP_LEAD_FRAMES = 1;

/**
 * Returns the mean level of each band in each step between `beatFrames`, at the index
 * `step * BAND_COUNT + band`.
 */
export function* measureStepLevels(
  bandLevels: BandLevels,
  beatFrames: number[],
): Task<Float32Array> {
  const stepCount = Math.max(0, beatFrames.length - 1) * STEPS_PER_BEAT;
  const stepLevels = new Float32Array(stepCount * BAND_COUNT);

  yield* runForEachIndex(stepCount, 64, (step) => {
    const frame = interpolateValue(beatFrames, step / STEPS_PER_BEAT);
    const nextFrame = interpolateValue(beatFrames, (step + 1) / STEPS_PER_BEAT);
    const startFrame = Math.round(frame) - STEP_LEAD_FRAMES;
    // Rounding the length, not the end, gives equal notes equal levels.
    const endFrame = startFrame + Math.floor(nextFrame - frame);
    bandLevels.forEach((levels, band) => {
      stepLevels[step * BAND_COUNT + band] = calculateMean(levels, startFrame, endFrame);
    });
  });
  return stepLevels;
}
