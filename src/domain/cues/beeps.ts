import { CLIP_SAMPLE_RATE, convertToSampleCount } from './clipSamples';
import type { CuePhrase } from './cue';

/** A sine wave is louder than speech with the same peak. */
const BEEP_AMPLITUDE = 0.6;
const RAMP_MS = 5;

type BeepPattern = { frequenciesHz: number[]; toneMs: number };

const NUMBER_PATTERN: BeepPattern = { frequenciesHz: [880], toneMs: 100 };

/** Each meaning has its own pattern, so that a class can follow the timer without the voice. */
const BEEP_PATTERNS: Record<CuePhrase, BeepPattern> = {
  four: NUMBER_PATTERN,
  three: NUMBER_PATTERN,
  two: NUMBER_PATTERN,
  one: NUMBER_PATTERN,
  go: { frequenciesHz: [1760], toneMs: 400 },
  rest: { frequenciesHz: [880, 587], toneMs: 200 },
  lastRound: { frequenciesHz: [1319, 988, 1319, 988], toneMs: 100 },
  finish: { frequenciesHz: [880, 1109, 1319, 1760], toneMs: 150 },
};

function synthesizeBeep({ frequenciesHz, toneMs }: BeepPattern): Float32Array {
  const toneSampleCount = convertToSampleCount(toneMs);
  const rampSampleCount = convertToSampleCount(RAMP_MS);
  const samples = new Float32Array(frequenciesHz.length * toneSampleCount);

  frequenciesHz.forEach((frequencyHz, toneIndex) => {
    for (let index = 0; index < toneSampleCount; index++) {
      const gain = Math.min(1, Math.min(index, toneSampleCount - 1 - index) / rampSampleCount);
      const angle = (2 * Math.PI * frequencyHz * index) / CLIP_SAMPLE_RATE;
      samples[toneIndex * toneSampleCount + index] = BEEP_AMPLITUDE * gain * Math.sin(angle);
    }
  });
  return samples;
}

const samplesByPattern = new Map<BeepPattern, Float32Array>();

export function getBeepSamples(phrase: CuePhrase): Float32Array {
  const pattern = BEEP_PATTERNS[phrase];
  const samples = samplesByPattern.get(pattern) ?? synthesizeBeep(pattern);
  samplesByPattern.set(pattern, samples);
  return samples;
}
