import {
  concatenateBytes,
  countBytes,
  encodeLatin1,
  encodeUint,
  readLatin1,
  readUint,
} from './bytes';

type Id3Frame = { id: string; flags: number; body: Uint8Array };
export type Id3Tag = { version: 3 | 4; frames: Id3Frame[] };

export const ID3_HEADER_BYTES = 10;

const VERSION_OFFSET = 3;
const FLAGS_OFFSET = 5;
const SIZE_OFFSET = 6;
const SYNCSAFE_BITS = 7;
const UNSYNCHRONISATION_FLAG = 0x80;
const EXTENDED_HEADER_FLAG = 0x40;
const FRAME_ID_PATTERN = /^[A-Z0-9]{3,4}$/;

/** The size field of a frame is as long as its ID. */
const FRAME_LAYOUTS = {
  2: { idBytes: 3, flagBytes: 0, sizeBitsPerByte: 8 },
  3: { idBytes: 4, flagBytes: 2, sizeBitsPerByte: 8 },
  4: { idBytes: 4, flagBytes: 2, sizeBitsPerByte: SYNCSAFE_BITS },
};

/** ID3v2.2 frames whose body is unchanged in ID3v2.3. iTunes keeps gapless information in COM. */
const VERSION_3_FRAME_IDS: Record<string, string> = {
  COM: 'COMM',
  TAL: 'TALB',
  TP1: 'TPE1',
  TPA: 'TPOS',
  TRK: 'TRCK',
  TT2: 'TIT2',
};

/** Returns the size of the ID3v2 tag that starts with `headerBytes`, or 0 if there is none. */
export function readId3TagSize(headerBytes: Uint8Array): number {
  if (readLatin1(headerBytes, 0, 3) !== 'ID3') return 0;
  return ID3_HEADER_BYTES + readUint(headerBytes, SIZE_OFFSET, 4, SYNCSAFE_BITS);
}

/** Removes the zero byte that unsynchronisation inserts after 0xff. */
function removeUnsynchronisation(bytes: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  let partOffset = 0;
  for (let index = bytes.indexOf(0xff); index !== -1; index = bytes.indexOf(0xff, index + 1)) {
    if (bytes[index + 1] !== 0) continue;
    parts.push(bytes.subarray(partOffset, index + 1));
    partOffset = index + 2;
  }
  return concatenateBytes([...parts, bytes.subarray(partOffset)]);
}

/** Returns the part of `tagBytes` that holds the frames. */
function readFrameData(tagBytes: Uint8Array, version: number): Uint8Array {
  const flags = readUint(tagBytes, FLAGS_OFFSET, 1);
  const storedBytes = tagBytes.subarray(ID3_HEADER_BYTES);
  // In version 4 each frame has its own unsynchronisation flag, and is copied with it.
  const isUnsynchronised = version < 4 && (flags & UNSYNCHRONISATION_FLAG) !== 0;
  const bytes = isUnsynchronised ? removeUnsynchronisation(storedBytes) : storedBytes;
  if ((flags & EXTENDED_HEADER_FLAG) === 0) return bytes;

  const extendedHeaderBytes =
    version === 4 ? readUint(bytes, 0, 4, SYNCSAFE_BITS) : 4 + readUint(bytes, 0, 4);
  return bytes.subarray(extendedHeaderBytes);
}

/** Stops at the padding or at the first malformed frame. */
function readFrames(tagBytes: Uint8Array, version: 2 | 3 | 4): Id3Frame[] {
  const { idBytes, flagBytes, sizeBitsPerByte } = FRAME_LAYOUTS[version];
  const bytes = readFrameData(tagBytes, version);
  const frames: Id3Frame[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const id = readLatin1(bytes, offset, idBytes);
    const flags = readUint(bytes, offset + 2 * idBytes, flagBytes);
    const bodyOffset = offset + 2 * idBytes + flagBytes;
    offset = bodyOffset + readUint(bytes, offset + idBytes, idBytes, sizeBitsPerByte);
    if (!FRAME_ID_PATTERN.test(id) || offset > bytes.length) break;
    if (offset > bodyOffset) frames.push({ id, flags, body: bytes.subarray(bodyOffset, offset) });
  }
  return frames;
}

/** Splits a tag into undecoded frames. Converts version 2, and reads no tag as an empty one. */
export function parseId3Tag(tagBytes: Uint8Array): Id3Tag {
  const version = tagBytes[VERSION_OFFSET];
  if (version === 3 || version === 4) return { version, frames: readFrames(tagBytes, version) };
  if (version !== 2) return { version: 3, frames: [] };

  const frames = readFrames(tagBytes, version).flatMap((frame) => {
    const id = VERSION_3_FRAME_IDS[frame.id];
    return id === undefined ? [] : [{ ...frame, id }];
  });
  return { version: 3, frames };
}

function prependHeader(version: number, frameParts: Uint8Array[]): Uint8Array {
  return concatenateBytes([
    encodeLatin1('ID3'),
    Uint8Array.of(version, 0, 0),
    encodeUint(countBytes(frameParts), 4, SYNCSAFE_BITS),
    ...frameParts,
  ]);
}

export function encodeId3Tag({ version, frames }: Id3Tag): Uint8Array {
  const frameParts = frames.flatMap(({ id, flags, body }) => [
    encodeLatin1(id),
    encodeUint(body.length, 4, FRAME_LAYOUTS[version].sizeBitsPerByte),
    encodeUint(flags, 2),
    body,
  ]);
  return prependHeader(version, frameParts);
}

export function isPlainId3Tag(headerBytes: Uint8Array): boolean {
  return (
    (readUint(headerBytes, FLAGS_OFFSET, 1) & (UNSYNCHRONISATION_FLAG | EXTENDED_HEADER_FLAG)) === 0
  );
}

/** Returns the tag without its unsynchronisation and its extended header. */
export function convertToPlainId3Tag(tagBytes: Uint8Array): Uint8Array {
  const version = readUint(tagBytes, VERSION_OFFSET, 1);
  return prependHeader(version, [readFrameData(tagBytes, version)]);
}
