import { findMaximumIndex } from '@/domain/statistics';
import { foldOnsets, type FrameRange } from './foldOnsets';
import { FRAME_RATE } from './frames';
import type { Onsets } from './pickOnsets';
import type { Task } from './task';

/** The largest relative error of a period that comes from an autocorrelation. */
export const PERIOD_TOLERANCE = 0.003;
/** Neighbouring candidates drift apart by 12 ms over the range, a third of the peak's width. */
const DRIFT_STEP_FRAMES = 1.5;
/** The first search covers a whole song. */
const FIRST_SPAN_FRAMES = 300 * FRAME_RATE;
/** Each later search is this much longer and narrower, which keeps the cost linear in duration. */
const SPAN_GROWTH = 4;

/** Returns the index of the maximum, interpolated by a parabola through its neighbours. */
function findPeakPosition(scores: number[]): number {
  const index = findMaximumIndex(scores);
  const [previous, peak, next] = [scores[index - 1], scores[index]!, scores[index + 1]];
  if (previous === undefined || next === undefined) return index;
  return index + (next - previous) / (2 * (2 * peak - previous - next));
}

/** Returns the period within `tolerance` of `period` whose histogram has the sharpest peaks. */
function* searchPeriod(
  onsets: Onsets,
  range: FrameRange,
  period: number,
  tolerance: number,
): Task<number> {
  const relativeStep = DRIFT_STEP_FRAMES / (range.endFrame - range.startFrame);
  const stepRadius = Math.ceil(tolerance / relativeStep);
  const getPeriod = (position: number): number =>
    period * (1 + (position - stepRadius) * relativeStep);

  const scores = [];
  for (let index = 0; index <= 2 * stepRadius; index++) {
    const bins = yield* foldOnsets(onsets, range, getPeriod(index));
    scores.push(bins.reduce((sum, value) => sum + value * value, 0));
  }
  return getPeriod(findPeakPosition(scores));
}

/** Returns the period near `coarsePeriod` that stays in phase with `onsets` for `frameCount`. */
export function* refinePeriod(
  onsets: Onsets,
  frameCount: number,
  coarsePeriod: number,
): Task<number> {
  let period = coarsePeriod;
  let spanFrames = 0;
  for (let scale = 1; spanFrames < frameCount; scale *= SPAN_GROWTH) {
    spanFrames = Math.min(frameCount, scale * FIRST_SPAN_FRAMES);
    const startFrame = (frameCount - spanFrames) / 2;
    const range = { startFrame, endFrame: startFrame + spanFrames };
    period = yield* searchPeriod(onsets, range, period, PERIOD_TOLERANCE / scale ** 2);
  }
  return period;
}
