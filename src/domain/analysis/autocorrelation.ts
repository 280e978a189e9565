import { interpolateValue } from '@/domain/statistics';
import { calculateFft } from './fft';
import { runForEachIndex, type Task } from './task';

/** Subtracting the mean of 0.5 s, about one beat, removes changes in loudness between sections. */
const LOCAL_MEAN_RADIUS = 31;

function* subtractLocalMean(envelope: Float32Array, paddedLength: number): Task<Float32Array> {
  const { length } = envelope;
  const prefixSums = new Float64Array(length + 1);
  yield* runForEachIndex(length, 4096, (frame) => {
    prefixSums[frame + 1] = prefixSums[frame]! + envelope[frame]!;
  });

  const deviations = new Float32Array(paddedLength);
  yield* runForEachIndex(length, 2048, (frame) => {
    const startFrame = Math.max(0, frame - LOCAL_MEAN_RADIUS);
    const endFrame = Math.min(length, frame + LOCAL_MEAN_RADIUS + 1);
    const localMean = (prefixSums[endFrame]! - prefixSums[startFrame]!) / (endFrame - startFrame);
    deviations[frame] = envelope[frame]! - localMean;
  });
  return deviations;
}

/**
 * Returns the unbiased autocovariance of `envelope`, indexed by lag, as the transform of its power
 * spectrum. It ends at `maxLag` or at half the length of `envelope`, where estimates become noisy.
 */
export function* calculateAutocovariance(
  envelope: Float32Array,
  maxLag: number,
): Task<Float32Array> {
  const lagCount = Math.ceil(Math.min(maxLag, envelope.length / 2)) + 1;
  const fftLength = 2 ** Math.ceil(Math.log2(envelope.length + lagCount));
  const { real, imaginary } = yield* calculateFft(yield* subtractLocalMean(envelope, fftLength));

  const powers = new Float32Array(fftLength);
  yield* runForEachIndex(fftLength, 4096, (bin) => {
    powers[bin] = (real[bin]! * real[bin]! + imaginary[bin]! * imaginary[bin]!) / fftLength;
  });
  const { real: sums } = yield* calculateFft(powers);
  return sums.subarray(0, lagCount).map((sum, lag) => sum / (envelope.length - lag));
}

/**
 * Returns the autocorrelation at the fractional `lag`, or 0 for silence. A lag beyond the end of
 * `autocovariance` is halved until it fits, which is the next lower metrical level.
 */
export function getAutocorrelation(autocovariance: Float32Array, lag: number): number {
  if (lag > autocovariance.length - 1) return getAutocorrelation(autocovariance, lag / 2);
  const variance = autocovariance[0]!;
  return variance > 0 ? interpolateValue(autocovariance, lag) / variance : 0;
}

/** Returns the mean autocorrelation at each of `beatCounts` times `period`. */
export function calculateCombScore(
  autocovariance: Float32Array,
  period: number,
  beatCounts: number[],
): number {
  let sum = 0;
  for (const beatCount of beatCounts) sum += getAutocorrelation(autocovariance, beatCount * period);
  return sum / beatCounts.length;
}
