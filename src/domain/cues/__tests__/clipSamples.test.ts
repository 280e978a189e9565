import { getBeepSamples } from '@/domain/cues/beeps';
import {
  convertBytesToSamples,
  convertSamplesToBytes,
  limitDuration,
  trimSpeech,
} from '@/domain/cues/clipSamples';

describe('trimSpeech', () => {
  it('removes noise at both ends and keeps the silence inside a phrase', () => {
    const samples = Float32Array.of(0, 0.004, 0.25, 0, -0.5, 0.004, 0);

    expect(trimSpeech(samples).map(Math.sign)).toEqual(Float32Array.of(1, 0, -1));
  });

  it('raises the peak of a quiet voice to 0.9', () => {
    expect(trimSpeech(Float32Array.of(0.0625, -0.125))).toEqual(Float32Array.of(0.45, -0.9));
  });

  it.each([[[]], [[0, 0.001, 0]]])('returns null for the silent samples %j', (samples) => {
    expect(trimSpeech(Float32Array.from(samples))).toBeNull();
  });
});

describe('limitDuration', () => {
  it('cuts a long clip and fades out its end', () => {
    const clip = limitDuration(new Float32Array(24_000).fill(0.5), 100);

    expect([clip.length, clip[0], clip.at(-181), clip.at(-1)]).toEqual([2400, 0.5, 0.25, 0]);
  });
});

describe('convertBytesToSamples', () => {
  it('reads bytes at an unaligned offset', () => {
    const samples = Float32Array.of(0.25, -1);
    const bytes = Uint8Array.of(0, ...convertSamplesToBytes(samples)).subarray(1);

    expect(convertBytesToSamples(bytes)).toEqual(samples);
  });
});

describe('getBeepSamples', () => {
  it('makes a number 100 ms of 880 Hz', () => {
    const samples = getBeepSamples('three');

    const cycleCount = samples.filter(
      (sample, index) => sample < 0 && samples[index - 1] >= 0,
    ).length;
    expect([samples.length, cycleCount]).toEqual([2400, 88]);
  });

  it('gives each meaning its own sound', () => {
    const beeps = ['one', 'go', 'rest', 'lastRound', 'finish'].map(getBeepSamples);

    expect(new Set(beeps.map(String)).size).toBe(5);
  });
});
