import type { PlaylistTrack } from '@/domain/playlists/playlist';
import type { PositionSnapshot } from './positionSnapshot';

export type PlaybackState = 'idle' | 'playing' | 'paused' | 'ended';

export type PlaybackSession = {
  state: PlaybackState;
  /** Null while idle, and when playback started from Tracks. */
  playlistId: string | null;
  queue: readonly PlaylistTrack[];
  /** Index of the current entry in `queue`. */
  queueIndex: number;
  position: PositionSnapshot;
};

export const IDLE_PLAYBACK_SESSION: PlaybackSession = {
  state: 'idle',
  playlistId: null,
  queue: [],
  queueIndex: 0,
  position: { positionMs: 0, timestampMs: 0, playbackRate: 0 },
};
