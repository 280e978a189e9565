import { requireAudioDecoderModule } from '@modules/audio-decoder';
import { File } from 'expo-file-system';
import { findAudioEndMs, PROBE_DURATION_MS } from './findAudioEnd';

const PROBE_SAMPLE_RATE = 8000;
const SAMPLES_PER_MS = PROBE_SAMPLE_RATE / 1000;

async function probeAudio(decoderId: number, fileUri: string, startMs: number): Promise<number> {
  const nativeModule = requireAudioDecoderModule();
  try {
    await nativeModule.openDecoder(decoderId, fileUri, PROBE_SAMPLE_RATE, startMs);
  } catch {
    // iOS cannot seek into the missing part of a truncated file.
    return 0;
  }
  try {
    const bytes = await nativeModule.readSamples(decoderId, PROBE_DURATION_MS * SAMPLES_PER_MS);
    return bytes.length / Float32Array.BYTES_PER_ELEMENT / SAMPLES_PER_MS;
  } finally {
    await nativeModule.closeDecoder(decoderId);
  }
}

/** The key is the same after a move to another directory, and differs after a write. */
function getCacheKey(fileUri: string): string {
  const { name, size, lastModified } = new File(fileUri);
  return `${name}/${size}/${lastModified}`;
}

/**
 * Returns a function that resolves to the duration of a file in whole milliseconds, and rejects if
 * it has no audio. Each file is measured once, because on Android that reads the whole file twice.
 */
export function createDurationReader(
  createDecoderId: () => number,
): (fileUri: string) => Promise<number> {
  const durationsMs = new Map<string, number>();

  async function measureDurationMs(fileUri: string): Promise<number> {
    const estimateMs = await requireAudioDecoderModule().estimateDuration(fileUri);
    const endMs = await findAudioEndMs(estimateMs, (startMs) =>
      probeAudio(createDecoderId(), fileUri, startMs),
    );
    return Math.round(endMs);
  }

  return async (fileUri) => {
    const cacheKey = getCacheKey(fileUri);
    const durationMs = durationsMs.get(cacheKey) ?? (await measureDurationMs(fileUri));
    if (durationMs === 0) throw new Error(`File ${fileUri} has no decodable audio`);
    durationsMs.set(cacheKey, durationMs);
    return durationMs;
  };
}
