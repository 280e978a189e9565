import { searchFolds } from './foldEnvelope';
import { calculateOnsetEnvelope } from './onsetEnvelope';

export { ANALYSIS_SAMPLE_RATE } from './frames';

/** Resolves to the tempo of mono `samples` at `ANALYSIS_SAMPLE_RATE`, or null without a beat. */
export function detectBpm(samples: Float32Array): Promise<number | null> {
  return Promise.resolve(searchFolds(calculateOnsetEnvelope(samples), 120, 40)?.bpm ?? null);
}
