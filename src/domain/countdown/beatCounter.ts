import { NUMBER_PHRASES } from '@/domain/cues/cue';
import { BEATS_PER_BLOCK, convertBeatToPositionMs, convertPositionToBeat } from './beatMap';
import type { CountdownGrid } from './countdownGrid';

/** Keeps a position that is exactly on a beat from rounding down to the beat before it. */
const BEAT_EPSILON = 1e-6;

export type BeatStatus = {
  /** From 0 to 31. */
  beatIndex: number;
  /** Track time of the next beat, at which `beatIndex` changes. */
  nextBeatMs: number;
};

function calculateBeatIndex(blockStartBeats: number[], beat: number): number {
  const startedBlockCount = blockStartBeats.filter((startBeat) => startBeat <= beat).length;
  const currentStartBeat = blockStartBeats[startedBlockCount - 1];
  const nextStartBeat = blockStartBeats[startedBlockCount];
  // The spoken beats are always shown as 29 to 32, also in a block of another length.
  const isSpoken = nextStartBeat !== undefined && nextStartBeat - beat <= NUMBER_PHRASES.length;
  const originBeat = isSpoken ? nextStartBeat : (currentStartBeat ?? nextStartBeat ?? 0);
  return (((beat - originBeat) % BEATS_PER_BLOCK) + BEATS_PER_BLOCK) % BEATS_PER_BLOCK;
}

export function getBeatStatus(grid: CountdownGrid, positionMs: number): BeatStatus {
  const beat = Math.floor(convertPositionToBeat(grid.beatMap, positionMs) + BEAT_EPSILON);
  return {
    beatIndex: calculateBeatIndex(grid.blockStartBeats, beat),
    nextBeatMs: convertBeatToPositionMs(grid.beatMap, beat + 1),
  };
}
