import { calculateFft } from '@/domain/analysis/fft';
import { renderNoise, runTask } from './testSignals';

describe('calculateFft', () => {
  it.each([0, 1, 777, 4096, 8191])('matches the direct sum at bin %d of 8192', async (bin) => {
    const values = renderNoise(1).subarray(0, 8192);
    const sumProducts = (getBasis) =>
      values.reduce(
        (sum, value, index) => sum + value * getBasis((-2 * Math.PI * bin * index) / 8192),
        0,
      );

    const { real, imaginary } = await runTask(calculateFft(values));

    expect(real[bin]).toBeCloseTo(sumProducts(Math.cos), 3);
    expect(imaginary[bin]).toBeCloseTo(sumProducts(Math.sin), 3);
  });
});
