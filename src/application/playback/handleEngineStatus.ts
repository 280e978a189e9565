import type { AppContext } from '@/application/AppContext';
import { setTrackAvailability } from '@/application/storage/setTrackAvailability';
import type { EngineStatus } from '@/services/playback-engine/PlaybackEngine';
import type { QueuePlayer } from './createQueuePlayer';
import { reportSkippedEntries } from './reportSkippedEntries';

export function handleEngineStatus(
  context: AppContext,
  player: QueuePlayer,
  { itemKey, state, position }: EngineStatus,
): void {
  if (itemKey === null) return;
  const entryId = player.driver.findEntryId(itemKey);
  if (entryId === undefined) return;
  player.driver.confirmCurrentItem(itemKey);

  const { playback } = context.stores;
  const { queue, queueIndex: previousIndex } = playback.getState();
  const queueIndex = queue.findIndex(({ id }) => id === entryId);
  if (queueIndex === -1) {
    // The engine advanced to an entry before it received that entry's removal.
    player.advanceQueue();
    return;
  }

  const hasAdvanced = queueIndex !== previousIndex;
  if (hasAdvanced) reportSkippedEntries(context, entryId);
  if (state === 'ended') {
    playback.setState({ queueIndex, position });
    player.advanceQueue();
    return;
  }

  playback.setState({ queueIndex, state, position });
  if (position.playbackRate > 0) setTrackAvailability(context, queue[queueIndex]!.trackId, true);
  if (hasAdvanced) player.reconcileSession();
}
