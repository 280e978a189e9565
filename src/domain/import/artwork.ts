import { readLatin1 } from './bytes';

export type Artwork = { bytes: Uint8Array; extension: string };

type Picture = { data: Uint8Array; type?: string };

const FRONT_COVER_TYPE = 'Cover (front)';
const IMAGE_FORMATS = [
  { extension: 'jpg', offset: 0, signature: '\xff\xd8\xff' },
  { extension: 'png', offset: 0, signature: '\x89PNG' },
  { extension: 'gif', offset: 0, signature: 'GIF8' },
  { extension: 'bmp', offset: 0, signature: 'BM' },
  { extension: 'webp', offset: 8, signature: 'WEBP' },
];

/** Returns the front cover, else the first picture. Ignores pictures that are not images. */
export function selectArtwork(pictures: readonly Picture[]): Artwork | null {
  const frontCovers = pictures.filter(({ type }) => type === FRONT_COVER_TYPE);
  for (const { data } of [...frontCovers, ...pictures]) {
    const format = IMAGE_FORMATS.find(
      ({ offset, signature }) => readLatin1(data, offset, signature.length) === signature,
    );
    if (format) return { bytes: data, extension: format.extension };
  }
  return null;
}
