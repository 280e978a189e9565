import type { RandomAccessReader, SequentialWriter } from '@/services/file-storage/FileStorage';
import { CHUNK_BYTES } from './fileAccess';
import type { RewritePlan } from './planRewrite';

/** Writes the file that `plan` describes, with one chunk of audio in memory at a time. */
export async function executeRewrite(
  plan: RewritePlan,
  reader: RandomAccessReader,
  writer: SequentialWriter,
): Promise<void> {
  if (plan.header) await writer.writeBytes(plan.header);
  for (const { startOffset, endOffset } of plan.ranges) {
    for (let offset = startOffset; offset < endOffset; offset += CHUNK_BYTES) {
      const byteCount = Math.min(CHUNK_BYTES, endOffset - offset);
      await writer.writeBytes(await reader.readBytes(offset, byteCount));
    }
  }
  if (plan.trailer) await writer.writeBytes(plan.trailer);
}
