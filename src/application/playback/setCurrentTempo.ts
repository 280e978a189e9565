import type { AppContext } from '@/application/AppContext';
import {
  applyTargetBpm,
  setEntryTempos,
  setTrackTempo,
  type TargetBpmResult,
  type TempoResult,
} from '@/application/library/tempo';
import { createFailure } from '@/domain/result';
import { calculatePlaybackRate, clampTempoPercent } from '@/domain/tempo/tempo';
import type { QueuePlayer } from './createQueuePlayer';
import { getCurrentEntry } from './selectors';

/** Edits the entry while a playlist plays, and the track while playback runs from Tracks. */
export function setCurrentTempo(
  context: AppContext,
  player: QueuePlayer,
  requestedPercent: number,
): TempoResult {
  const { playback } = context.stores;
  const { playlistId } = playback.getState();
  const entry = getCurrentEntry(context)?.entry;
  if (entry === undefined) return createFailure('recordNotFound');

  const tempoPercent = clampTempoPercent(requestedPercent);
  if (playlistId === null) return setTrackTempo(context, entry.trackId, tempoPercent);

  const changedEntry = { ...entry, tempoPercent };
  const result = setEntryTempos(context, playlistId, [changedEntry]);
  if (result.ok && getCurrentEntry(context)?.entry.tempoPercent !== tempoPercent) {
    // The entry was removed from the playlist while it played, so only the queue holds it.
    playback.setState(({ queue }) => ({
      queue: queue.map((other) => (other.id === entry.id ? changedEntry : other)),
    }));
    player.reconcileSession();
  }
  return result;
}

/** Sets the entries after the current one to the BPM that is playing. */
export function applyCurrentBpmToRemainingEntries(context: AppContext): TargetBpmResult {
  const { playlistId, queue, queueIndex } = context.stores.playback.getState();
  const current = getCurrentEntry(context);
  if (playlistId === null || current === undefined) return createFailure('recordNotFound');

  const targetBpm = current.track.originalBpm * calculatePlaybackRate(current.entry.tempoPercent);
  const entryIds = queue.slice(queueIndex + 1).map(({ id }) => id);
  return applyTargetBpm(context, playlistId, entryIds, targetBpm);
}
