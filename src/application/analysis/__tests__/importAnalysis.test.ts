import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { encodeWav } from '@dev/audio/encodeWav';
import { synthesizeTrack } from '@dev/audio/synthesizeTrack';
import { createFakeServices } from '@dev/createFakeServices';
import { createFakeAudioDecoder } from '@dev/fakeAudioDecoder';
import { analyzeFile } from '@scripts/node/analyzeFile';
import { createNodeFileStorage } from '@scripts/node/nodeFileStorage';
import { createTestApplication } from '@/application/__tests__/createTestContext';

const AUDIO = { bpm: 120, durationMs: 60_000, leadingSilenceMs: 700, pickupBeatCount: 4 };
const WAV_BYTES = encodeWav(synthesizeTrack(AUDIO, { sampleRate: 8000 }), 8000);
const audioDecoder = createFakeAudioDecoder(() => AUDIO);

let directory;

/** Resolves to the stored track once both passes have run. */
function importTrack() {
  const { importQueue, services, stores } = createTestApplication({ services: { audioDecoder } });
  importQueue.enqueueFiles([services.fileStorage.addSource('song.wav', WAV_BYTES)]);
  return new Promise((resolve) => {
    stores.records.subscribe(({ tracks }) => {
      const [track] = tracks.values();
      if (track?.beatGridStatus === 'done') resolve(track);
    });
  });
}

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'analysis-'));
});

afterAll(() => rmSync(directory, { recursive: true }));

describe('an import', () => {
  it('stores the BPM, the grid and the blocks', async () => {
    expect(await importTrack()).toMatchObject({
      originalBpm: expect.closeTo(120, 2),
      beatGridOffsetMs: expect.closeTo(2700, -2),
      blockStartsMs: [2700, 18_700, 34_700, 50_700].map((startMs) => expect.closeTo(startMs, -2)),
    });
  });

  it('stores exactly the values that the analyze script reports', async () => {
    const filePath = path.join(directory, 'song.wav');
    writeFileSync(filePath, WAV_BYTES);
    const { originalBpm, beatGridOffsetMs, blockStartsMs } = await importTrack();

    const report = await analyzeFile(
      { ...createFakeServices(), audioDecoder, fileStorage: createNodeFileStorage(directory) },
      filePath,
    );

    expect(report).toMatchObject({ bpm: originalBpm, beatGridOffsetMs, blockStartsMs });
  });
});
