import type { AppContext } from '@/application/AppContext';
import { canCreatePlaylist } from '@/application/purchases/access';
import {
  saveRecord,
  updateRecord,
  type WriteError,
  type WriteResult,
} from '@/application/storage/saveRecords';
import { MAX_PLAYLIST_NAME_LENGTH, type Playlist } from '@/domain/playlists/playlist';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { createUniqueName, validateName, type NameError } from '@/domain/text/validateName';
import { createEntries } from './playlistEntries';

type CreatePlaylistResult = Result<Playlist, 'playlistLimitReached' | NameError | WriteError>;

function listPlaylistNames({ stores }: AppContext, excludedPlaylistId?: string): string[] {
  return [...stores.records.getState().playlists.values()]
    .filter(({ id }) => id !== excludedPlaylistId)
    .map(({ name }) => name);
}

/** Every new playlist passes through here, so the free tier's limit holds on every path. */
function insertPlaylist(
  context: AppContext,
  fields: Pick<Playlist, 'name' | 'tagIds' | 'entries'>,
): CreatePlaylistResult {
  if (!canCreatePlaylist(context)) return createFailure('playlistLimitReached');

  const name = validateName(fields.name, MAX_PLAYLIST_NAME_LENGTH, listPlaylistNames(context));
  if (!name.ok) return name;

  const playlist: Playlist = {
    ...fields,
    id: context.services.createId(),
    name: name.value,
    favourite: false,
    createdAt: context.services.clock.getEpochMs(),
    lastPlayedAt: null,
  };
  const result = saveRecord(context, 'playlists', playlist);
  return result.ok ? createSuccess(playlist) : result;
}

export function createPlaylist(
  context: AppContext,
  name: string,
  trackIds: readonly string[] = [],
): CreatePlaylistResult {
  return insertPlaylist(context, { name, tagIds: [], entries: createEntries(context, trackIds) });
}

export function duplicatePlaylist(context: AppContext, playlistId: string): CreatePlaylistResult {
  const original = context.stores.records.getState().playlists.get(playlistId);
  if (original === undefined) return createFailure('recordNotFound');

  return insertPlaylist(context, {
    name: createUniqueName(original.name, MAX_PLAYLIST_NAME_LENGTH, listPlaylistNames(context)),
    tagIds: original.tagIds,
    entries: original.entries.map((entry) => ({ ...entry, id: context.services.createId() })),
  });
}

export function renamePlaylist(
  context: AppContext,
  playlistId: string,
  name: string,
): Result<undefined, NameError | WriteError> {
  const otherNames = listPlaylistNames(context, playlistId);
  const validName = validateName(name, MAX_PLAYLIST_NAME_LENGTH, otherNames);
  if (!validName.ok) return validName;
  return updateRecord(context, 'playlists', playlistId, () => ({ name: validName.value }));
}

export function togglePlaylistFavourite(context: AppContext, playlistId: string): WriteResult {
  return updateRecord(context, 'playlists', playlistId, ({ favourite }) => ({
    favourite: !favourite,
  }));
}
