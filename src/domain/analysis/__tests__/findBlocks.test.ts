import { findBlocks } from '@/domain/analysis/findBlocks';
import { runTask } from './testSignals';

function findStartBeats(beatCount, changeBeats) {
  const novelty = new Float32Array(beatCount).map((_, beat) => Number(changeBeats.includes(beat)));
  return runTask(findBlocks(novelty, 1));
}

describe('findBlocks', () => {
  it('starts at the first beat without any change', async () => {
    expect(await findStartBeats(100, [])).toEqual([0, 32, 64, 96]);
  });

  it('keeps the phrase when one change disagrees with it', async () => {
    expect(await findStartBeats(200, [32, 64, 96, 138])).toEqual([0, 32, 64, 96, 128, 160, 192]);
  });

  it.each([
    { firstOffset: 0, secondOffset: 12, expectedBeatCount: 44 },
    { firstOffset: 0, secondOffset: 28, expectedBeatCount: 28 },
    { firstOffset: 28, secondOffset: 0, expectedBeatCount: 36 },
  ])(
    'bridges the offsets $firstOffset and $secondOffset with one block of $expectedBeatCount beats',
    async ({ firstOffset, secondOffset, expectedBeatCount }) => {
      const changeBeats = Array.from(
        { length: 12 },
        (_, block) => 32 * block + (block < 6 ? firstOffset : secondOffset),
      );

      const startBeats = await findStartBeats(384, changeBeats);

      const beatCounts = startBeats.slice(1).map((beat, index) => beat - startBeats[index]);
      expect(beatCounts.filter((beatCount) => beatCount !== 32)).toEqual([expectedBeatCount]);
    },
  );
});
