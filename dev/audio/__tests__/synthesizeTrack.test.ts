import { calculateBeatTimeMs, synthesizeTrack } from '@dev/audio/synthesizeTrack';

const sampleRate = 8000;

describe('synthesizeTrack', () => {
  it.each([0, 15_000, 123_457])(
    'renders the range from sample %d like the whole track',
    (startSample) => {
      const audio = {
        bpm: 120,
        endBpm: 130,
        durationMs: 20_000,
        leadingSilenceMs: 100,
        ambientIntroMs: 2000,
      };

      const range = synthesizeTrack(audio, { sampleRate, startSample, sampleCount: 4000 });

      expect(range).toEqual(
        synthesizeTrack(audio, { sampleRate }).slice(startSample, startSample + 4000),
      );
    },
  );

  it('returns no samples after the end', () => {
    expect(
      synthesizeTrack({ bpm: 120, durationMs: 1000 }, { sampleRate, startSample: 9000 }),
    ).toHaveLength(0);
  });
});

describe('calculateBeatTimeMs', () => {
  it('fits 130 beats into a minute that rises from 120 to 140 BPM', () => {
    expect(calculateBeatTimeMs({ bpm: 120, endBpm: 140, durationMs: 60_000 }, 130)).toBe(60_000);
  });
});
