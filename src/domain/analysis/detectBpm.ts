import { createFilterBank, type BandLevels } from './bandLevels';
import { correctMetricalLevel } from './correctMetricalLevel';
import { detectAttacks } from './detectAttacks';
import { estimatePeriod } from './estimatePeriod';
import { convertPeriodToBpm, FRAME_RATE } from './frames';
import { calculateRmsLevel, findAudibleRange } from './loudness';
import { calculateOnsetEnvelope } from './onsetEnvelope';
import { pickOnsets } from './pickOnsets';
import { refinePeriod } from './refinePeriod';
import { createTaskRunner, type Task } from './task';

export { ANALYSIS_SAMPLE_RATE } from './frames';

/** The autocorrelation needs two beats at the slowest tempo. */
const MIN_FRAME_COUNT = 2 * FRAME_RATE;
/** A sound that stops abruptly ends with a click, which would pass for an attack. */
const FINAL_CLICK_FRAMES = 5;

/** Returns the unrounded tempo of an excerpt, or null if it has no steady beat. */
export function* estimateBpm(excerptLevels: BandLevels): Task<number | null> {
  const rmsLevel = yield* calculateRmsLevel(excerptLevels);
  if (rmsLevel === 0) return null;

  const { firstAudibleFrame, lastAudibleFrame } = yield* findAudibleRange(excerptLevels, rmsLevel);
  const endFrame = lastAudibleFrame - FINAL_CLICK_FRAMES;
  if (endFrame - firstAudibleFrame < MIN_FRAME_COUNT) return null;

  const bandLevels = excerptLevels.map((levels) => levels.subarray(firstAudibleFrame, endFrame));
  const envelope = yield* calculateOnsetEnvelope(bandLevels);
  if (!(yield* detectAttacks(envelope, rmsLevel))) return null;

  const estimate = yield* estimatePeriod(envelope);
  if (estimate === null) return null;

  const coarsePeriod = yield* correctMetricalLevel(bandLevels, estimate);
  const onsets = yield* pickOnsets(envelope);
  return convertPeriodToBpm(yield* refinePeriod(onsets, envelope.length, coarsePeriod));
}

/** Runs `estimateBpm` in time slices on mono `samples` at `ANALYSIS_SAMPLE_RATE`. */
export async function detectBpm(samples: Float32Array): Promise<number | null> {
  const runTask = createTaskRunner();
  const filterBank = createFilterBank(samples.length);
  await runTask(filterBank.appendSamples(samples));
  return runTask(estimateBpm(filterBank.getBandLevels()));
}
