import type { AppContext } from '@/application/AppContext';
import { clamp } from '@/domain/clamp';
import { extrapolatePositionMs } from '@/domain/playback/positionSnapshot';
import { findAdjacentEntry } from '@/domain/playback/queue';
import { resolveEntries, type ResolvedEntry } from '@/domain/playlists/entries';
import type { PlaylistTrack } from '@/domain/playlists/playlist';

function resolveEntry(
  { stores }: AppContext,
  entry: PlaylistTrack | undefined,
): ResolvedEntry | undefined {
  return entry && resolveEntries([entry], stores.records.getState().tracks)[0];
}

export function getCurrentEntry(context: AppContext): ResolvedEntry | undefined {
  const { queue, queueIndex } = context.stores.playback.getState();
  return resolveEntry(context, queue[queueIndex]);
}

export function getAdjacentEntry(context: AppContext, step: 1 | -1): ResolvedEntry | undefined {
  const { playback, storageStatus } = context.stores;
  const { unavailableTrackIds } = storageStatus.getState();
  return resolveEntry(context, findAdjacentEntry(playback.getState(), step, unavailableTrackIds));
}

/** Returns the track time that is playing now. */
export function getPositionMs(context: AppContext): number {
  const { position } = context.stores.playback.getState();
  const positionMs = extrapolatePositionMs(position, context.services.clock.getMonotonicMs());
  return clamp(positionMs, 0, getCurrentEntry(context)?.track.durationMs ?? 0);
}

export function getPlaylistQueue({ stores }: AppContext, playlistId: string): PlaylistTrack[] {
  const { playlists, tracks } = stores.records.getState();
  return (playlists.get(playlistId)?.entries ?? []).filter(({ trackId }) => tracks.has(trackId));
}

/** Returns the queue for playback from Tracks. Each entry has the ID and the tempo of its track. */
export function getTrackQueue(
  { stores }: AppContext,
  trackIds: readonly string[],
): PlaylistTrack[] {
  const { tracks } = stores.records.getState();
  return trackIds
    .filter((id) => tracks.has(id))
    .map((id) => ({ id, trackId: id, tempoPercent: tracks.get(id)!.tempoPercent }));
}
