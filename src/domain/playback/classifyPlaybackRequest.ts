import type { PlaybackSession } from './playbackSession';

/**
 * Returns `'continue'` for a request for what is already loaded, and `'confirm'` for one that would
 * replace audible music or a paused playlist from another source.
 */
export function classifyPlaybackRequest(
  { state, playlistId, queue, queueIndex }: PlaybackSession,
  request: { playlistId: string | null; entryId?: string },
): 'start' | 'continue' | 'confirm' {
  if (state === 'idle' || state === 'ended') return 'start';
  if (request.playlistId !== playlistId) {
    return state === 'playing' || playlistId !== null ? 'confirm' : 'start';
  }
  const isLoaded = request.entryId === undefined || request.entryId === queue[queueIndex]?.id;
  return isLoaded ? 'continue' : 'start';
}
