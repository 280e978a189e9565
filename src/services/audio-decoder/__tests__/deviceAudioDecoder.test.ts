import { File } from 'expo-file-system';
import { createDeviceAudioDecoder } from '@/services/audio-decoder/deviceAudioDecoder';
import { CONTAINER_URI, writeFile } from '@/services/file-storage/__tests__/mockFileSystem';

const mockModule = {
  estimateDuration: jest.fn(),
  openDecoder: jest.fn(),
  readSamples: jest.fn(),
  closeDecoder: jest.fn(),
};
jest.mock('@modules/audio-decoder', () => ({ requireAudioDecoderModule: () => mockModule }));

const FILE_URI = `${CONTAINER_URI}document/audio/1.mp3`;
const OPTIONS = { sampleRate: 8000, startMs: 0 };

type MockAudio = { endMs: number; estimateMs?: number; maxSeekMs?: number; damageMs?: number };

/** The samples that each open native decoder has left. */
const remainingSampleCounts = new Map<number, number>();

/** Behaves as the native module does for a file whose audio ends at `endMs`. */
function mockAudio({ endMs, estimateMs = endMs, maxSeekMs = Infinity, damageMs = 0 }: MockAudio) {
  mockModule.estimateDuration.mockResolvedValue(estimateMs);
  mockModule.openDecoder.mockImplementation(async (decoderId, _, sampleRate, startMs) => {
    if (startMs > maxSeekMs) throw new Error('com.apple.coreaudio.avfaudio error -40');
    const streamMs = Math.max(0, (startMs < damageMs ? damageMs : endMs) - startMs);
    remainingSampleCounts.set(decoderId, Math.round((streamMs * sampleRate) / 1000));
  });
  mockModule.readSamples.mockImplementation(async (decoderId, sampleCount) => {
    const remainingCount = remainingSampleCounts.get(decoderId);
    if (remainingCount === undefined) throw new Error(`decoderId ${decoderId} is not open`);
    const samples = new Float32Array(Math.min(sampleCount, remainingCount));
    remainingSampleCounts.set(decoderId, remainingCount - samples.length);
    return new Uint8Array(samples.buffer);
  });
  mockModule.closeDecoder.mockImplementation(async (decoderId) => {
    remainingSampleCounts.delete(decoderId);
  });
}

async function openAudio(audio: MockAudio, options = OPTIONS) {
  mockAudio(audio);
  const decoder = createDeviceAudioDecoder();
  return { decoder, ...(await decoder.openDecoder(writeFile(FILE_URI), options)) };
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  remainingSampleCounts.clear();
});

describe('openDecoder', () => {
  it('passes startMs without rounding it', async () => {
    const { decoderId } = await openAudio({ endMs: 9000 }, { ...OPTIONS, startMs: 1500.25 });

    expect(mockModule.openDecoder).toHaveBeenCalledWith(decoderId, FILE_URI, 8000, 1500.25);
  });

  it('assigns distinct ids to concurrent decoders', async () => {
    mockAudio({ endMs: 9000 });
    const decoder = createDeviceAudioDecoder();

    const [first, second] = await Promise.all([
      decoder.openDecoder(FILE_URI, OPTIONS),
      decoder.openDecoder(FILE_URI, OPTIONS),
    ]);

    expect(first.decoderId).not.toBe(second.decoderId);
  });

  it('leaves only the returned decoder open', async () => {
    const { decoderId } = await openAudio({ endMs: 90_000, estimateMs: 180_000 });

    expect([...remainingSampleCounts.keys()]).toEqual([decoderId]);
  });

  it.each([0, 180_000])(
    'rejects a file without audio that declares %i ms, and closes its decoder',
    async (estimateMs) => {
      await expect(openAudio({ endMs: 0, estimateMs })).rejects.toThrow('no decodable audio');
      expect(remainingSampleCounts.size).toBe(0);
    },
  );

  it('closes every decoder when the codec fails during the measurement', async () => {
    mockModule.readSamples.mockRejectedValueOnce(new Error('The codec stalled'));

    await expect(openAudio({ endMs: 9000 })).rejects.toThrow('stalled');
    expect(remainingSampleCounts.size).toBe(0);
  });

  it('rejects a file without a codec before it measures the file', async () => {
    mockModule.openDecoder.mockRejectedValueOnce(new Error('Failed to initialize audio/alac'));

    await expect(openAudio({ endMs: 9000 })).rejects.toThrow('audio/alac');
    expect(mockModule.estimateDuration).not.toHaveBeenCalled();
  });
});

describe('durationMs', () => {
  it.each([
    ['an exact estimate', 180_001, { endMs: 180_000.6 }],
    ['a declared length that includes padding', 64_143, { endMs: 64_143, estimateMs: 64_151 }],
    ['a last packet of 2048 ms', 20_480, { endMs: 20_480, estimateMs: 18_432 }],
    ['a single packet', 12, { endMs: 12, estimateMs: 0 }],
    ['a truncated file', 91_234, { endMs: 91_234, estimateMs: 3_600_000 }],
    ['a file truncated in its first second', 300, { endMs: 300, estimateMs: 180_000 }],
    ['a failing seek', 91_234, { endMs: 91_234, estimateMs: 180_000, maxSeekMs: 91_234 }],
  ])('for %s is %i', async (_, expectedMs, audio) => {
    expect((await openAudio(audio)).durationMs).toBe(expectedMs);
  });

  it('is measured once for a file that moves to another directory', async () => {
    // The mock's move changes the modification time, which a rename on a device does not.
    jest.spyOn(File.prototype, 'lastModified', 'get').mockReturnValue(1);
    const { decoder } = await openAudio({ endMs: 9000 });
    const movedFile = new File(`${CONTAINER_URI}document/1.mp3`);
    new File(FILE_URI).moveSync(movedFile);

    await decoder.openDecoder(movedFile.uri, OPTIONS);

    expect(mockModule.estimateDuration).toHaveBeenCalledTimes(1);
  });

  it('is measured again after a file of the same size replaces the first', async () => {
    const { decoder } = await openAudio({ endMs: 9000 });
    mockAudio({ endMs: 700 });

    const { durationMs } = await decoder.openDecoder(writeFile(FILE_URI), OPTIONS);

    expect(durationMs).toBe(700);
  });
});

describe('readSamples', () => {
  it('views the native bytes as floats without copying them', async () => {
    const bytes = new Uint8Array(Float32Array.of(-1, 0.25, 1).buffer);
    mockModule.readSamples.mockResolvedValue(bytes);

    const samples = await createDeviceAudioDecoder().readSamples(1, 3);

    expect([...samples]).toEqual([-1, 0.25, 1]);
    expect(samples.buffer).toBe(bytes.buffer);
  });

  it('ends with a shorter chunk and then an empty one', async () => {
    const { decoder, decoderId } = await openAudio({ endMs: 9000 }, { ...OPTIONS, startMs: 4000 });

    const chunks = [
      await decoder.readSamples(decoderId, 30_000),
      await decoder.readSamples(decoderId, 30_000),
      await decoder.readSamples(decoderId, 30_000),
    ];

    expect(chunks.map((chunk) => chunk.length)).toEqual([30_000, 10_000, 0]);
  });

  it('rejects when damaged audio ends the stream before the end of the file', async () => {
    const { decoder, decoderId } = await openAudio({ endMs: 9000, damageMs: 2000 });

    await expect(decoder.readSamples(decoderId, 30_000)).rejects.toThrow('stopped before the end');
  });

  it('answers a sampleCount of 0 without a native call', async () => {
    expect(await createDeviceAudioDecoder().readSamples(1, 0)).toHaveLength(0);
    expect(mockModule.readSamples).not.toHaveBeenCalled();
  });
});
