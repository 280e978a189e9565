import type { AppContext } from '@/application/AppContext';
import { setTrackAvailability } from '@/application/storage/setTrackAvailability';
import { AUDIO_DIRECTORY } from '@/data/filePaths';
import { resolveEntries } from '@/domain/playlists/entries';

/**
 * Makes the upcoming tracks that failed earlier available again if their files exist, because the
 * engine also reports a temporary output error as a failed item. Never rejects.
 */
export async function retryFailedTracks(context: AppContext): Promise<void> {
  const { playback, records, storageStatus } = context.stores;
  const { queue, queueIndex } = playback.getState();
  const { unavailableTrackIds } = storageStatus.getState();
  const failedEntries = queue
    .slice(queueIndex + 1)
    .filter(({ trackId }) => unavailableTrackIds.has(trackId));
  if (failedEntries.length === 0) return;

  const audioPaths = new Set(
    await context.services.fileStorage.listFiles(AUDIO_DIRECTORY).catch(() => []),
  );
  for (const { track } of resolveEntries(failedEntries, records.getState().tracks)) {
    if (audioPaths.has(track.fileUri)) setTrackAvailability(context, track.id, true);
  }
}
