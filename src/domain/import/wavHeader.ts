import { readLatin1 } from './bytes';

const FIRST_CHUNK_OFFSET = 12;
const CHUNK_HEADER_BYTES = 8;
const FLOAT_FORMAT = 0x0003;
const EXTENSIBLE_FORMAT = 0xfffe;
/** The offset, in an extensible format chunk, of the GUID that starts with the real format. */
const SUBFORMAT_OFFSET = 24;

/**
 * Returns a copy of `headerBytes`, the start of a WAV file, with the extensible float format
 * declared as plain float. Returns null for every other format.
 */
export function convertExtensibleFloatHeader(headerBytes: Uint8Array): Uint8Array | null {
  const bytes = new Uint8Array(headerBytes);
  const view = new DataView(bytes.buffer);
  const maxChunkOffset = bytes.length - CHUNK_HEADER_BYTES - SUBFORMAT_OFFSET - 2;

  let chunkOffset = FIRST_CHUNK_OFFSET;
  while (chunkOffset <= maxChunkOffset && readLatin1(bytes, chunkOffset, 4) !== 'fmt ') {
    const sizeBytes = view.getUint32(chunkOffset + 4, true);
    chunkOffset += CHUNK_HEADER_BYTES + sizeBytes + (sizeBytes % 2);
  }
  if (chunkOffset > maxChunkOffset) return null;

  const formatOffset = chunkOffset + CHUNK_HEADER_BYTES;
  if (view.getUint16(formatOffset, true) !== EXTENSIBLE_FORMAT) return null;
  if (view.getUint16(formatOffset + SUBFORMAT_OFFSET, true) !== FLOAT_FORMAT) return null;
  view.setUint16(formatOffset, FLOAT_FORMAT, true);
  return bytes;
}
