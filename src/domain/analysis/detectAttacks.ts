import { runForEachIndex, type Task } from './task';

/** The envelope of the softest music deviates by 3% of the RMS level; most drones' by less. */
const MIN_RELATIVE_DEVIATION = 0.025;
/** Attacks are rare and large, which gives music a skewness over 1.8. Ripple is more symmetric. */
const MIN_SKEWNESS = 1.6;

/**
 * Returns whether `envelope` holds the attacks of notes. The ripple of a sustained tone or chord is
 * perfectly periodic, so the autocorrelation alone would report it as a beat.
 */
export function* detectAttacks(envelope: Float32Array, rmsLevel: number): Task<boolean> {
  let mean = 0;
  let meanSquare = 0;
  let meanCube = 0;
  yield* runForEachIndex(envelope.length, 4096, (frame) => {
    const value = envelope[frame]!;
    const share = value / envelope.length;
    mean += share;
    meanSquare += share * value;
    meanCube += share * value * value;
  });

  const deviation = Math.sqrt(meanSquare - mean ** 2);
  const skewness = (meanCube - 3 * mean * deviation ** 2 - mean ** 3) / deviation ** 3;
  return deviation > MIN_RELATIVE_DEVIATION * rmsLevel && skewness > MIN_SKEWNESS;
}
