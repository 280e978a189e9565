export function readLatin1(bytes: Uint8Array, offset: number, byteCount: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + byteCount));
}

export function encodeLatin1(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** Reads a big-endian unsigned integer. Bytes after the end of `bytes` count as zero. */
export function readUint(
  bytes: Uint8Array,
  offset: number,
  byteCount: number,
  bitsPerByte = 8,
): number {
  let value = 0;
  for (let index = offset; index < offset + byteCount; index += 1) {
    value = (value << bitsPerByte) | (bytes[index] ?? 0);
  }
  return value >>> 0;
}

/** Encodes a big-endian unsigned integer of at most 32 bits. */
export function encodeUint(value: number, byteCount: number, bitsPerByte = 8): Uint8Array {
  const mask = (1 << bitsPerByte) - 1;
  return new Uint8Array(byteCount).map(
    (_, index) => (value >>> ((byteCount - 1 - index) * bitsPerByte)) & mask,
  );
}

/** Encodes each value as a big-endian 32-bit unsigned integer. */
export function encodeUint32List(values: readonly number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, index) => view.setUint32(index * 4, value));
  return new Uint8Array(view.buffer);
}

export function countBytes(parts: readonly Uint8Array[]): number {
  return parts.reduce((sum, part) => sum + part.length, 0);
}

export function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(countBytes(parts));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
