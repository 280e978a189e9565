import { createFakeAudioDecoder } from '@dev/fakeAudioDecoder';
import { detectTrackBpm } from '@/application/analysis/detectTrackBpm';

const FILE_URI = 'file:///track.mp3';

describe('detectTrackBpm', () => {
  it('finds 140 BPM behind a 54 s ambient intro', async () => {
    const decoder = createFakeAudioDecoder(() => ({
      bpm: 140,
      durationMs: 120_000,
      ambientIntroMs: 54_000,
    }));

    expect(await detectTrackBpm(decoder, FILE_URI, 120_000)).toBeCloseTo(140, 2);
  });

  it('decodes only the centre 90 s', async () => {
    const decoder = createFakeAudioDecoder(() => ({ bpm: 128, durationMs: 3_600_000 }));
    const openDecoder = jest.spyOn(decoder, 'openDecoder');
    const readSamples = jest.spyOn(decoder, 'readSamples');

    await detectTrackBpm(decoder, FILE_URI, 3_600_000);

    expect(openDecoder.mock.calls).toEqual([
      [FILE_URI, { sampleRate: 16_000, startMs: 1_755_000 }],
    ]);
    expect(readSamples.mock.calls.reduce((sum, [, count]) => sum + count, 0)).toBe(90 * 16_000);
  });

  it('uses the audio that exists when the file ends before its reported duration', async () => {
    const decoder = createFakeAudioDecoder();
    const openDecoder = async (...parameters) => ({
      ...(await decoder.openDecoder(...parameters)),
      durationMs: 60_000,
    });

    expect(await detectTrackBpm({ ...decoder, openDecoder }, FILE_URI, 60_000)).toBeCloseTo(128, 1);
  });

  it('closes the decoder when a read fails', async () => {
    const decoder = createFakeAudioDecoder();
    jest.spyOn(decoder, 'readSamples').mockRejectedValue(new Error('read failed'));

    await expect(detectTrackBpm(decoder, FILE_URI, 20_000)).rejects.toThrow('read failed');

    expect(decoder.getOpenDecoderCount()).toBe(0);
  });

  it('stops at the first chunk after an abort', async () => {
    const decoder = createFakeAudioDecoder();
    const readSamples = jest.spyOn(decoder, 'readSamples');

    await expect(detectTrackBpm(decoder, FILE_URI, 20_000, AbortSignal.abort())).rejects.toThrow(
      'aborted',
    );

    expect(readSamples).toHaveBeenCalledTimes(1);
  });
});
