import { BEATS_PER_BLOCK } from '@/domain/countdown/beatMap';
import type { BandLevels } from './bandLevels';
import { correctOffbeats } from './correctOffbeats';
import { BEATS_PER_BAR, findBlocks } from './findBlocks';
import { convertBpmToPeriod, convertPeriodToBpm, FRAME_RATE } from './frames';
import { calculateRmsLevel, findAudibleRange, type AudibleRange } from './loudness';
import { calculateOnsetEnvelope } from './onsetEnvelope';
import { calculatePhraseNovelty } from './phraseNovelty';
import { pickOnsets } from './pickOnsets';
import type { Task } from './task';
import { trackBeats } from './trackBeats';
import { trackTempo } from './trackTempo';

export type FittedBeatGrid = {
  /** The median tempo of the track, unrounded. */
  bpm: number;
  /** The start of the first block. */
  beatGridOffsetMs: number;
  /** Ascending integers, 32 beats apart except where the phrase shifts. */
  blockStartsMs: number[];
};

/** A soft first note becomes audible up to 120 ms after its beat. */
const MAX_FADE_IN_FRAMES = 15;

function createBeatGrid(bpm: number, blockStartFrames: number[]): FittedBeatGrid {
  const blockStartsMs = blockStartFrames.map((frame) =>
    Math.max(0, Math.round((frame * 1000) / FRAME_RATE)),
  );
  return { bpm, beatGridOffsetMs: blockStartsMs[0]!, blockStartsMs };
}

function spaceBlocksEvenly(
  { firstAudibleFrame, lastAudibleFrame }: AudibleRange,
  period: number,
): number[] {
  const blockFrames = BEATS_PER_BLOCK * period;
  const length = Math.floor((lastAudibleFrame - firstAudibleFrame) / blockFrames) + 1;
  return Array.from({ length }, (_, index) => firstAudibleFrame + index * blockFrames);
}

/**
 * Fits beats near `bpm` to a whole track and groups them into blocks. If the audio has no such
 * beat, the blocks follow `bpm` exactly from the first sound. Returns null for silence.
 */
export function* fitBeatGrid(bandLevels: BandLevels, bpm: number): Task<FittedBeatGrid | null> {
  const rmsLevel = yield* calculateRmsLevel(bandLevels);
  if (rmsLevel === 0) return null;

  const range = yield* findAudibleRange(bandLevels, rmsLevel);
  const period = convertBpmToPeriod(bpm);
  const envelope = yield* calculateOnsetEnvelope(bandLevels);
  const onsets = yield* pickOnsets(envelope);
  const tempo = yield* trackTempo(envelope, onsets, period);
  const hasWholeBar = range.lastAudibleFrame - range.firstAudibleFrame >= BEATS_PER_BAR * period;
  if (tempo === null || !hasWholeBar) return createBeatGrid(bpm, spaceBlocksEvenly(range, period));

  const trackedFrames = yield* trackBeats(onsets, tempo, envelope.length);
  const gridFrames = yield* correctOffbeats({ ...range, bandLevels, envelope }, trackedFrames);
  const beatFrames = gridFrames.filter(
    (frame) =>
      frame >= range.firstAudibleFrame - MAX_FADE_IN_FRAMES && frame <= range.lastAudibleFrame,
  );
  const novelty = yield* calculatePhraseNovelty(bandLevels, beatFrames);
  const startBeats = yield* findBlocks(novelty, rmsLevel);
  const blockStartFrames = startBeats.map((beat) => beatFrames[beat]!);
  return createBeatGrid(convertPeriodToBpm(tempo.period), blockStartFrames);
}
