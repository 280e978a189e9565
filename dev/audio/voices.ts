/** Single notes for `synthesizeTrack`. Each is rendered once per call and then mixed many times. */
const { exp, min, round, sin, PI } = Math;

/** The fade-out at the end of a note, which prevents a click. */
const RELEASE_SEC = 0.01;

function renderNote(
  sampleRate: number,
  durationSec: number,
  getSample: (timeSec: number) => number,
): Float32Array {
  return Float32Array.from({ length: round(durationSec * sampleRate) }, (_, index) => {
    const timeSec = index / sampleRate;
    return getSample(timeSec) * min(1, (durationSec - timeSec) / RELEASE_SEC);
  });
}

/** Returns a Lehmer generator of white noise in the range -1 to 1. `seed` must be positive. */
export function createNoiseGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return (2 * state) / modulus - 1;
  };
}

/** A sine that falls from 170 Hz to 50 Hz. */
export function renderKick(sampleRate: number): Float32Array {
  return renderNote(sampleRate, 0.2, (timeSec) => {
    const cycleCount = 50 * timeSec + 3 * (1 - exp(-40 * timeSec));
    return 0.55 * sin(2 * PI * cycleCount) * exp(-16 * timeSec);
  });
}

export function renderClap(sampleRate: number): Float32Array {
  const getNoise = createNoiseGenerator(20_011);
  return renderNote(sampleRate, 0.12, (timeSec) => 0.16 * getNoise() * exp(-32 * timeSec));
}

/** The first difference of white noise, which is a high-pass filter. */
export function renderHat(sampleRate: number): Float32Array {
  const getNoise = createNoiseGenerator(70_001);
  let previousNoise = 0;
  return renderNote(sampleRate, 0.05, (timeSec) => {
    const noise = getNoise();
    const difference = noise - previousNoise;
    previousNoise = noise;
    return 0.04 * difference * exp(-70 * timeSec);
  });
}

export function renderBass(sampleRate: number, frequencyHz: number): Float32Array {
  return renderNote(sampleRate, 0.18, (timeSec) => {
    const phase = 2 * PI * frequencyHz * timeSec;
    const amplitude = 0.17 * min(1, timeSec / 0.008) * exp(-9 * timeSec);
    return amplitude * (sin(phase) + 0.4 * sin(2 * phase) + 0.2 * sin(3 * phase));
  });
}

/** Returns a sample of a sustained chord without onsets: root, fifth, octave and tenth. */
export function calculatePadSample(frequencyHz: number, timeSec: number): number {
  const phase = 2 * PI * frequencyHz * timeSec;
  const amplitude = 0.05 * min(1, timeSec) * (1 + 0.3 * sin(0.7 * timeSec));
  return amplitude * (sin(phase) + sin(1.5 * phase) + sin(2 * phase) + sin(2.5 * phase));
}
