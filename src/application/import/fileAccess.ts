import { yieldToEventLoop } from '@/domain/analysis/task';
import type { RandomAccessReader } from '@/services/file-storage/FileStorage';
import type { Services } from '@/services/Services';

/** Small enough that scanning one chunk takes a few milliseconds without a JIT. */
export const CHUNK_BYTES = 128 * 1024;
/** The largest tag that is loaded into memory. */
export const MAX_METADATA_BYTES = 32 * 1024 * 1024;

const TIME_SLICE_MS = 4;

/**
 * Passes a reader of `path` to `read`, and closes it afterwards. On a phone each read is
 * synchronous, so this reader yields to the event loop at intervals. It rejects once `signal` aborts.
 */
export async function readFile<Value>(
  { clock, fileStorage }: Pick<Services, 'clock' | 'fileStorage'>,
  path: string,
  signal: AbortSignal,
  read: (reader: RandomAccessReader) => Promise<Value>,
): Promise<Value> {
  const reader = await fileStorage.openReader(path);
  let sliceEndMs = -Infinity;

  async function readBytes(offset: number, byteCount: number): Promise<Uint8Array> {
    if (clock.getMonotonicMs() >= sliceEndMs) {
      await yieldToEventLoop();
      sliceEndMs = clock.getMonotonicMs() + TIME_SLICE_MS;
    }
    if (signal.aborted) throw new Error(`Reading ${path} was aborted`);
    return reader.readBytes(offset, byteCount);
  }

  try {
    return await read({ ...reader, readBytes });
  } finally {
    await reader.close();
  }
}
