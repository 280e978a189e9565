import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  fromBuffer,
  ReadAheadTokenizer,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
  type ITokenizer,
} from 'strtok3';
import type { AudioContainer } from '@/domain/import/audioContainer';
import { convertToPlainId3Tag, ID3_HEADER_BYTES, isPlainId3Tag } from '@/domain/import/id3Tag';
import type { RandomAccessReader } from '@/services/file-storage/FileStorage';
import { MAX_METADATA_BYTES } from './fileAccess';
import { readId3Tags, type ContainerInfo } from './inspectContainer';

class ReaderTokenizer extends AbstractRandomAccessTokenizer {
  readonly fileInfo: IRandomAccessFileInfo;
  private readonly reader: RandomAccessReader;

  constructor(reader: RandomAccessReader, container: AudioContainer) {
    super();
    this.reader = reader;
    // music-metadata selects its parser by the extension of `path`.
    this.fileInfo = { size: reader.sizeBytes, path: `audio.${container}` };
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: INormalizedReadChunkOptions,
  ): Promise<number> {
    const bytes = await this.reader.readBytes(position, length);
    if (bytes.length < length && !mayBeLess) throw new EndOfStreamError();
    target.set(bytes);
    return bytes.length;
  }
}

/** music-metadata misreads an ID3 tag that is not plain, and one before M4A or WAV content. */
async function hasIrregularId3Tag(
  reader: RandomAccessReader,
  { container, contentOffset }: ContainerInfo,
): Promise<boolean> {
  if (contentOffset === 0) return false;
  if (container === 'm4a' || container === 'wav') return true;
  return !isPlainId3Tag(await reader.readBytes(0, ID3_HEADER_BYTES));
}

/** Resolves to the input for music-metadata, which loads only the byte ranges that it parses. */
export async function createTokenizer(
  reader: RandomAccessReader,
  info: ContainerInfo,
): Promise<ITokenizer> {
  if (await hasIrregularId3Tag(reader, info)) {
    const tag = convertToPlainId3Tag(await readId3Tags(reader, info.contentOffset));
    return fromBuffer(tag, { fileInfo: { path: 'tag.mp3' } });
  }
  return new ReadAheadTokenizer(new ReaderTokenizer(reader, info.container), {
    maxBufferSize: MAX_METADATA_BYTES,
  });
}
