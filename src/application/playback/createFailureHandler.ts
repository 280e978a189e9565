import type { AppContext } from '@/application/AppContext';
import { setTrackAvailability } from '@/application/storage/setTrackAvailability';
import type { QueuePlayer } from './createQueuePlayer';
import { getAdjacentEntry } from './selectors';

/**
 * Returns the handler of `itemFailed`, which marks the track and skips it. If an audible track and
 * every later one fail in succession, the audio output has failed and not the files, so the
 * session pauses where it was last audible.
 */
export function createFailureHandler(
  context: AppContext,
  player: QueuePlayer,
): (itemKey: string) => void {
  const { playback } = context.stores;
  let lastAudible: { entryId: string; positionMs: number } | undefined;
  let failedEntryIds: string[] = [];

  playback.subscribe(({ state, queue, queueIndex, position: { playbackRate, positionMs } }) => {
    if (state === 'idle' || state === 'ended') lastAudible = undefined;
    if (playbackRate === 0) return;
    lastAudible = { entryId: queue[queueIndex]!.id, positionMs };
    failedEntryIds = [];
  });

  return (itemKey) => {
    const entryId = player.driver.findEntryId(itemKey);
    const { queue, queueIndex } = playback.getState();
    const entry = queue.find(({ id }) => id === entryId);
    if (entry === undefined) return;

    setTrackAvailability(context, entry.trackId, false);
    if (entry !== queue[queueIndex]) return;

    failedEntryIds.push(entry.id);
    const firstFailedIndex = queue.findIndex(({ id }) => id === failedEntryIds[0]);
    const isQueueExhausted =
      failedEntryIds.length > 1 && getAdjacentEntry(context, 1) === undefined;
    if (
      isQueueExhausted &&
      lastAudible !== undefined &&
      lastAudible.entryId === queue[firstFailedIndex]?.id
    ) {
      failedEntryIds = [];
      player.suspendSession({ queueIndex: firstFailedIndex, positionMs: lastAudible.positionMs });
    } else {
      player.advanceQueue();
    }
  };
}
