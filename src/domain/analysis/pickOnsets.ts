import { runForEachIndex, type Task } from './task';

/** Parallel arrays, in ascending order of the fractional frame at which each note starts. */
export type Onsets = { frames: number[]; strengths: number[] };

/** One attack raises the envelope for up to five frames. */
const PEAK_RADIUS = 2;
/** The centroid of those frames follows the start of the note by 11 ms. */
const ENVELOPE_DELAY_FRAMES = 1.4;

function isPeak(envelope: Float32Array, frame: number): boolean {
  const value = envelope[frame]!;
  for (let distance = 1; distance <= PEAK_RADIUS; distance++) {
    if (value <= envelope[frame - distance]! || value < envelope[frame + distance]!) return false;
  }
  return true;
}

/** Reduces each peak of `envelope` to its centroid and area, which is precise and fast to fold. */
export function* pickOnsets(envelope: Float32Array): Task<Onsets> {
  const onsets: Onsets = { frames: [], strengths: [] };
  yield* runForEachIndex(envelope.length - 2 * PEAK_RADIUS, 2048, (startFrame) => {
    if (!isPeak(envelope, startFrame + PEAK_RADIUS)) return;
    let area = 0;
    let moment = 0;
    for (let frame = startFrame; frame <= startFrame + 2 * PEAK_RADIUS; frame++) {
      area += envelope[frame]!;
      moment += envelope[frame]! * frame;
    }
    onsets.frames.push(moment / area - ENVELOPE_DELAY_FRAMES);
    onsets.strengths.push(area);
  });
  return onsets;
}
