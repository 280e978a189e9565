import type { AppContext } from '@/application/AppContext';
import { updateRecord, type WriteError, type WriteResult } from '@/application/storage/saveRecords';
import { insertItem } from '@/domain/arrays';
import { moveEntry } from '@/domain/playlists/entries';
import type { PlaylistTrack } from '@/domain/playlists/playlist';
import { createFailure, createSuccess, type Result } from '@/domain/result';

export function updateEntries(
  context: AppContext,
  playlistId: string,
  update: (entries: PlaylistTrack[]) => PlaylistTrack[],
): WriteResult {
  return updateRecord(context, 'playlists', playlistId, ({ entries }) => ({
    entries: update(entries),
  }));
}

/** Returns a new entry for each existing track, at the track's own tempo. */
export function createEntries(
  { services, stores }: AppContext,
  trackIds: readonly string[],
): PlaylistTrack[] {
  const { tracks } = stores.records.getState();
  return trackIds
    .flatMap((trackId) => tracks.get(trackId) ?? [])
    .map(({ id, tempoPercent }) => ({ id: services.createId(), trackId: id, tempoPercent }));
}

export function addTracksToPlaylist(
  context: AppContext,
  playlistId: string,
  trackIds: readonly string[],
): WriteResult {
  const newEntries = createEntries(context, trackIds);
  return updateEntries(context, playlistId, (entries) => [...entries, ...newEntries]);
}

export function movePlaylistEntry(
  context: AppContext,
  playlistId: string,
  entryId: string,
  targetEntryId: string,
): WriteResult {
  return updateEntries(context, playlistId, (entries) =>
    moveEntry(entries, entryId, targetEntryId),
  );
}

/** Returns the operation that restores the entry at its former index. */
export function removePlaylistEntry(
  context: AppContext,
  playlistId: string,
  entryId: string,
): Result<{ undo: () => WriteResult }, WriteError> {
  const previousEntries =
    context.stores.records.getState().playlists.get(playlistId)?.entries ?? [];
  const entry = previousEntries.find(({ id }) => id === entryId);
  if (entry === undefined) return createFailure('recordNotFound');

  const undo = (): WriteResult => {
    if (!context.stores.records.getState().tracks.has(entry.trackId)) {
      return createFailure('recordNotFound');
    }
    return updateEntries(context, playlistId, (entries) =>
      entries.includes(entry)
        ? entries
        : insertItem(entries, previousEntries.indexOf(entry), entry),
    );
  };

  const result = updateEntries(context, playlistId, (entries) =>
    entries.filter((other) => other !== entry),
  );
  return result.ok ? createSuccess({ undo }) : result;
}
