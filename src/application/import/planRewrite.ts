import { readAdtsHeader, type AdtsHeader } from '@/domain/import/adtsHeader';
import type { AudioContainer } from '@/domain/import/audioContainer';
import {
  createFrameScanner,
  type Frame,
  type FrameHeader,
  type HeaderReader,
} from '@/domain/import/frameScanner';
import { createM4aIndexBuilder, encodeM4aHeader } from '@/domain/import/m4aBoxes';
import { isInfoFrame, readMp3Header } from '@/domain/import/mp3Header';
import { createSeekTableBuilder, insertSeekTable } from '@/domain/import/mp3SeekTable';
import { convertExtensibleFloatHeader } from '@/domain/import/wavHeader';
import type { RandomAccessReader } from '@/services/file-storage/FileStorage';
import { CHUNK_BYTES } from './fileAccess';
import { readId3Tags, type ContainerInfo } from './inspectContainer';

/** `endOffset` is exclusive. */
type ByteRange = { startOffset: number; endOffset: number };

/** Describes a new file: `header`, then the `ranges` of the original file, then `trailer`. */
export type RewritePlan = {
  container: AudioContainer;
  header?: Uint8Array;
  ranges: ByteRange[];
  trailer?: Uint8Array;
};

/** ExoPlayer fails after 128 KB without a frame, for example in an APE tag with a picture. */
const MAX_TRAILING_TAG_BYTES = 64 * 1024;

async function scanFrames<Header extends FrameHeader>(
  reader: RandomAccessReader,
  startOffset: number,
  readHeader: HeaderReader<Header>,
  consumeFrames: (frames: Frame<Header>[]) => Promise<void> | void,
): Promise<void> {
  const scanner = createFrameScanner(startOffset, readHeader);
  while (scanner.getOffset() < reader.sizeBytes) {
    const bytes = await reader.readBytes(scanner.getOffset(), CHUNK_BYTES);
    await consumeFrames(scanner.scanChunk(bytes, bytes.length < CHUNK_BYTES));
  }
}

function appendRange(ranges: ByteRange[], startOffset: number, endOffset: number): void {
  const lastRange = ranges.at(-1);
  if (lastRange?.endOffset === startOffset) lastRange.endOffset = endOffset;
  else ranges.push({ startOffset, endOffset });
}

/** Without a seek table, ExoPlayer estimates MP3 positions, with errors of up to several seconds. */
async function planSeekTable(
  reader: RandomAccessReader,
  startOffset: number,
): Promise<RewritePlan> {
  const seekTable = createSeekTableBuilder();
  const ranges: ByteRange[] = [];
  await scanFrames(reader, startOffset, readMp3Header, async (frames) => {
    const firstFrame = ranges.length === 0 ? frames[0] : undefined;
    const hasInfoFrame =
      firstFrame !== undefined &&
      isInfoFrame(await reader.readBytes(firstFrame.offset, firstFrame.header.sizeBytes));
    seekTable.addFrames(frames.slice(hasInfoFrame ? 1 : 0).map(({ header }) => header));
    for (const { offset, header } of frames) appendRange(ranges, offset, offset + header.sizeBytes);
  });

  const audioEndOffset = ranges.at(-1)?.endOffset ?? startOffset;
  if (reader.sizeBytes - audioEndOffset <= MAX_TRAILING_TAG_BYTES) {
    appendRange(ranges, audioEndOffset, reader.sizeBytes);
  }
  const tag = await readId3Tags(reader, startOffset);
  return { container: 'mp3', header: insertSeekTable(tag, seekTable.encodeTable()), ranges };
}

/** ADTS has no index, so ExoPlayer estimates its positions and its duration. M4A has one. */
async function planM4aContainer(
  reader: RandomAccessReader,
  startOffset: number,
): Promise<RewritePlan | null> {
  const index = createM4aIndexBuilder(startOffset);
  let format: AdtsHeader | undefined;
  await scanFrames(reader, startOffset, readAdtsHeader, (frames) => {
    format ??= frames[0]?.header;
    index.addFrames(frames);
  });
  // Configuration 0 keeps the channel layout inside the frames, where only ADTS allows it.
  if (format === undefined || format.channelConfiguration === 0) return null;

  return {
    container: 'm4a',
    header: encodeM4aHeader(reader.sizeBytes - startOffset),
    ranges: [{ startOffset, endOffset: reader.sizeBytes }],
    trailer: index.encodeIndex(format),
  };
}

/** ExoPlayer 2.19 reads every extensible WAV file as integer PCM, so float samples play as noise. */
async function planFloatHeader(
  reader: RandomAccessReader,
  startOffset: number,
): Promise<RewritePlan | null> {
  const header = convertExtensibleFloatHeader(await reader.readBytes(startOffset, CHUNK_BYTES));
  if (header === null) return null;
  return {
    container: 'wav',
    header,
    ranges: [{ startOffset: startOffset + header.length, endOffset: reader.sizeBytes }],
  };
}

/** A tag editor that trusts a wrong extension puts an ID3 tag where players expect the header. */
function planId3Removal(
  reader: RandomAccessReader,
  { container, contentOffset }: ContainerInfo,
): RewritePlan | null {
  if (contentOffset === 0) return null;
  return { container, ranges: [{ startOffset: contentOffset, endOffset: reader.sizeBytes }] };
}

/** Resolves to null if the file is stored as it is. No plan changes the encoded audio. */
export async function planRewrite(
  reader: RandomAccessReader,
  info: ContainerInfo,
): Promise<RewritePlan | null> {
  switch (info.container) {
    case 'mp3':
      return planSeekTable(reader, info.contentOffset);
    case 'aac':
      return planM4aContainer(reader, info.contentOffset);
    case 'wav':
      return (await planFloatHeader(reader, info.contentOffset)) ?? planId3Removal(reader, info);
    case 'm4a':
      return planId3Removal(reader, info);
  }
}
