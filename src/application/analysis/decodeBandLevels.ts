import { createFilterBank, type BandLevels } from '@/domain/analysis/bandLevels';
import { ANALYSIS_SAMPLE_RATE, SAMPLES_PER_FRAME } from '@/domain/analysis/frames';
import type { TaskRunner } from '@/domain/analysis/task';
import type { AudioDecoder } from '@/services/audio-decoder/AudioDecoder';

type AudioRange = { fileUri: string; startMs: number; maxDurationMs: number };

/** 4 s, or 256 kB: all the PCM that the analysis holds at one time. */
const CHUNK_SAMPLE_COUNT = 512 * SAMPLES_PER_FRAME;

/** Decodes a range of a file chunk by chunk. Rejects if decoding fails or `runTask` is aborted. */
export async function decodeBandLevels(
  audioDecoder: AudioDecoder,
  { fileUri, startMs, maxDurationMs }: AudioRange,
  runTask: TaskRunner,
): Promise<BandLevels> {
  const sampleRate = ANALYSIS_SAMPLE_RATE;
  const { decoderId, durationMs } = await audioDecoder.openDecoder(fileUri, {
    sampleRate,
    startMs,
  });
  try {
    let remainingCount = Math.ceil((Math.min(durationMs, maxDurationMs) * sampleRate) / 1000);
    const filterBank = createFilterBank(remainingCount);
    while (remainingCount > 0) {
      const sampleCount = Math.min(CHUNK_SAMPLE_COUNT, remainingCount);
      const chunk = await audioDecoder.readSamples(decoderId, sampleCount);
      if (chunk.length === 0) break;
      await runTask(filterBank.appendSamples(chunk));
      remainingCount -= chunk.length;
    }
    return filterBank.getBandLevels();
  } finally {
    await audioDecoder.closeDecoder(decoderId);
  }
}
