import { createFilterBank, type BandLevels } from './bandLevels';
import { detectAttacks } from './detectAttacks';
import { estimatePeriod } from './estimatePeriod';
import { convertPeriodToBpm, FRAME_RATE } from './frames';
import { calculateRmsLevel } from './loudness';
import { calculateOnsetEnvelope } from './onsetEnvelope';
import { pickOnsets } from './pickOnsets';
import { refinePeriod } from './refinePeriod';
import { resolvePolyrhythm } from './resolvePolyrhythm';
import { createTaskRunner, type Task } from './task';

export { ANALYSIS_SAMPLE_RATE } from './frames';

/** The autocorrelation needs two beats at the slowest tempo. */
const MIN_FRAME_COUNT = 2 * FRAME_RATE;

/** Returns the unrounded tempo of an excerpt, or null if it has no steady beat. */
export function* estimateBpm(bandLevels: BandLevels): Task<number | null> {
  const envelope = yield* calculateOnsetEnvelope(bandLevels);
  const hasAttacks = yield* detectAttacks(envelope, yield* calculateRmsLevel(bandLevels));
  if (!hasAttacks || envelope.length < MIN_FRAME_COUNT) return null;

  const strongestPeriod = yield* estimatePeriod(envelope);
  if (strongestPeriod === null) return null;

  const coarsePeriod = yield* resolvePolyrhythm(bandLevels, strongestPeriod);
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
