import { parseFromTokenizer, type IAudioMetadata } from 'music-metadata';
import { selectArtwork, type Artwork } from '@/domain/import/artwork';
import { repairTagText } from '@/domain/import/tagText';
import type { RandomAccessReader } from '@/services/file-storage/FileStorage';
import { createTokenizer } from './createTokenizer';
import type { ContainerInfo } from './inspectContainer';

export type FileTags = {
  title: string | null;
  artist: string | null;
  album: string | null;
  discNumber: number | null;
  trackNumber: number | null;
  artwork: Artwork | null;
  isEncrypted: boolean;
};

const NO_TAGS: FileTags = {
  title: null,
  artist: null,
  album: null,
  discNumber: null,
  trackNumber: null,
  artwork: null,
  isEncrypted: false,
};

/** music-metadata's names for the MP4 sample formats of FairPlay and Common Encryption. */
const ENCRYPTED_CODEC_NAMES = ['<drms>', '<enca>'];
const ID3_ARTIST_FRAME_IDS = ['TPE1', 'TP1'];

/** Resolves to the tags before the first malformed one, because the audio can still be playable. */
async function parseMetadata(
  reader: RandomAccessReader,
  info: ContainerInfo,
): Promise<IAudioMetadata | null> {
  const tokenizer = await createTokenizer(reader, info);
  let partialMetadata: IAudioMetadata | null = null;
  try {
    return await parseFromTokenizer(tokenizer, {
      observer: ({ metadata }) => {
        partialMetadata = metadata;
      },
    });
  } catch {
    return partialMetadata;
  }
}

/** Rejoins the ID3 artist, which music-metadata splits at each slash: "AC/DC" would become "AC". */
function getArtist({ common, native }: IAudioMetadata): string | undefined {
  const names = Object.values(native)
    .flat()
    .filter(({ id }) => ID3_ARTIST_FRAME_IDS.includes(id))
    .map(({ value }) => String(value));
  return names.length > 1 ? [...new Set(names)].join('/') : common.artist;
}

export async function readTags(reader: RandomAccessReader, info: ContainerInfo): Promise<FileTags> {
  const metadata = await parseMetadata(reader, info);
  if (metadata === null) return NO_TAGS;

  const { common, format } = metadata;
  return {
    title: repairTagText(common.title),
    artist: repairTagText(getArtist(metadata)),
    album: repairTagText(common.album),
    discNumber: common.disk.no,
    trackNumber: common.track.no,
    artwork: selectArtwork(common.picture ?? []),
    isEncrypted: format.trackInfo.some(({ codecName = '' }) =>
      ENCRYPTED_CODEC_NAMES.includes(codecName),
    ),
  };
}
