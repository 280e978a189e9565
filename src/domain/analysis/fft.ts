import { runInBatches, type Task } from './task';

/** Both arrays have the same length, a power of two. */
export type ComplexSignal = { real: Float32Array; imaginary: Float32Array };

/** Computes the butterflies from `startIndex` up to `endIndex` of one radix-2 Stockham stage. */
function computeButterflies(
  { real, imaginary }: ComplexSignal,
  { real: outputReal, imaginary: outputImaginary }: ComplexSignal,
  stride: number,
  startIndex: number,
  endIndex: number,
): void {
  const { cos, sin, PI } = Math;
  const halfLength = real.length / 2;
  let twiddleReal = 1;
  let twiddleImaginary = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const groupStart = index - (index % stride);
    if (index === groupStart || index === startIndex) {
      twiddleReal = cos((PI * groupStart) / halfLength);
      twiddleImaginary = -sin((PI * groupStart) / halfLength);
    }
    const pairIndex = index + halfLength;
    const sumIndex = index + groupStart;
    const realDifference = real[index]! - real[pairIndex]!;
    const imaginaryDifference = imaginary[index]! - imaginary[pairIndex]!;
    outputReal[sumIndex] = real[index]! + real[pairIndex]!;
    outputImaginary[sumIndex] = imaginary[index]! + imaginary[pairIndex]!;
    outputReal[sumIndex + stride] =
      realDifference * twiddleReal - imaginaryDifference * twiddleImaginary;
    outputImaginary[sumIndex + stride] =
      realDifference * twiddleImaginary + imaginaryDifference * twiddleReal;
  }
}

/** Returns the discrete Fourier transform of `values`, whose length is a power of two. */
export function* calculateFft(values: Float32Array): Task<ComplexSignal> {
  const { length } = values;
  let input = { real: values.slice(), imaginary: new Float32Array(length) };
  let output = { real: new Float32Array(length), imaginary: new Float32Array(length) };
  for (let stride = 1; stride < length; stride *= 2) {
    yield* runInBatches(length / 2, 2048, (startIndex, endIndex) =>
      computeButterflies(input, output, stride, startIndex, endIndex),
    );
    [input, output] = [output, input];
  }
  return input;
}
