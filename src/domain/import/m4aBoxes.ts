import type { AdtsHeader } from './adtsHeader';
import { encodeAudioSpecificConfig } from './audioSpecificConfig';
import { concatenateBytes, countBytes, encodeLatin1, encodeUint, encodeUint32List } from './bytes';
import type { Frame } from './frameScanner';

export type M4aIndexBuilder = {
  addFrames: (frames: readonly Frame<AdtsHeader>[]) => void;
  /** Returns the `moov` box, which follows the media data. */
  encodeIndex: (format: AdtsHeader) => Uint8Array;
};

/** The consecutive parts of one or more boxes. Nesting them copies no bytes. */
type Parts = Uint8Array[];

export const BOX_HEADER_BYTES = 8;

const SAMPLES_PER_FRAME = 1024;
const FIXED_POINT_ONE = 0x1_0000;
const FULL_VOLUME = 0x100_0000;
const IDENTITY_MATRIX = [FIXED_POINT_ONE, 0, 0, 0, FIXED_POINT_ONE, 0, 0, 0, 0x4000_0000];
const TRACK_ID = 1;
const TRACK_ENABLED_FLAGS = 3;
const SELF_CONTAINED_FLAG = 1;
const UNDETERMINED_LANGUAGE = 0x55c4_0000;

function encodeBox(type: string, ...content: Parts[]): Parts {
  const parts = content.flat();
  return [encodeUint(BOX_HEADER_BYTES + countBytes(parts), 4), encodeLatin1(type), ...parts];
}

/** Encodes 32-bit fields. In most boxes the first field is the version and flags. */
function encodeFields(...values: number[]): Parts {
  return [encodeUint32List(values)];
}

/** Encodes an MPEG-4 descriptor of fewer than 128 bytes. */
function encodeDescriptor(tag: number, content: number[]): number[] {
  return [tag, content.length, ...content];
}

function encodeSampleDescription(format: AdtsHeader): Parts {
  const { channelConfiguration, sampleRate } = format;
  const decoderConfig = encodeDescriptor(4, [
    ...[0x40, 0x15], // MPEG-4 audio in an audio stream
    ...new Uint8Array(11), // Unknown buffer size, maximum bitrate and average bitrate
    ...encodeDescriptor(5, encodeAudioSpecificConfig(format)),
  ]);
  const syncLayerConfig = encodeDescriptor(6, [2]);
  const streamDescriptor = encodeDescriptor(3, [0, 0, 0, ...decoderConfig, ...syncLayerConfig]);
  const sampleEntry = encodeBox(
    'mp4a',
    encodeFields(0, 1, 0, 0), // Data reference 1
    [encodeUint(channelConfiguration, 2), encodeUint(16, 2)],
    // A rate that overflows the 16.16 field is written as 0. Decoders read `decoderConfig`.
    encodeFields(0, sampleRate < FIXED_POINT_ONE ? sampleRate * FIXED_POINT_ONE : 0),
    encodeBox('esds', encodeFields(0), [Uint8Array.from(streamDescriptor)]),
  );
  return encodeBox('stsd', encodeFields(0, 1), sampleEntry);
}

function encodeMovie(sampleRate: number, sampleCount: number, sampleTable: Parts): Parts {
  const timing = encodeFields(0, 0, 0, sampleRate, sampleCount);
  const matrix = encodeFields(...IDENTITY_MATRIX);
  const movieHeader = encodeBox(
    'mvhd',
    timing,
    encodeFields(FIXED_POINT_ONE, FULL_VOLUME, 0, 0),
    matrix,
    encodeFields(0, 0, 0, 0, 0, 0, TRACK_ID + 1),
  );
  const trackHeader = encodeBox(
    'tkhd',
    encodeFields(TRACK_ENABLED_FLAGS, 0, 0, TRACK_ID, 0, sampleCount, 0, 0, 0, FULL_VOLUME),
    matrix,
    encodeFields(0, 0),
  );
  const dataReference = encodeBox('url ', encodeFields(SELF_CONTAINED_FLAG));
  const media = encodeBox(
    'mdia',
    encodeBox('mdhd', timing, encodeFields(UNDETERMINED_LANGUAGE)),
    encodeBox('hdlr', encodeFields(0, 0), [encodeLatin1('soun'), new Uint8Array(13)]),
    encodeBox(
      'minf',
      encodeBox('smhd', encodeFields(0, 0)),
      encodeBox('dinf', encodeBox('dref', encodeFields(0, 1), dataReference)),
      sampleTable,
    ),
  );
  return encodeBox('moov', movieHeader, encodeBox('trak', trackHeader, media));
}

/** Returns the start of an M4A file whose media data is the next `mediaSizeBytes` bytes. */
export function encodeM4aHeader(mediaSizeBytes: number): Uint8Array {
  return concatenateBytes([
    ...encodeBox('ftyp', [encodeLatin1('M4A '), encodeUint(0, 4), encodeLatin1('M4A mp42isom')]),
    encodeUint(BOX_HEADER_BYTES + mediaSizeBytes, 4),
    encodeLatin1('mdat'),
  ]);
}

/**
 * Indexes an ADTS stream that is copied unchanged, from `streamOffset`, after `encodeM4aHeader`.
 * Each frame is a chunk of its own, so that the chunk offsets skip the ADTS headers.
 */
export function createM4aIndexBuilder(streamOffset: number): M4aIndexBuilder {
  const offsetShift = encodeM4aHeader(0).length - streamOffset;
  const sampleSizes: Parts = [];
  const chunkOffsets: Parts = [];
  let frameCount = 0;

  function addFrames(frames: readonly Frame<AdtsHeader>[]): void {
    const sizes = frames.map(({ header }) => header.sizeBytes - header.headerSizeBytes);
    const offsets = frames.map(
      ({ offset, header }) => offset + header.headerSizeBytes + offsetShift,
    );
    sampleSizes.push(encodeUint32List(sizes));
    chunkOffsets.push(encodeUint32List(offsets));
    frameCount += frames.length;
  }

  function encodeIndex(format: AdtsHeader): Uint8Array {
    const sampleTable = encodeBox(
      'stbl',
      encodeSampleDescription(format),
      encodeBox('stts', encodeFields(0, 1, frameCount, SAMPLES_PER_FRAME)),
      encodeBox('stsc', encodeFields(0, 1, 1, 1, 1)),
      encodeBox('stsz', encodeFields(0, 0, frameCount), sampleSizes),
      encodeBox('stco', encodeFields(0, frameCount), chunkOffsets),
    );
    const sampleCount = frameCount * SAMPLES_PER_FRAME;
    return concatenateBytes(encodeMovie(format.sampleRate, sampleCount, sampleTable));
  }

  return { addFrames, encodeIndex };
}
