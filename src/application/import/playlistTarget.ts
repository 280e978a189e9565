import type { AppContext } from '@/application/AppContext';
import { createEntries, updateEntries } from '@/application/library/playlistEntries';
import { showToast } from '@/application/showToast';
import {
  insertEntriesInOrder,
  sortForPlaylist,
  type OrderKey,
} from '@/domain/import/playlistOrder';
import { i18n } from '@/i18n/i18n';

/** Collects the tracks of one batch, because their order is known only when all tags are read. */
export type PlaylistTarget = {
  /** Ignores a track that is already in the playlist or in the batch. */
  addTrack: (trackId: string, orderKey: OrderKey) => void;
  /** Saves an entry for each track added since the last call, in order among the earlier ones. */
  saveEntries: () => void;
};

export function createPlaylistTarget(context: AppContext, playlistId: string): PlaylistTarget {
  const batchTracks: (OrderKey & { trackId: string })[] = [];
  const unsavedTrackIds: string[] = [];

  function addTrack(trackId: string, orderKey: OrderKey): void {
    const entries = context.stores.records.getState().playlists.get(playlistId)?.entries ?? [];
    if ([...entries, ...batchTracks].some((other) => other.trackId === trackId)) return;
    batchTracks.push({ ...orderKey, trackId });
    unsavedTrackIds.push(trackId);
  }

  function saveEntries(): void {
    if (unsavedTrackIds.length === 0) return;
    const newEntries = createEntries(context, unsavedTrackIds.splice(0));
    const orderedTrackIds = sortForPlaylist(batchTracks).map(({ trackId }) => trackId);
    const result = updateEntries(context, playlistId, (entries) =>
      insertEntriesInOrder(entries, newEntries, orderedTrackIds),
    );
    if (!result.ok) showToast(context, { message: i18n.t(`errors.${result.error}`) });
  }

  return { addTrack, saveEntries };
}
