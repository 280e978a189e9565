import { insertItem } from '@/domain/arrays';
import type { PlaylistTrack } from '@/domain/playlists/playlist';
import { sortItems } from '@/domain/sortItems';

const TRACK_NUMBERS_PER_DISC = 100_000;

export type OrderKey = {
  /** Without the extension. */
  fileName: string;
  album: string | null;
  discNumber: number | null;
  trackNumber: number | null;
};

export function isAlbum(items: readonly OrderKey[]): boolean {
  return items.every(({ album, trackNumber }) => trackNumber !== null && album === items[0]?.album);
}

function getAlbumPosition({ discNumber, trackNumber }: OrderKey): number {
  return (discNumber ?? 1) * TRACK_NUMBERS_PER_DISC + (trackNumber ?? 0);
}

/** Sorts the numbered tracks of one album by disc and track, and any other set by file name. */
export function sortForPlaylist<Item extends OrderKey>(
  items: readonly Item[],
  locale: string,
): Item[] {
  const getValue = isAlbum(items) ? getAlbumPosition : undefined;
  return sortItems(items, { getValue, getName: ({ fileName }) => fileName, locale });
}

/** Inserts `newEntry` before the first entry that follows it in `orderedEntryIds`, or at the end. */
export function insertEntryInOrder(
  entries: readonly PlaylistTrack[],
  newEntry: PlaylistTrack,
  orderedEntryIds: readonly string[],
): PlaylistTrack[] {
  const laterEntryIds = new Set(orderedEntryIds.slice(orderedEntryIds.indexOf(newEntry.id)));
  const index = entries.findIndex(({ id }) => laterEntryIds.has(id));
  return insertItem(entries, index === -1 ? entries.length : index, newEntry);
}

/** Puts the entries `orderedEntryIds` into that order, and leaves the others at their indexes. */
export function reorderEntries(
  entries: readonly PlaylistTrack[],
  orderedEntryIds: readonly string[],
): PlaylistTrack[] {
  const remainingEntries = orderedEntryIds.flatMap((entryId) =>
    entries.filter(({ id }) => id === entryId),
  );
  return entries.map((entry) =>
    orderedEntryIds.includes(entry.id) ? remainingEntries.shift()! : entry,
  );
}
