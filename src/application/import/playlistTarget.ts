import type { AppContext } from '@/application/AppContext';
import { createEntries, updateEntries } from '@/application/library/playlistEntries';
import { reportResult } from '@/application/reportResult';
import {
  insertEntryInOrder,
  isAlbum,
  reorderEntries,
  sortForPlaylist,
  type OrderKey,
} from '@/domain/import/playlistOrder';
import { i18n } from '@/i18n/i18n';

/** The playlist that one batch is imported into. */
export type PlaylistTarget = {
  /** Saves an entry in order among those of the batch, unless the playlist has the track. */
  addTrack: (trackId: string, orderKey: OrderKey) => void;
};

export function createPlaylistTarget(context: AppContext, playlistId: string): PlaylistTarget {
  const batch: (OrderKey & { entryId: string })[] = [];

  function addTrack(trackId: string, orderKey: OrderKey): void {
    const playlist = context.stores.records.getState().playlists.get(playlistId);
    const [newEntry] = createEntries(context, [trackId]);
    if (playlist === undefined || newEntry === undefined) return;
    if (playlist.entries.some((entry) => entry.trackId === trackId)) return;

    const wasAlbum = isAlbum(batch);
    batch.push({ ...orderKey, entryId: newEntry.id });
    const orderedEntryIds = sortForPlaylist(batch, i18n.language).map(({ entryId }) => entryId);
    // The first track from outside the album changes the order of the whole batch to file names.
    const earlierEntries =
      wasAlbum === isAlbum(batch)
        ? playlist.entries
        : reorderEntries(playlist.entries, orderedEntryIds);
    const entries = insertEntryInOrder(earlierEntries, newEntry, orderedEntryIds);
    reportResult(
      context,
      updateEntries(context, playlistId, () => entries),
    );
  }

  return { addTrack };
}
