import { estimateBpm } from '@/domain/analysis/detectBpm';
import { createTaskRunner } from '@/domain/analysis/task';
import type { AudioDecoder } from '@/services/audio-decoder/AudioDecoder';
import { decodeBandLevels } from './decodeBandLevels';

const MAX_EXCERPT_MS = 90_000;

/**
 * Resolves to the BPM of the file at the absolute `fileUri`, or null if it has no steady beat.
 * The excerpt is the centre of the track, because intros and outros often have no drums.
 * Rejects if decoding fails or `signal` aborts.
 */
export async function detectTrackBpm(
  audioDecoder: AudioDecoder,
  fileUri: string,
  durationMs: number,
  signal?: AbortSignal,
): Promise<number | null> {
  const runTask = createTaskRunner(signal);
  const startMs = Math.max(0, Math.round((durationMs - MAX_EXCERPT_MS) / 2));
  const excerpt = { fileUri, startMs, maxDurationMs: MAX_EXCERPT_MS };
  return runTask(estimateBpm(await decodeBandLevels(audioDecoder, excerpt, runTask)));
}
