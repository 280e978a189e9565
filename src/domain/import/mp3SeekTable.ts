import { concatenateBytes, encodeUint, encodeUint32List } from './bytes';
import { encodeId3Tag, parseId3Tag } from './id3Tag';
import type { Mp3Header } from './mp3Header';

export type SeekTableBuilder = {
  /** Takes the headers of the next audio frames, which are contiguous in the output file. */
  addFrames: (headers: readonly Mp3Header[]) => void;
  /** Returns the body of an ID3v2 MLLT frame (MPEG location lookup table). */
  encodeTable: () => Uint8Array;
};

/** The player interpolates between references, so a seek error is always below this interval. */
const MAX_REFERENCE_INTERVAL_MS = 80;
const BYTES_FIELD_BITS = 24;
const MILLISECONDS_FIELD_BITS = 8;
/**
 * When a tag has a table, ExoPlayer takes the duration from TLEN, which is often wrong, and throws
 * if TLEN is not an integer. Without TLEN it uses the last reference.
 */
const REPLACED_FRAME_IDS = ['MLLT', 'TLEN'];

export function createSeekTableBuilder(): SeekTableBuilder {
  const encodedReferences: Uint8Array[] = [];
  let framesPerReference = 0;
  let timeMs = 0;
  let interval = { startMs: 0, frameCount: 0, sizeBytes: 0 };

  /** Rounds the absolute time, so that rounding errors do not accumulate. */
  function closeInterval(): number {
    const endMs = Math.round(timeMs);
    const reference = (interval.sizeBytes << MILLISECONDS_FIELD_BITS) | (endMs - interval.startMs);
    interval = { startMs: endMs, frameCount: 0, sizeBytes: 0 };
    return reference;
  }

  function addFrames(headers: readonly Mp3Header[]): void {
    const references: number[] = [];
    for (const { durationMs, sizeBytes } of headers) {
      framesPerReference ||= Math.floor(MAX_REFERENCE_INTERVAL_MS / durationMs);
      timeMs += durationMs;
      interval.frameCount += 1;
      interval.sizeBytes += sizeBytes;
      if (interval.frameCount === framesPerReference) references.push(closeInterval());
    }
    encodedReferences.push(encodeUint32List(references));
  }

  function encodeTable(): Uint8Array {
    if (interval.frameCount > 0) encodedReferences.push(encodeUint32List([closeInterval()]));
    return concatenateBytes([
      encodeUint(framesPerReference, 2),
      // The nominal bytes and milliseconds per interval are 0, so each deviation is the full value.
      encodeUint(0, 3),
      encodeUint(0, 3),
      Uint8Array.of(BYTES_FIELD_BITS, MILLISECONDS_FIELD_BITS),
      ...encodedReferences,
    ]);
  }

  return { addFrames, encodeTable };
}

/** Returns the ID3v2 tag `tagBytes`, which can be empty, with `seekTable` as its first frame. */
export function insertSeekTable(tagBytes: Uint8Array, seekTable: Uint8Array): Uint8Array {
  const { version, frames } = parseId3Tag(tagBytes);
  const keptFrames = frames.filter(({ id }) => !REPLACED_FRAME_IDS.includes(id));
  const tableFrame = { id: 'MLLT', flags: 0, body: seekTable };
  return encodeId3Tag({ version, frames: [tableFrame, ...keptFrames] });
}
