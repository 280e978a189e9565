import {
  detectContainerByFrames,
  detectContainerBySignature,
  type AudioContainer,
} from '@/domain/import/audioContainer';
import { readLatin1, readUint } from '@/domain/import/bytes';
import { SYNC_WINDOW_BYTES } from '@/domain/import/frameScanner';
import { ID3_HEADER_BYTES, readId3TagSize } from '@/domain/import/id3Tag';
import { BOX_HEADER_BYTES } from '@/domain/import/m4aBoxes';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { RandomAccessReader } from '@/services/file-storage/FileStorage';
import { CHUNK_BYTES, MAX_METADATA_BYTES } from './fileAccess';

export type ContainerInfo = {
  container: AudioContainer;
  /** The offset after the leading ID3v2 tags. */
  contentOffset: number;
};

/** Ignores a tag that claims the rest of the file, because its size field can be corrupt. */
async function skipId3Tags(reader: RandomAccessReader, offset: number): Promise<number> {
  const endOffset = offset + readId3TagSize(await reader.readBytes(offset, ID3_HEADER_BYTES));
  if (endOffset === offset || endOffset >= reader.sizeBytes) return offset;
  return skipId3Tags(reader, endOffset);
}

/** Searches beyond `startOffset`, because a tag can be longer than its size field declares. */
async function searchForFrames(
  reader: RandomAccessReader,
  startOffset: number,
): Promise<AudioContainer | null> {
  const endOffset = Math.min(reader.sizeBytes, startOffset + MAX_METADATA_BYTES);
  for (let offset = startOffset; offset < endOffset; offset += CHUNK_BYTES - SYNC_WINDOW_BYTES) {
    const container = detectContainerByFrames(await reader.readBytes(offset, CHUNK_BYTES));
    if (container !== null) return container;
  }
  return null;
}

/** The start of an incomplete M4A file decodes, but a player fails where the media data ends. */
async function isM4aTruncated(reader: RandomAccessReader, startOffset: number): Promise<boolean> {
  let offset = startOffset;
  while (offset < reader.sizeBytes) {
    const header = await reader.readBytes(offset, 2 * BOX_HEADER_BYTES);
    // Size 1 means that a 64-bit size follows the type. Size 0 means the rest of the file.
    const sizeBytes = readUint(header, readUint(header, 0, 4) === 1 ? 12 : 0, 4);
    if (sizeBytes < BOX_HEADER_BYTES) return false;
    offset += sizeBytes;
    if (offset > reader.sizeBytes) return readLatin1(header, 4, 4) === 'mdat';
  }
  return false;
}

/** Identifies the container from the content, whatever the file's extension is. */
export async function inspectContainer(
  reader: RandomAccessReader,
): Promise<Result<ContainerInfo, 'unsupportedFormat' | 'unreadableFile'>> {
  const contentOffset = await skipId3Tags(reader, 0);
  const container =
    detectContainerBySignature(await reader.readBytes(contentOffset, CHUNK_BYTES)) ??
    (await searchForFrames(reader, contentOffset));

  if (container === 'unsupported') return createFailure('unsupportedFormat');
  if (
    container === null ||
    (container === 'm4a' && (await isM4aTruncated(reader, contentOffset)))
  ) {
    return createFailure('unreadableFile');
  }
  return createSuccess({ container, contentOffset });
}

/** Resolves to the leading ID3v2 tags, truncated to `MAX_METADATA_BYTES`. */
export function readId3Tags(
  reader: RandomAccessReader,
  contentOffset: number,
): Promise<Uint8Array> {
  return reader.readBytes(0, Math.min(contentOffset, MAX_METADATA_BYTES));
}
