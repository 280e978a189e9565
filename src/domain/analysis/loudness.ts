import { calculateMean } from '@/domain/statistics';
import type { BandLevels } from './bandLevels';
import { FRAME_RATE } from './frames';
import { runForEachIndex, runInBatches, type Task } from './task';

export type AudibleRange = {
  firstAudibleFrame: number;
  firstAttackFrame: number;
  lastAudibleFrame: number;
};

/** 40 dB below the RMS level, because a level is the fourth root of an energy. */
const SILENCE_LEVEL_RATIO = 0.1;
/** The first attack reaches half of the mean level of the first 2 s of sound. */
const ATTACK_LEVEL_RATIO = 0.5;
const OPENING_FRAMES = 2 * FRAME_RATE;

/** Returns the sum of the bands' RMS levels, the reference for each threshold on a level. */
export function* calculateRmsLevel(bandLevels: BandLevels): Task<number> {
  let rmsLevel = 0;
  for (const levels of bandLevels) {
    let meanSquare = 0;
    yield* runInBatches(levels.length, 16_384, (startFrame, endFrame) => {
      const sum = levels
        .subarray(startFrame, endFrame)
        .reduce((total, level) => total + level * level, 0);
      meanSquare += sum / levels.length;
    });
    rmsLevel += Math.sqrt(meanSquare);
  }
  return rmsLevel;
}

/** Returns where the sound starts and ends. `rmsLevel` must be positive. */
export function* findAudibleRange(bandLevels: BandLevels, rmsLevel: number): Task<AudibleRange> {
  const totalLevels = new Float32Array(bandLevels[0]!.length);
  let firstAudibleFrame = Infinity;
  let lastAudibleFrame = 0;
  yield* runForEachIndex(totalLevels.length, 2048, (frame) => {
    let totalLevel = 0;
    for (let band = 0; band < bandLevels.length; band++) totalLevel += bandLevels[band]![frame]!;
    totalLevels[frame] = totalLevel;
    if (totalLevel <= SILENCE_LEVEL_RATIO * rmsLevel) return;
    if (frame < firstAudibleFrame) firstAudibleFrame = frame;
    lastAudibleFrame = frame;
  });

  const opening = totalLevels.subarray(firstAudibleFrame, firstAudibleFrame + OPENING_FRAMES);
  const attackLevel = ATTACK_LEVEL_RATIO * calculateMean(opening);
  const firstAttackFrame = firstAudibleFrame + opening.findIndex((level) => level > attackLevel);
  return { firstAudibleFrame, firstAttackFrame, lastAudibleFrame };
}
