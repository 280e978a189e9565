export type FrameHeader = {
  /** The size of the frame, including its header. */
  sizeBytes: number;
  sampleRate: number;
};

/** Returns null if no valid header starts at `offset`. */
export type HeaderReader<Header> = (bytes: Uint8Array, offset: number) => Header | null;

/** `offset` is relative to the start of the file. */
export type Frame<Header> = { offset: number; header: Header };

export type FrameScanner<Header> = {
  /** Returns the file offset at which the next chunk must start. */
  getOffset: () => number;
  /** Returns the next complete frames. Unless `isLastChunk`, `bytes` exceeds `SYNC_WINDOW_BYTES`. */
  scanChunk: (bytes: Uint8Array, isLastChunk: boolean) => Frame<Header>[];
};

const SYNC_BYTE = 0xff;
/** One valid header occurs by chance in most images. Three consecutive ones do not. */
const SYNC_FRAME_COUNT = 3;
/** The limit of the 13-bit ADTS size field. MP3 frames are smaller. */
const MAX_FRAME_BYTES = 8191;

/** The number of bytes after a header that can be needed to confirm it. */
export const SYNC_WINDOW_BYTES = SYNC_FRAME_COUNT * MAX_FRAME_BYTES;

function isFrameSequence(
  bytes: Uint8Array,
  startOffset: number,
  readHeader: HeaderReader<FrameHeader>,
): boolean {
  const firstHeader = readHeader(bytes, startOffset);
  if (firstHeader === null) return false;

  let offset = startOffset + firstHeader.sizeBytes;
  for (let frameCount = 1; frameCount < SYNC_FRAME_COUNT; frameCount += 1) {
    const header = readHeader(bytes, offset);
    if (header?.sampleRate !== firstHeader.sampleRate) return false;
    offset += header.sizeBytes;
    // A very short clip has only two frames.
    if (offset === bytes.length) break;
  }
  return true;
}

/** Returns the offset of the first frame sequence from `startOffset`, or else `bytes.length`. */
export function findFrameOffset(
  bytes: Uint8Array,
  startOffset: number,
  readHeader: HeaderReader<FrameHeader>,
): number {
  let offset = bytes.indexOf(SYNC_BYTE, startOffset);
  while (offset !== -1 && !isFrameSequence(bytes, offset, readHeader)) {
    offset = bytes.indexOf(SYNC_BYTE, offset + 1);
  }
  return offset === -1 ? bytes.length : offset;
}

/** Lists the frames of an MP3 or ADTS stream chunk by chunk, and skips all other data. */
export function createFrameScanner<Header extends FrameHeader>(
  startOffset: number,
  readHeader: HeaderReader<Header>,
): FrameScanner<Header> {
  let chunkOffset = startOffset;
  let isAtFrameBoundary = false;

  function scanChunk(bytes: Uint8Array, isLastChunk: boolean): Frame<Header>[] {
    const endOffset = isLastChunk ? bytes.length : bytes.length - SYNC_WINDOW_BYTES;
    const frames: Frame<Header>[] = [];
    let offset = 0;
    while (offset < endOffset) {
      if (!isAtFrameBoundary) {
        offset = Math.min(findFrameOffset(bytes, offset, readHeader), endOffset);
        if (offset === endOffset) break;
      }
      const header = readHeader(bytes, offset);
      if (header !== null && offset + header.sizeBytes <= bytes.length) {
        frames.push({ offset: chunkOffset + offset, header });
        offset += header.sizeBytes;
        isAtFrameBoundary = true;
      } else {
        offset += 1;
        isAtFrameBoundary = false;
      }
    }
    chunkOffset += offset;
    return frames;
  }

  return { getOffset: () => chunkOffset, scanChunk };
}
