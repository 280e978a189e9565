import { z } from 'zod';
import type { AppContext } from '@/application/AppContext';
import { attemptWrite } from '@/data/attemptWrite';
import { parseJson } from '@/data/json';
import { JOURNAL_PREFIX } from '@/data/storageKeys';
import { saveRecord, writeValue, type WriteResult } from './saveRecords';

const pathsSchema = z.array(z.string()).catch([]);

/**
 * Records that an import or a deletion is about to change `paths`. Only journalled files are ever
 * deleted, so a library that fails to load keeps its audio. A deletion uses the track's ID.
 */
export function addJournalEntry(
  context: AppContext,
  entryId: string,
  paths: string[],
): WriteResult {
  return writeValue(context, JOURNAL_PREFIX + entryId, paths);
}

export function listJournalEntryIds({ services }: AppContext): string[] {
  return services.keyValueStorage
    .getAllKeys()
    .filter((key) => key.startsWith(JOURNAL_PREFIX))
    .map((key) => key.slice(JOURNAL_PREFIX.length));
}

/** Returns false if a write fails. */
function removeEntriesOfDeletedTrack(context: AppContext, trackId: string): boolean {
  const { tracks, playlists } = context.stores.records.getState();
  if (tracks.has(trackId)) return true;

  return [...playlists.values()].every((playlist) => {
    const entries = playlist.entries.filter((entry) => entry.trackId !== trackId);
    const isUnchanged = entries.length === playlist.entries.length;
    return isUnchanged || saveRecord(context, 'playlists', { ...playlist, entries }).ok;
  });
}

/**
 * Completes or rolls back a journalled change, according to the track records: removes the playlist
 * entries of a deleted track, and the files that no track refers to. Never rejects: after a failure
 * the journal entry stays for the next start.
 */
export async function settleJournalEntry(context: AppContext, entryId: string): Promise<void> {
  const { fileStorage, keyValueStorage } = context.services;
  const key = JOURNAL_PREFIX + entryId;
  const tracks = [...context.stores.records.getState().tracks.values()];
  const unreferencedPaths = pathsSchema
    .parse(parseJson(keyValueStorage.getString(key)))
    .filter((path) => !tracks.some((track) => track.fileUri === path || track.artworkUri === path));

  const areEntriesRemoved = removeEntriesOfDeletedTrack(context, entryId);
  const deletions = await Promise.allSettled(
    unreferencedPaths.map((path) => fileStorage.deleteFile(path)),
  );
  if (areEntriesRemoved && deletions.every(({ status }) => status === 'fulfilled')) {
    attemptWrite(() => keyValueStorage.removeKey(key));
  }
}
