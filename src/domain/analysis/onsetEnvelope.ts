import type { BandLevels } from './bandLevels';
import { runInBatches, type Task } from './task';

/** A level spans three frames, so this is the nearest earlier level that shares no sample. */
const RISE_LAG = 3;
/** The levels before this frame rise from the filter bank's initial silence, not from the music. */
const FIRST_VALID_FRAME = 2 * RISE_LAG;

/** The larger of two earlier levels is the reference, which suppresses the ripple of held notes. */
function addRises(
  envelope: Float32Array,
  levels: Float32Array,
  startFrame: number,
  endFrame: number,
): void {
  for (let frame = Math.max(startFrame, FIRST_VALID_FRAME); frame < endFrame; frame++) {
    const nearLevel = levels[frame - RISE_LAG]!;
    const farLevel = levels[frame - RISE_LAG - 1]!;
    const rise = levels[frame]! - (nearLevel > farLevel ? nearLevel : farLevel);
    if (rise > 0) envelope[frame]! += rise;
  }
}

/** Returns the half-wave rectified rise in level at each frame, summed over the bands. */
export function* calculateOnsetEnvelope(bandLevels: BandLevels): Task<Float32Array> {
  const envelope = new Float32Array(bandLevels[0]!.length);
  yield* runInBatches(envelope.length, 1024, (startFrame, endFrame) => {
    for (const levels of bandLevels) addRises(envelope, levels, startFrame, endFrame);
  });
  return envelope;
}
