export const MAX_PLAYLIST_NAME_LENGTH = 40;

/** One entry of a playlist. A track can have several entries, each with its own tempo. */
export type PlaylistTrack = {
  id: string;
  trackId: string;
  tempoPercent: number;
};

export type Playlist = {
  id: string;
  name: string;
  favourite: boolean;
  createdAt: number;
  lastPlayedAt: number | null;
  /** Preset tag IDs and the IDs of stored custom tags. */
  tagIds: string[];
  /** In playback order. */
  entries: PlaylistTrack[];
};
