import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  ReadAheadTokenizer,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
  type ITokenizer,
} from 'strtok3';
import type { AudioContainer } from '@/domain/import/audioContainer';
import type { RandomAccessReader } from '@/services/file-storage/FileStorage';
import { MAX_METADATA_BYTES } from './fileAccess';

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

/** Returns the input for music-metadata, which loads only the byte ranges that it parses. */
export function createTokenizer(reader: RandomAccessReader, container: AudioContainer): ITokenizer {
  return new ReadAheadTokenizer(new ReaderTokenizer(reader, container), {
    maxBufferSize: MAX_METADATA_BYTES,
  });
}
