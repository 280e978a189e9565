import { calculateQuantile } from '@/domain/statistics';
import { clamp } from '@/domain/clamp';
import { BEATS_PER_BLOCK } from '@/domain/countdown/beatMap';
import { runForEachIndex, runInBatches, type Task } from './task';
import { findBestPath, type TransitionModel } from './viterbi';

export const BEATS_PER_BAR = 4;
/** A change is half as likely at each lower level of the phrase: 8 bars, 4, 2 and 1. */
const BAR_WEIGHTS = [1, 1 / 8, 1 / 4, 1 / 8, 1 / 2, 1 / 8, 1 / 4, 1 / 8];
/** About one block in ten starts a new section. Such a change gets the maximum score of 1. */
const SECTION_CHANGE_QUANTILE = 0.9;
/** The smallest novelty of a section change, as a part of the RMS level. */
const MIN_SECTION_CHANGE = 0.1;
/** Identical bars give a novelty up to this part of the RMS level, as frames do not fit beats. */
const NOVELTY_NOISE = 0.03;
/** Most music starts with a block, but one section change elsewhere outweighs that. */
const FIRST_BEAT_SCORE = 0.85;
/** The phrase shifts, as between the songs of a mix, only if over two section changes agree. */
const PHRASE_TRANSITIONS: TransitionModel = { maxDrift: 0, driftPenalty: 0, jumpPenalty: 2 };

/** Returns the score of starting a block at each of the 32 beats from `startBeat`. */
function scoreBlockOffsets(changeScores: Float32Array, startBeat: number): Float32Array {
  return Float32Array.from({ length: BEATS_PER_BLOCK }, (_, offset) =>
    BAR_WEIGHTS.reduce((sum, weight, bar) => {
      const beat = startBeat + ((offset + bar * BEATS_PER_BAR) % BEATS_PER_BLOCK);
      return sum + weight * (changeScores[beat] ?? 0);
    }, 0),
  );
}

/** Where the offset changes, one block gets 16 to 47 beats. */
function listStartBeats(offsets: number[]): number[] {
  const startBeats: number[] = [];
  offsets.forEach((offset, blockIndex) => {
    const startBeat = blockIndex * BEATS_PER_BLOCK + offset;
    const shift = offset - (offsets[blockIndex - 1] ?? offset);
    if (shift < -BEATS_PER_BLOCK / 2) startBeats.pop();
    if (shift >= BEATS_PER_BLOCK / 2) startBeats.push(startBeat - shift);
    startBeats.push(startBeat);
  });
  return startBeats;
}

/**
 * Returns the first beat of each 32-beat block, so that blocks start at the strongest changes in
 * the non-empty `novelty`. Without any change, they start at the first beat.
 */
export function* findBlocks(novelty: Float32Array, rmsLevel: number): Task<number[]> {
  const blockMaxima: number[] = [];
  yield* runInBatches(novelty.length, BEATS_PER_BLOCK, (startBeat, endBeat) => {
    blockMaxima.push(Math.max(...novelty.subarray(startBeat, endBeat)));
  });
  const sectionChange = Math.max(
    calculateQuantile(blockMaxima, SECTION_CHANGE_QUANTILE),
    MIN_SECTION_CHANGE * rmsLevel,
  );

  const noise = NOVELTY_NOISE * rmsLevel;
  const changeScores = new Float32Array(novelty.length);
  yield* runForEachIndex(novelty.length, 2048, (beat) => {
    changeScores[beat] = clamp((novelty[beat]! - noise) / (sectionChange - noise), 0, 1);
  });
  changeScores[0] = FIRST_BEAT_SCORE;

  const scoreRows: Float32Array[] = [];
  yield* runInBatches(novelty.length, BEATS_PER_BLOCK, (startBeat) => {
    scoreRows.push(scoreBlockOffsets(changeScores, startBeat));
  });
  const { states } = yield* findBestPath(scoreRows, PHRASE_TRANSITIONS);
  return listStartBeats(states).filter((beat) => beat < novelty.length);
}
