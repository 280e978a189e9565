import { ANALYSIS_SAMPLE_RATE, detectBpm } from '@/domain/analysis/detectBpm';
import type { AudioDecoder } from '@/services/audio-decoder/AudioDecoder';
import { decodeChunks } from './decodeChunks';

const MAX_EXCERPT_MS = 90_000;

/** Decodes the centre of the track, because intros and outros often have no beat. */
export async function decodeExcerpt(
  audioDecoder: AudioDecoder,
  fileUri: string,
  durationMs: number,
  signal?: AbortSignal,
): Promise<Float32Array> {
  const startMs = Math.max(0, Math.round((durationMs - MAX_EXCERPT_MS) / 2));
  const maxSampleCount = (MAX_EXCERPT_MS * ANALYSIS_SAMPLE_RATE) / 1000;
  const samples = new Float32Array(maxSampleCount);
  let sampleCount = 0;
  await decodeChunks(audioDecoder, { fileUri, startMs, maxSampleCount, signal }, (chunk) => {
    samples.set(chunk, sampleCount);
    sampleCount += chunk.length;
  });
  return samples.subarray(0, sampleCount);
}

/**
 * Resolves to the BPM of the file at the absolute `fileUri`, or null if it has no beat.
 * Rejects if decoding fails or `signal` aborts.
 */
export async function detectTrackBpm(
  audioDecoder: AudioDecoder,
  fileUri: string,
  durationMs: number,
  signal?: AbortSignal,
): Promise<number | null> {
  return detectBpm(await decodeExcerpt(audioDecoder, fileUri, durationMs, signal));
}
