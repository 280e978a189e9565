import { createFakeAudioDecoder } from '@dev/fakeAudioDecoder';
import { analyzeBeatGrid } from '@/application/analysis/analyzeBeatGrid';

const FILE_URI = 'file:///track.mp3';

describe('analyzeBeatGrid', () => {
  it('refines a detected BPM', async () => {
    const beatGrid = await analyzeBeatGrid(createFakeAudioDecoder(), FILE_URI, {
      bpm: 128.4,
      bpmSource: 'detected',
    });

    expect(Math.abs(beatGrid.bpm - 128)).toBeLessThan(0.02);
  });

  it('keeps a tapped BPM', async () => {
    const beatGrid = await analyzeBeatGrid(createFakeAudioDecoder(), FILE_URI, {
      bpm: 125,
      bpmSource: 'tapped',
    });

    expect(beatGrid.bpm).toBe(125);
  });

  it('keeps a detected BPM whose refinement exceeds 220 BPM', async () => {
    const decoder = createFakeAudioDecoder(() => ({ bpm: 224, durationMs: 20_000 }));

    const beatGrid = await analyzeBeatGrid(decoder, FILE_URI, { bpm: 218, bpmSource: 'detected' });

    expect(beatGrid.bpm).toBe(218);
  });

  it('reads at most 256 kB of PCM at a time', async () => {
    const decoder = createFakeAudioDecoder();
    const readSamples = jest.spyOn(decoder, 'readSamples');

    await analyzeBeatGrid(decoder, FILE_URI, { bpm: 128, bpmSource: 'detected' });

    expect(readSamples.mock.calls.map(([, count]) => count)).toEqual([
      65_536, 65_536, 65_536, 65_536, 57_856,
    ]);
  });
});
