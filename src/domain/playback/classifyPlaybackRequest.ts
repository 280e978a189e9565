import type { PlaybackSession } from './playbackSession';

/**
 * Returns `'continue'` for a request for what is already loaded, `'confirm'` for one that would
 * interrupt a playlist or replace audible music from another source, and `'offerResume'` for a
 * request to start the playlist that is paused.
 */
export function classifyPlaybackRequest(
  { state, playlistId, queue, queueIndex }: PlaybackSession,
  request: { playlistId: string | null; entryId?: string },
): 'start' | 'continue' | 'confirm' | 'offerResume' {
  if (state === 'idle' || state === 'ended') return 'start';

  const isPlaying = state === 'playing';
  const isPlaylist = playlistId !== null;
  if (request.playlistId !== playlistId) return isPlaying || isPlaylist ? 'confirm' : 'start';
  if (request.entryId === undefined) return isPlaying ? 'continue' : 'offerResume';
  if (request.entryId === queue[queueIndex]?.id) return 'continue';
  return isPlaying && isPlaylist ? 'confirm' : 'start';
}
