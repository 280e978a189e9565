/** Every clip is mono 32-bit float PCM at this rate in Hz, which is that of most speech voices. */
export const CLIP_SAMPLE_RATE = 24_000;

const PEAK_AMPLITUDE = 0.9;
/** -34 dB from the peak: above the noise of a voice, and below the "f" of "four". */
const SILENCE_RATIO = 0.02;
/** A rendering with a lower peak contains no speech. */
const MIN_SPEECH_AMPLITUDE = 0.01;
/** Long enough to prevent a click where a clip is cut. */
const FADE_OUT_MS = 15;

export function convertToSampleCount(durationMs: number): number {
  return Math.round((durationMs * CLIP_SAMPLE_RATE) / 1000);
}

/**
 * Removes the silence at both ends, so that the word starts on the beat, and normalises the peak,
 * so that every voice is equally loud. Returns null if `samples` is silent.
 */
export function trimSpeech(samples: Float32Array): Float32Array | null {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  if (peak < MIN_SPEECH_AMPLITUDE) return null;

  const isAudible = (sample: number): boolean => Math.abs(sample) >= peak * SILENCE_RATIO;
  const startIndex = samples.findIndex(isAudible);
  const endIndex = samples.length - samples.slice().reverse().findIndex(isAudible);
  return samples.subarray(startIndex, endIndex).map((sample) => (sample * PEAK_AMPLITUDE) / peak);
}

/** Returns at most `maxDurationMs` of `samples`, faded out at the end. */
export function limitDuration(samples: Float32Array, maxDurationMs: number): Float32Array {
  const clip = samples.subarray(0, convertToSampleCount(maxDurationMs));
  const fadeSampleCount = convertToSampleCount(FADE_OUT_MS);
  return clip.map(
    (sample, index) => sample * Math.min(1, (clip.length - 1 - index) / fadeSampleCount),
  );
}

/** Returns a view of `samples` in the byte order of the device. */
export function convertSamplesToBytes(samples: Float32Array): Uint8Array {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
}

/** Copies `bytes`, because a `Float32Array` view requires an aligned offset. */
export function convertBytesToSamples(bytes: Uint8Array): Float32Array {
  return new Float32Array(new Uint8Array(bytes).buffer);
}
