import { createFilterBank } from '@/domain/analysis/bandLevels';
import { calculateMean, findMaximumIndex } from '@/domain/statistics';
import { renderNoise, renderSignal, runTask } from './testSignals';

async function measureBandLevels(samples, chunkLength = samples.length) {
  const filterBank = createFilterBank(samples.length);
  for (let startIndex = 0; startIndex < samples.length; startIndex += chunkLength) {
    await runTask(filterBank.appendSamples(samples.subarray(startIndex, startIndex + chunkLength)));
  }
  return filterBank.getBandLevels();
}

describe('createFilterBank', () => {
  it.each([
    [6000, 0],
    [1200, 2],
    [300, 4],
    [50, 6],
  ])('puts %d Hz in band %d', async (frequencyHz, expectedBand) => {
    const samples = renderSignal(1, (timeSec) => Math.sin(2 * Math.PI * frequencyHz * timeSec));

    const bandLevels = await measureBandLevels(samples);

    expect(findMaximumIndex(bandLevels.map((levels) => calculateMean(levels)))).toBe(expectedBand);
  });

  it('gives the same levels for any chunk length', async () => {
    const samples = renderNoise(2);

    expect(await measureBandLevels(samples, 384)).toEqual(await measureBandLevels(samples));
  });
});
