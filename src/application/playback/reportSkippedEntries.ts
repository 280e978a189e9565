import type { AppContext } from '@/application/AppContext';
import { showToast } from '@/application/showToast';
import { i18n } from '@/i18n/i18n';

/** Reports the unavailable tracks from the current entry up to `nextEntryId` or the queue's end. */
export function reportSkippedEntries(context: AppContext, nextEntryId: string | undefined): void {
  const { playback, records, storageStatus } = context.stores;
  const { queue, queueIndex } = playback.getState();
  const nextIndex = queue.findIndex(({ id }) => id === nextEntryId);
  const [firstTrack, ...otherTracks] = queue
    .slice(queueIndex, nextIndex === -1 ? undefined : nextIndex)
    .filter(({ trackId }) => storageStatus.getState().unavailableTrackIds.has(trackId))
    .flatMap(({ trackId }) => records.getState().tracks.get(trackId) ?? []);
  if (firstTrack === undefined) return;

  const message =
    otherTracks.length === 0
      ? i18n.t('playback.skippedTrack', { title: firstTrack.title })
      : i18n.t('playback.skippedTracks', { count: otherTracks.length + 1 });
  showToast(context, { message });
}
