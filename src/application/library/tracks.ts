import type { AppContext } from '@/application/AppContext';
import { addJournalEntry, settleJournalEntry } from '@/application/storage/fileJournal';
import { deleteRecord, updateRecord, type WriteResult } from '@/application/storage/saveRecords';
import { createFailure } from '@/domain/result';

export function toggleTrackFavourite(context: AppContext, trackId: string): WriteResult {
  return updateRecord(context, 'tracks', trackId, ({ favourite }) => ({ favourite: !favourite }));
}

/**
 * Deletes the track with its markers, files and playlist entries. Deleting the record commits the
 * change: after a failure or a kill, the journal completes the rest at the next start.
 */
export async function deleteTrack(context: AppContext, trackId: string): Promise<WriteResult> {
  const track = context.stores.records.getState().tracks.get(trackId);
  if (track === undefined) return createFailure('recordNotFound');

  const paths = [track.fileUri, track.artworkUri].filter((path) => path !== null);
  const journalResult = addJournalEntry(context, trackId, paths);
  if (!journalResult.ok) return journalResult;

  const result = deleteRecord(context, 'tracks', trackId);
  await settleJournalEntry(context, trackId);
  return result;
}
