import { createDeviceAudioDecoder } from '@/services/audio-decoder/deviceAudioDecoder';

const mockModule = { openDecoder: jest.fn(), readSamples: jest.fn(), closeDecoder: jest.fn() };
jest.mock('@modules/audio-decoder', () => ({ requireAudioDecoderModule: () => mockModule }));

const FILE_URI = 'file:///documents/audio/1.mp3';
const OPTIONS = { sampleRate: 8000, startMs: 1500.25 };

beforeEach(() => {
  jest.resetAllMocks();
  mockModule.openDecoder.mockResolvedValue(180_000.6);
});

describe('openDecoder', () => {
  it('passes startMs without rounding it', async () => {
    const { decoderId } = await createDeviceAudioDecoder().openDecoder(FILE_URI, OPTIONS);

    expect(mockModule.openDecoder).toHaveBeenCalledWith(decoderId, FILE_URI, 8000, 1500.25);
  });

  it('rounds the duration to whole milliseconds', async () => {
    const { durationMs } = await createDeviceAudioDecoder().openDecoder(FILE_URI, OPTIONS);

    expect(durationMs).toBe(180_001);
  });

  it('assigns distinct ids to concurrent decoders', async () => {
    const decoder = createDeviceAudioDecoder();

    const [first, second] = await Promise.all([
      decoder.openDecoder(FILE_URI, OPTIONS),
      decoder.openDecoder(FILE_URI, OPTIONS),
    ]);

    expect(first.decoderId).not.toBe(second.decoderId);
  });

  it('rejects a valid container without audio and closes its decoder', async () => {
    mockModule.openDecoder.mockResolvedValue(0);

    const result = createDeviceAudioDecoder().openDecoder(FILE_URI, OPTIONS);

    await expect(result).rejects.toThrow('no decodable audio');
    expect(mockModule.closeDecoder).toHaveBeenCalledWith(1);
  });

  it('rejects when the device has no codec for the file', async () => {
    mockModule.openDecoder.mockRejectedValue(new Error('Failed to initialize audio/alac'));

    const result = createDeviceAudioDecoder().openDecoder(FILE_URI, OPTIONS);

    await expect(result).rejects.toThrow('audio/alac');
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

  it('resolves to an empty chunk after the end of the file', async () => {
    mockModule.readSamples.mockResolvedValue(new Uint8Array());

    expect(await createDeviceAudioDecoder().readSamples(1, 8000)).toHaveLength(0);
  });

  it('answers a sampleCount of 0 without a native call', async () => {
    expect(await createDeviceAudioDecoder().readSamples(1, 0)).toHaveLength(0);
    expect(mockModule.readSamples).not.toHaveBeenCalled();
  });
});
