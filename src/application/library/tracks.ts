import type { AppContext } from '@/application/AppContext';
import { addJournalEntry, settleJournalEntry } from '@/application/storage/fileJournal';
import { deleteRecord, updateRecord, type WriteResult } from '@/application/storage/saveRecords';
import { setTrackAvailability } from '@/application/storage/setTrackAvailability';
import { createFailure } from '@/domain/result';
import type { Track } from '@/domain/tracks/track';

export function toggleTrackFavourite(context: AppContext, trackId: string): WriteResult {
  return updateRecord(context, 'tracks', trackId, ({ favourite }) => ({ favourite: !favourite }));
}

function commitDeletion(context: AppContext, { id, fileUri, artworkUri }: Track): WriteResult {
  const paths = [fileUri, artworkUri].filter((path) => path !== null);
  const journalResult = addJournalEntry(context, id, paths);
  return journalResult.ok ? deleteRecord(context, 'tracks', id) : journalResult;
}

/**
 * Deletes the track with its markers, files and playlist entries. Deleting the record commits the
 * change: after a failure or a kill, the journal completes the rest at the next start.
 */
export async function deleteTrack(context: AppContext, trackId: string): Promise<WriteResult> {
  const track = context.stores.records.getState().tracks.get(trackId);
  if (track === undefined) return createFailure('recordNotFound');

  let result = commitDeletion(context, track);
  if (!result.ok) {
    // On a full disk, the audio file holds the space that the writes need.
    await Promise.allSettled([context.services.fileStorage.deleteFile(track.fileUri)]);
    result = commitDeletion(context, track);
    if (!result.ok) setTrackAvailability(context, trackId, false);
  }
  await settleJournalEntry(context, trackId);
  return result;
}
