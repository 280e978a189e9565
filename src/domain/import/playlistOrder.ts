import type { PlaylistTrack } from '@/domain/playlists/playlist';

export type OrderKey = {
  /** Without the extension. */
  fileName: string;
  album: string | null;
  discNumber: number | null;
  trackNumber: number | null;
};

function compareTrackNumbers(first: OrderKey, second: OrderKey): number {
  return (
    (first.discNumber ?? 1) - (second.discNumber ?? 1) ||
    (first.trackNumber ?? 0) - (second.trackNumber ?? 0)
  );
}

/** Sorts the numbered tracks of one album by disc and track, and any other set by file name. */
export function sortForPlaylist<Item extends OrderKey>(items: readonly Item[]): Item[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  const isAlbum = items.every(
    ({ album, trackNumber }) => trackNumber !== null && album === items[0]?.album,
  );
  return [...items].sort(
    (first, second) =>
      (isAlbum ? compareTrackNumbers(first, second) : 0) ||
      collator.compare(first.fileName, second.fileName),
  );
}

/**
 * Inserts each new entry before the first entry whose track follows it in `orderedTrackIds`, or at
 * the end if there is none.
 */
export function insertEntriesInOrder(
  entries: readonly PlaylistTrack[],
  newEntries: readonly PlaylistTrack[],
  orderedTrackIds: readonly string[],
): PlaylistTrack[] {
  const rankByTrackId = new Map(orderedTrackIds.map((trackId, rank) => [trackId, rank]));
  const getRank = ({ trackId }: PlaylistTrack): number => rankByTrackId.get(trackId) ?? -1;

  const mergedEntries = [...entries];
  for (const newEntry of newEntries) {
    const index = mergedEntries.findIndex((entry) => getRank(entry) > getRank(newEntry));
    mergedEntries.splice(index === -1 ? mergedEntries.length : index, 0, newEntry);
  }
  return mergedEntries;
}
