import { SAMPLES_PER_FRAME } from './frames';

/** Returns the rise in amplitude at each frame of `samples`. */
export function calculateOnsetEnvelope(samples: Float32Array): number[] {
  const envelope = [];
  let previousAmplitude = Infinity;
  for (let start = 0; start + SAMPLES_PER_FRAME <= samples.length; start += SAMPLES_PER_FRAME) {
    const frame = samples.subarray(start, start + SAMPLES_PER_FRAME);
    const amplitude = Math.sqrt(frame.reduce((sum, sample) => sum + sample * sample, 0));
    envelope.push(Math.max(0, amplitude - previousAmplitude));
    previousAmplitude = amplitude;
  }
  return envelope;
}
