import { calculatePadSample, renderBass, renderClap, renderHat, renderKick } from './voices';

export type SynthesisOptions = {
  /** Null gives a sustained chord without a beat, on which BPM detection fails. */
  bpm: number | null;
  durationMs: number;
  /** The tempo changes linearly from `bpm` at the first beat to `endBpm` at `durationMs`. */
  endBpm?: number;
  leadingSilenceMs?: number;
  /** Duration of a sustained chord between the leading silence and the first beat. */
  ambientIntroMs?: number;
  /** The number of beats before the first 32-beat block. */
  pickupBeatCount?: number;
  /** Adds a bass note on every third sixteenth note, which suggests 2/3 or 4/3 of `bpm`. */
  isSyncopated?: boolean;
  /** Semitones above A minor. */
  transposition?: number;
};

export type SampleRange = {
  sampleRate: number;
  /** Defaults to 0. */
  startSample?: number;
  /** Defaults to, and is limited to, the rest of the track. */
  sampleCount?: number;
};

type RhythmOptions = SynthesisOptions & { bpm: number };
type Output = { samples: Float32Array; sampleRate: number; startSample: number };
type Note = { voice: Float32Array; gain: number };

const STEPS_PER_BEAT = 4;
const STEPS_PER_BAR = 16;
const STEPS_PER_BLOCK = 128;
/** The duration of the longest voice. */
const MAX_NOTE_MS = 200;
const ROOT_FREQUENCY_HZ = 55;
/** The bass note of each bar, in semitones above the root. */
const BASS_LINE = [0, 8, 3, 10];
/** Consecutive blocks differ in level and in instruments. A pickup uses the last entry. */
const ARRANGEMENT = [
  { gain: 0.75, hasBass: true, hasClap: false },
  { gain: 1, hasBass: true, hasClap: true },
  { gain: 0.5, hasBass: false, hasClap: false },
];

function getFirstBeatMs({ leadingSilenceMs = 0, ambientIntroMs = 0 }: SynthesisOptions): number {
  return leadingSilenceMs + ambientIntroMs;
}

function calculateFrequencyHz({ transposition = 0 }: SynthesisOptions, semitones: number): number {
  return ROOT_FREQUENCY_HZ * 2 ** ((transposition + semitones) / 12);
}

/** Returns the track time of beat `beatIndex`, where 0 is the first beat, a pickup included. */
export function calculateBeatTimeMs(options: RhythmOptions, beatIndex: number): number {
  const { bpm, endBpm = bpm, durationMs } = options;
  const firstBeatMs = getFirstBeatMs(options);
  const bpmPerMinute = ((endBpm - bpm) * 60_000) / (durationMs - firstBeatMs);
  const bpmAtBeat = Math.sqrt(bpm ** 2 + 2 * bpmPerMinute * beatIndex);
  return firstBeatMs + (beatIndex * 60_000) / ((bpm + bpmAtBeat) / 2);
}

function getCyclicItem<Item>(items: Item[], position: number): Item {
  return items.at(Math.floor(position) % items.length) as Item;
}

/** Returns the notes of each sixteenth note. Step 0 starts the first block. */
function createSequencer(options: RhythmOptions, sampleRate: number): (step: number) => Note[] {
  const kick = renderKick(sampleRate);
  const clap = renderClap(sampleRate);
  const hat = renderHat(sampleRate);
  const bassNotes = BASS_LINE.map((semitones) =>
    renderBass(sampleRate, calculateFrequencyHz(options, semitones)),
  );

  return (step) => {
    const { gain, hasBass, hasClap } = getCyclicItem(ARRANGEMENT, step / STEPS_PER_BLOCK);
    const blockStep = (step + STEPS_PER_BLOCK) % STEPS_PER_BLOCK;
    const isOffbeat = blockStep % STEPS_PER_BEAT === 2;
    const isDottedStep = (blockStep % (2 * STEPS_PER_BAR)) % 3 === 0;
    const isBassStep = options.isSyncopated ? isDottedStep : hasBass && isOffbeat;
    const voices = [];
    if (blockStep % STEPS_PER_BEAT === 0) voices.push(kick);
    if (hasClap && blockStep % (2 * STEPS_PER_BEAT) === STEPS_PER_BEAT) voices.push(clap);
    if (isOffbeat || isBassStep) voices.push(hat);
    if (isBassStep) voices.push(getCyclicItem(bassNotes, step / STEPS_PER_BAR));
    return voices.map((voice) => ({ voice, gain }));
  };
}

function mixNote({ samples, sampleRate, startSample }: Output, note: Note, timeMs: number): void {
  const offset = Math.round((timeMs * sampleRate) / 1000) - startSample;
  const endIndex = Math.min(samples.length, offset + note.voice.length);
  for (let index = Math.max(0, offset); index < endIndex; index++) {
    samples[index]! += note.gain * note.voice[index - offset]!;
  }
}

function mixRhythm(output: Output, options: RhythmOptions): void {
  const startMs = (output.startSample * 1000) / output.sampleRate;
  const endMs = startMs + (output.samples.length * 1000) / output.sampleRate;
  const getNotes = createSequencer(options, output.sampleRate);
  const pickupStepCount = (options.pickupBeatCount ?? 0) * STEPS_PER_BEAT;
  const slowestBpm = Math.min(options.bpm, options.endBpm ?? options.bpm);
  const skippedMs = Math.max(0, startMs - MAX_NOTE_MS - getFirstBeatMs(options));

  let step = Math.floor((skippedMs * slowestBpm) / 60_000) * STEPS_PER_BEAT;
  let timeMs = calculateBeatTimeMs(options, step / STEPS_PER_BEAT);
  while (timeMs < endMs) {
    for (const note of getNotes(step - pickupStepCount)) mixNote(output, note, timeMs);
    step += 1;
    timeMs = calculateBeatTimeMs(options, step / STEPS_PER_BEAT);
  }
}

function mixPad({ samples, sampleRate, startSample }: Output, options: SynthesisOptions): void {
  const endMs = options.bpm === null ? options.durationMs : getFirstBeatMs(options);
  const frequencyHz = calculateFrequencyHz(options, 24);
  const offset = Math.round(((options.leadingSilenceMs ?? 0) * sampleRate) / 1000) - startSample;
  const endIndex = Math.min(samples.length, Math.round((endMs * sampleRate) / 1000) - startSample);
  for (let index = Math.max(0, offset); index < endIndex; index++) {
    samples[index]! += calculatePadSample(frequencyHz, (index - offset) / sampleRate);
  }
}

/**
 * Returns a range of the mono PCM of a dance loop whose energy changes every 32 beats.
 * A sample has the same value in every range that contains it.
 */
export function synthesizeTrack(options: SynthesisOptions, range: SampleRange): Float32Array {
  const { sampleRate, startSample = 0, sampleCount = Infinity } = range;
  const remainingCount = Math.round((options.durationMs * sampleRate) / 1000) - startSample;
  const samples = new Float32Array(Math.max(0, Math.min(sampleCount, remainingCount)));
  const output = { samples, sampleRate, startSample };

  mixPad(output, options);
  if (options.bpm !== null) mixRhythm(output, { ...options, bpm: options.bpm });
  return samples;
}
