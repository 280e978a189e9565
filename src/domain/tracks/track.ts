import type { Marker } from '@/domain/markers/marker';

export type Track = {
  id: string;
  /** Relative to the document directory, whose absolute path changes across iOS app updates. */
  fileUri: string;
  source: 'files' | 'musicLibrary';
  title: string;
  artist: string | null;
  /** Relative to the document directory. */
  artworkUri: string | null;
  durationMs: number;
  /** Unrounded. */
  originalBpm: number;
  bpmSource: 'detected' | 'tapped' | 'fallback';
  /** Applies when the track plays from Tracks, and initialises each new playlist entry. */
  tempoPercent: number;
  favourite: boolean;
  /** Unix time in milliseconds, like every `…At` field. */
  addedAt: number;
  lastPlayedAt: number | null;
  /** `'pending'` until the whole-track pass has run for the current `originalBpm`. */
  beatGridStatus: 'pending' | 'done' | 'failed';
  beatGridOffsetMs: number | null;
  blockStartsMs: number[] | null;
  /** Block starts that the user set, in ascending order. Analysis never changes them. */
  blockAnchorsMs: number[];
  /** In ascending order of `positionMs`. */
  markers: Marker[];
};

/** The fields that every track has immediately after import. */
export const INITIAL_TRACK_FIELDS = {
  tempoPercent: 0,
  favourite: false,
  lastPlayedAt: null,
  beatGridStatus: 'pending',
  beatGridOffsetMs: null,
  blockStartsMs: null,
  blockAnchorsMs: [],
  markers: [],
} satisfies Partial<Track>;
