import type { AppContext } from '@/application/AppContext';
import { updateRecord } from '@/application/storage/saveRecords';

/** Sets `lastPlayedAt` when an entry becomes audible. A failed write does not disturb playback. */
export function startPlayHistory(context: AppContext): void {
  let recordedEntryId: string | undefined;

  context.stores.playback.subscribe(({ state, playlistId, queue, queueIndex, position }) => {
    const entry = queue[queueIndex];
    if (state === 'idle' || state === 'ended') recordedEntryId = undefined;
    if (entry === undefined || entry.id === recordedEntryId || position.playbackRate === 0) return;

    recordedEntryId = entry.id;
    const changes = { lastPlayedAt: context.services.clock.getEpochMs() };
    updateRecord(context, 'tracks', entry.trackId, () => changes);
    if (playlistId !== null) updateRecord(context, 'playlists', playlistId, () => changes);
  });
}
