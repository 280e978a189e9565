import { findBestPath } from '@/domain/analysis/viterbi';
import { runTask } from './testSignals';

/** Each of the rows has 8 states and scores 1 at its entry of `bestStates`. */
async function findStates(bestStates) {
  const scoreRows = bestStates.map((state) => new Float32Array(8).fill(1, state, state + 1));
  const model = { maxDrift: 1, driftPenalty: 0.6, jumpPenalty: 1.5 };
  return (await runTask(findBestPath(scoreRows, model))).states;
}

describe('findBestPath', () => {
  it('ignores an outlier that scores less than the jumps cost', async () => {
    expect(await findStates([1, 1, 5, 5, 1, 1])).toEqual([1, 1, 1, 1, 1, 1]);
  });

  it('jumps when the new state lasts', async () => {
    expect(await findStates([1, 1, 1, 5, 5, 5])).toEqual([1, 1, 1, 5, 5, 5]);
  });

  it('drifts from the last state to the first', async () => {
    expect(await findStates([6, 7, 0, 1])).toEqual([6, 7, 0, 1]);
  });
});
