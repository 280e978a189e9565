import type { Onsets } from './pickOnsets';
import { runForEachIndex, type Task } from './task';

export type FrameRange = { startFrame: number; endFrame: number };

/** One bin is 7 ms at 128 BPM, about the timing precision of an onset. */
export const PHASE_BIN_COUNT = 64;

function findFirstIndexFrom(frames: number[], startFrame: number): number {
  let lowIndex = 0;
  let highIndex = frames.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (frames[middleIndex]! < startFrame) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function smoothCircularly(bins: Float32Array): Float32Array {
  return bins.map(
    (value, bin) => (bins.at(bin - 1)! + 2 * value + bins[(bin + 1) % PHASE_BIN_COUNT]!) / 4,
  );
}

/**
 * Returns the histogram of onset strength in a range over the phase of `period`. Phase 0 is at the
 * centre of the range, so a small change of `period` widens the peaks without moving them.
 */
export function* foldOnsets(
  { frames, strengths }: Onsets,
  { startFrame, endFrame }: FrameRange,
  period: number,
): Task<Float32Array> {
  const bins = new Float32Array(PHASE_BIN_COUNT);
  const centreFrame = (startFrame + endFrame) / 2;
  const originFrame = centreFrame - Math.ceil((centreFrame - startFrame) / period) * period;
  const binsPerFrame = PHASE_BIN_COUNT / period;
  const startIndex = findFirstIndexFrom(frames, startFrame);

  yield* runForEachIndex(findFirstIndexFrom(frames, endFrame) - startIndex, 4096, (offset) => {
    const index = startIndex + offset;
    const position = (frames[index]! - originFrame) * binsPerFrame;
    const bin = position | 0;
    const upperShare = (position - bin) * strengths[index]!;
    bins[bin % PHASE_BIN_COUNT]! += strengths[index]! - upperShare;
    bins[(bin + 1) % PHASE_BIN_COUNT]! += upperShare;
  });
  return smoothCircularly(smoothCircularly(bins));
}
