import type { AppContext } from '@/application/AppContext';
import { AUDIO_DIRECTORY, TEMPORARY_DIRECTORY } from '@/data/filePaths';
import { listJournalEntryIds, settleJournalEntry } from './fileJournal';

async function deleteTemporaryFiles({ services: { fileStorage } }: AppContext): Promise<void> {
  const paths = await fileStorage.listFiles(TEMPORARY_DIRECTORY);
  await Promise.all(paths.map((path) => fileStorage.deleteFile(path)));
}

async function markMissingFiles({ services, stores }: AppContext): Promise<void> {
  const audioPaths = new Set(await services.fileStorage.listFiles(AUDIO_DIRECTORY));
  const missingTrackIds = [...stores.records.getState().tracks.values()]
    .filter((track) => !audioPaths.has(track.fileUri))
    .map((track) => track.id);
  stores.storageStatus.setState({ unavailableTrackIds: new Set(missingTrackIds) });
}

/** Cleans up after a killed process and marks the tracks whose audio is missing. Never rejects. */
export async function recoverFiles(context: AppContext): Promise<void> {
  if (context.stores.storageStatus.getState().hasNewerFormat) return;

  await Promise.allSettled([
    ...listJournalEntryIds(context).map((entryId) => settleJournalEntry(context, entryId)),
    deleteTemporaryFiles(context),
    markMissingFiles(context),
  ]);
}
