import type { AppContext } from '@/application/AppContext';
import { saveSingleton, type WriteResult } from '@/application/storage/saveRecords';

/** Statuses arrive every second, or 1.3 s of track time at +30%, so a checkpoint lags under 5 s. */
const CHECKPOINT_INTERVAL_MS = 3000;

type ResumeOffer = { playlistName: string; trackTitle: string; positionMs: number };

/** Describes the checkpoint, unless a playlist is loaded or the checkpoint's entry is gone. */
export function getResumeOffer({ stores }: AppContext): ResumeOffer | null {
  const { playbackCheckpoint: checkpoint, playlists, tracks } = stores.records.getState();
  if (checkpoint === null || stores.playback.getState().playlistId !== null) return null;

  const playlist = playlists.get(checkpoint.playlistId);
  const entry = playlist?.entries.find(({ id }) => id === checkpoint.entryId);
  const track = entry && tracks.get(entry.trackId);
  if (playlist === undefined || track === undefined) return null;
  return {
    playlistName: playlist.name,
    trackTitle: track.title,
    positionMs: checkpoint.positionMs,
  };
}

export function discardCheckpoint(context: AppContext): WriteResult {
  return saveSingleton(context, 'playbackCheckpoint', null);
}

/** Stores the position of the playing playlist. A failed write does not disturb playback. */
export function startCheckpoints(context: AppContext): void {
  const { playback, records } = context.stores;

  playback.subscribe(({ state, playlistId, queue, queueIndex, position }, previous) => {
    const entry = queue[queueIndex];
    if (entry === undefined || state === 'ended') {
      if (previous.playlistId !== null && previous.state !== state) discardCheckpoint(context);
      return;
    }
    if (playlistId === null) return;

    const { playbackCheckpoint: checkpoint, playlists } = records.getState();
    // An entry that was removed while it played cannot be restored, so its successor is stored.
    const isRemoved = !playlists.get(playlistId)?.entries.some(({ id }) => id === entry.id);
    const entryId = (isRemoved ? (queue[queueIndex + 1] ?? entry) : entry).id;
    const positionMs = isRemoved ? 0 : Math.round(position.positionMs);
    const isCheckpointCurrent =
      state === previous.state &&
      checkpoint?.entryId === entryId &&
      Math.abs(positionMs - checkpoint.positionMs) < CHECKPOINT_INTERVAL_MS;
    if (!isCheckpointCurrent) {
      saveSingleton(context, 'playbackCheckpoint', { playlistId, entryId, positionMs });
    }
  });
}
