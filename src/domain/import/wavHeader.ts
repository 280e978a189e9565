import { readLatin1 } from './bytes';

type WavFormat = {
  /** The offset of `formatTag` in the file. */
  offset: number;
  formatTag: number;
  /** The real format. Valid only if `formatTag` is `EXTENSIBLE_FORMAT`. */
  subformatTag: number;
};

const FIRST_CHUNK_OFFSET = 12;
const CHUNK_HEADER_BYTES = 8;
const SUBFORMAT_OFFSET = 24;
const FLOAT_FORMAT = 0x0003;
const MP3_FORMAT = 0x0055;
const EXTENSIBLE_FORMAT = 0xfffe;

function readFormat(bytes: Uint8Array): WavFormat | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let chunkOffset = FIRST_CHUNK_OFFSET;
  while (chunkOffset + CHUNK_HEADER_BYTES + SUBFORMAT_OFFSET + 2 <= bytes.length) {
    const offset = chunkOffset + CHUNK_HEADER_BYTES;
    if (readLatin1(bytes, chunkOffset, 4) === 'fmt ') {
      const formatTag = view.getUint16(offset, true);
      return { offset, formatTag, subformatTag: view.getUint16(offset + SUBFORMAT_OFFSET, true) };
    }
    const sizeBytes = view.getUint32(chunkOffset + 4, true);
    chunkOffset = offset + sizeBytes + (sizeBytes % 2);
  }
  return null;
}

/** Whether the WAV file that starts with `headerBytes` holds MP3 frames instead of PCM. */
export function isMp3InWav(headerBytes: Uint8Array): boolean {
  return readFormat(headerBytes)?.formatTag === MP3_FORMAT;
}

/**
 * Returns a copy of `headerBytes`, the start of a WAV file, with the extensible float format
 * declared as plain float. Returns null for every other format.
 */
export function convertExtensibleFloatHeader(headerBytes: Uint8Array): Uint8Array | null {
  const format = readFormat(headerBytes);
  if (format?.formatTag !== EXTENSIBLE_FORMAT || format.subformatTag !== FLOAT_FORMAT) return null;

  const bytes = new Uint8Array(headerBytes);
  new DataView(bytes.buffer).setUint16(format.offset, FLOAT_FORMAT, true);
  return bytes;
}
