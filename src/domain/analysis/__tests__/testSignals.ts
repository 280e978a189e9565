import { synthesizeTrack } from '@dev/audio/synthesizeTrack';
import { createNoiseGenerator } from '@dev/audio/voices';
import { ANALYSIS_SAMPLE_RATE } from '@/domain/analysis/frames';
import { createTaskRunner } from '@/domain/analysis/task';

export function runTask(task) {
  return createTaskRunner()(task);
}

export function renderTrack(options) {
  return synthesizeTrack(options, { sampleRate: ANALYSIS_SAMPLE_RATE });
}

export function renderSignal(durationSec, getSample) {
  return new Float32Array(durationSec * ANALYSIS_SAMPLE_RATE).map((_, index) =>
    getSample(index / ANALYSIS_SAMPLE_RATE),
  );
}

export function renderNoise(durationSec) {
  return renderSignal(durationSec, createNoiseGenerator(1));
}

/** Each part is a voice renderer and its repeating pattern, with `x` on each sixteenth it plays. */
export function renderLoop(bpm, durationSec, ...parts) {
  const samples = new Float32Array(durationSec * ANALYSIS_SAMPLE_RATE);
  const samplesPerStep = (15 * ANALYSIS_SAMPLE_RATE) / bpm;
  for (const [renderVoice, pattern] of parts) {
    const voice = renderVoice(ANALYSIS_SAMPLE_RATE);
    for (let step = 0; step * samplesPerStep < samples.length; step++) {
      if (pattern[step % pattern.length] !== 'x') continue;
      const startIndex = Math.round(step * samplesPerStep);
      voice.forEach((sample, index) => (samples[startIndex + index] += sample));
    }
  }
  return samples;
}

export function concatenateSignals(first, second) {
  const samples = new Float32Array(first.length + second.length);
  samples.set(first);
  samples.set(second, first.length);
  return samples;
}
