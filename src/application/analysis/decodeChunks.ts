import { ANALYSIS_SAMPLE_RATE } from '@/domain/analysis/detectBpm';
import type { AudioDecoder } from '@/services/audio-decoder/AudioDecoder';

type DecodeRequest = {
  fileUri: string;
  startMs: number;
  maxSampleCount: number;
  signal?: AbortSignal;
};

/** 256 kB of PCM. A power of two, so that each chunk holds a whole number of frames. */
const CHUNK_SAMPLE_COUNT = 2 ** 16;

/** Passes consecutive chunks to `consumeChunk`. Rejects if decoding fails or `signal` aborts. */
export async function decodeChunks(
  audioDecoder: AudioDecoder,
  { fileUri, startMs, maxSampleCount, signal }: DecodeRequest,
  consumeChunk: (chunk: Float32Array) => Promise<void> | void,
): Promise<void> {
  const options = { sampleRate: ANALYSIS_SAMPLE_RATE, startMs };
  const { decoderId } = await audioDecoder.openDecoder(fileUri, options);
  try {
    let remainingCount = maxSampleCount;
    while (remainingCount > 0) {
      if (signal?.aborted) throw new Error('The analysis was aborted');
      const sampleCount = Math.min(CHUNK_SAMPLE_COUNT, remainingCount);
      const chunk = await audioDecoder.readSamples(decoderId, sampleCount);
      if (chunk.length === 0) return;
      await consumeChunk(chunk);
      remainingCount -= chunk.length;
    }
  } finally {
    await audioDecoder.closeDecoder(decoderId);
  }
}
