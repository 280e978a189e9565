import { SAMPLES_PER_FRAME } from './frames';
import { runInBatches, type Task } from './task';

/** For each octave band, from high to low, its compressed amplitude in each frame. */
export type BandLevels = Float32Array[];

export type FilterBank = {
  /** Each chunk but the last must hold a multiple of `SAMPLES_PER_FRAME` samples. */
  appendSamples: (samples: Float32Array) => Task;
  getBandLevels: () => BandLevels;
};

type Band = {
  levels: Float32Array;
  gain: number;
  previousSample: number;
  previousSlope: number;
  previousEnergy: number;
  secondPreviousEnergy: number;
};

/** Six octaves from 8 kHz down to 125 Hz, and the rest, which holds the kick drum. */
export const BAND_COUNT = 7;
/** Music has less energy in each higher octave. This gain compensates for about half of that. */
const GAIN_PER_OCTAVE = 1.08;
const BATCH_FRAME_COUNT = 64;

/**
 * Replaces the start of `signal` with its lower half-band at half the sample rate, through the
 * low-pass filter [1, 2, 1] / 4, and writes the mean energy of the upper half-band to `energies`.
 * This is the only loop over samples, and a fraction of the cost of an FFT without a JIT.
 */
function splitOctave(
  band: Band,
  signal: Float32Array,
  outputsPerFrame: number,
  energies: Float32Array,
): void {
  let previous = band.previousSample;
  let previousSlope = band.previousSlope;
  let inputIndex = 0;
  let outputIndex = 0;
  for (let frame = 0; frame < energies.length; frame++) {
    const endIndex = outputIndex + outputsPerFrame;
    let energy = 0;
    while (outputIndex < endIndex) {
      const centre = signal[inputIndex++]!;
      const next = signal[inputIndex++]!;
      const slope = centre - previous;
      const nextSlope = next - centre;
      const previousCurvature = slope - previousSlope;
      const curvature = nextSlope - slope;
      signal[outputIndex++] = centre + curvature * 0.25;
      energy += previousCurvature * previousCurvature + curvature * curvature;
      previous = next;
      previousSlope = nextSlope;
    }
    // The upper half-band is a quarter of the curvature, with two samples for each output.
    energies[frame] = energy / 4 ** 2 / (2 * outputsPerFrame);
  }
  band.previousSample = previous;
  band.previousSlope = previousSlope;
}

/** The signal that remains after the last split has two samples in each frame. */
function measureResidual(signal: Float32Array, energies: Float32Array): void {
  for (let frame = 0; frame < energies.length; frame++) {
    energies[frame] = (signal[2 * frame]! ** 2 + signal[2 * frame + 1]! ** 2) / 2;
  }
}

/**
 * Sums three frames, which span one cycle of a 42 Hz bass note, so that a steady note has a steady
 * level. The fourth root approximates loudness.
 */
function storeLevels(band: Band, energies: Float32Array, startFrame: number): void {
  for (let frame = 0; frame < energies.length; frame++) {
    const energy = energies[frame]!;
    const level = Math.sqrt(Math.sqrt(energy + band.previousEnergy + band.secondPreviousEnergy));
    // A damaged floating-point WAV file can hold NaN and infinite samples.
    band.levels[startFrame + frame] = level < Infinity ? band.gain * level : 0;
    band.secondPreviousEnergy = band.previousEnergy;
    band.previousEnergy = energy;
  }
}

/** Returns a streaming Laplacian pyramid that keeps the levels of `maxSampleCount` samples. */
export function createFilterBank(maxSampleCount: number): FilterBank {
  const bands = Array.from({ length: BAND_COUNT }, (_, bandIndex): Band => ({
    levels: new Float32Array(Math.ceil(maxSampleCount / SAMPLES_PER_FRAME)),
    gain: GAIN_PER_OCTAVE ** -bandIndex,
    previousSample: 0,
    previousSlope: 0,
    previousEnergy: 0,
    secondPreviousEnergy: 0,
  }));
  let frameCount = 0;

  function appendFrames(signal: Float32Array): void {
    const energies = new Float32Array(signal.length / SAMPLES_PER_FRAME);
    bands.forEach((band, bandIndex) => {
      if (bandIndex === BAND_COUNT - 1) measureResidual(signal, energies);
      else splitOctave(band, signal, SAMPLES_PER_FRAME >> (bandIndex + 1), energies);
      storeLevels(band, energies, frameCount);
    });
    frameCount += energies.length;
  }

  return {
    appendSamples: (samples) =>
      runInBatches(
        Math.floor(samples.length / SAMPLES_PER_FRAME),
        BATCH_FRAME_COUNT,
        (startFrame, endFrame) =>
          appendFrames(samples.slice(startFrame * SAMPLES_PER_FRAME, endFrame * SAMPLES_PER_FRAME)),
      ),
    getBandLevels: () => bands.map(({ levels }) => levels.subarray(0, frameCount)),
  };
}
