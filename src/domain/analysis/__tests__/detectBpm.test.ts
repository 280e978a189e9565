import { createNoiseGenerator, renderClap, renderHat, renderKick } from '@dev/audio/voices';
import { ANALYSIS_SAMPLE_RATE, detectBpm } from '@/domain/analysis/detectBpm';
import { renderLoop, renderNoise, renderSignal, renderTrack } from './testSignals';

const { abs, sin, PI } = Math;

async function measureErrorBpm(samples, expectedBpm) {
  return abs((await detectBpm(samples)) - expectedBpm);
}

describe('detectBpm', () => {
  it.each([92.5, 110, 120, 125, 128.37, 150, 171.9])(
    'finds %d BPM within 0.02 BPM',
    async (bpm) => {
      expect(await measureErrorBpm(renderTrack({ bpm, durationMs: 30_000 }), bpm)).toBeLessThan(
        0.02,
      );
    },
  );

  it.each([96, 128])('finds %d BPM within 0.02 BPM in 12 s', async (bpm) => {
    const samples = renderTrack({ bpm, durationMs: 12_000 });

    expect(await measureErrorBpm(samples, bpm)).toBeLessThan(0.02);
  });

  it('finds the tempo of a 5 s clip', async () => {
    const samples = renderTrack({ bpm: 128, durationMs: 5000 });

    expect(await measureErrorBpm(samples, 128)).toBeLessThan(0.2);
  });

  it('finds 126 BPM, not two thirds of it, under a dotted bass line', async () => {
    const samples = renderTrack({ bpm: 126, durationMs: 45_000, isSyncopated: true });

    expect(await measureErrorBpm(samples, 126)).toBeLessThan(0.02);
  });

  it('finds 126 BPM when the kick drum is syncopated', async () => {
    const samples = renderLoop(126, 30, [renderKick, 'x..x..x..x..x.x.'], [renderClap, '....x...']);

    expect(await measureErrorBpm(samples, 126)).toBeLessThan(0.02);
  });

  it.each([95, 126])(
    'finds a kick drum at %d BPM against louder dotted eighth notes',
    async (bpm) => {
      const renderLoudClap = (sampleRate) => renderClap(sampleRate).map((sample) => 2 * sample);
      const samples = renderLoop(bpm, 30, [renderKick, 'x...'], [renderLoudClap, 'x..']);

      expect(await measureErrorBpm(samples, bpm)).toBeLessThan(0.02);
    },
  );

  it('finds 140 BPM after a 54 s ambient intro', async () => {
    const samples = renderTrack({ bpm: 140, durationMs: 90_000, ambientIntroMs: 54_000 });

    expect(await measureErrorBpm(samples, 140)).toBeLessThan(0.02);
  });

  it.each([60, 65, 140, 180, 200])('keeps identical pulses at %d BPM as beats', async (bpm) => {
    expect(await measureErrorBpm(renderLoop(bpm, 30, [renderKick, 'x...']), bpm)).toBeLessThan(
      0.02,
    );
  });

  it('doubles a tempo below 70 BPM that has a strong peak at half its period', async () => {
    const samples = renderLoop(61, 30, [renderKick, 'x...'], [renderClap, '..x.']);

    expect(await measureErrorBpm(samples, 122)).toBeLessThan(0.02);
  });

  it.each([72, 80, 96, 170, 180])('finds %d BPM under hi-hat eighth notes', async (bpm) => {
    const samples = renderLoop(bpm, 30, [renderKick, 'x...'], [renderHat, 'x.']);

    expect(await measureErrorBpm(samples, bpm)).toBeLessThan(0.02);
  });

  it('gives the same tempo 60 dB quieter', async () => {
    const samples = renderTrack({ bpm: 128, durationMs: 20_000 });

    expect(await detectBpm(samples.map((sample) => sample / 1000))).toBeCloseTo(
      await detectBpm(samples),
      3,
    );
  });

  it('ignores samples that are not finite', async () => {
    const samples = renderTrack({ bpm: 128, durationMs: 20_000 });
    samples.set([NaN, Infinity], 50_000);

    expect(await measureErrorBpm(samples, 128)).toBeLessThan(0.02);
  });

  it('does not modify the samples', async () => {
    const samples = renderNoise(1);

    await detectBpm(samples);

    expect(samples).toEqual(renderNoise(1));
  });

  it.each([
    ['no samples', () => new Float32Array()],
    ['a 1 s clip', () => renderTrack({ bpm: 128, durationMs: 1000 })],
    ['silence', () => renderSignal(20, () => 0)],
    ['white noise', () => renderNoise(20)],
    ['a sine tone', () => renderSignal(20, (timeSec) => sin(2 * PI * 55 * timeSec))],
    ['a sawtooth drone', () => renderSignal(20, (timeSec) => ((110 * timeSec) % 1) - 0.5)],
    [
      'a tone between silences',
      () =>
        renderSignal(20, (timeSec) => (abs(timeSec - 10) < 6.01 ? sin(2 * PI * 55 * timeSec) : 0)),
    ],
    ['a sustained chord', () => renderTrack({ bpm: null, durationMs: 20_000 })],
  ])('returns null for %s', async (_, render) => {
    expect(await detectBpm(render())).toBeNull();
  });

  it('returns null for drum hits at random times', async () => {
    const getNoise = createNoiseGenerator(7);
    const clap = renderClap(ANALYSIS_SAMPLE_RATE);
    const samples = renderSignal(30, () => 0);
    for (let hitCount = 0; hitCount < 100; hitCount++) {
      samples.set(clap, abs(getNoise()) * (samples.length - clap.length));
    }

    expect(await detectBpm(samples)).toBeNull();
  });
});
