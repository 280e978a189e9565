import type { TrackSortKey } from '@/domain/settings/settings';
import { sortItems } from '@/domain/sortItems';
import type { BpmRange } from '@/domain/tempo/tempo';
import { searchByText } from '@/domain/text/searchByText';
import type { Track } from './track';

export type TrackFilter = {
  searchText: string;
  favouritesOnly: boolean;
  bpmRange: BpmRange | null;
};

export const EMPTY_TRACK_FILTER: TrackFilter = {
  searchText: '',
  favouritesOnly: false,
  bpmRange: null,
};

const SORT_VALUE_GETTERS: Record<TrackSortKey, (track: Track) => number> = {
  name: () => 0,
  dateAdded: (track) => -track.addedAt,
  lastPlayed: (track) => -(track.lastPlayedAt ?? 0),
  bpm: (track) => (track.bpmSource === 'fallback' ? Number.MAX_VALUE : track.originalBpm),
};

/** Compares whole numbers, so that a track at 128.02 BPM is within 118 to 128. */
function isInBpmRange(track: Track, { minimumBpm, maximumBpm }: BpmRange): boolean {
  const bpm = Math.round(track.originalBpm);
  return track.bpmSource !== 'fallback' && bpm >= minimumBpm && bpm <= maximumBpm;
}

export function sortTracks(tracks: Track[], sortKey: TrackSortKey, locale: string): Track[] {
  return sortItems(tracks, {
    getValue: SORT_VALUE_GETTERS[sortKey],
    getName: (track) => track.title,
    locale,
  });
}

export function filterTracks(tracks: Track[], filter: TrackFilter): Track[] {
  const { searchText, favouritesOnly, bpmRange } = filter;
  return searchByText(tracks, searchText).filter(
    (track) =>
      (!favouritesOnly || track.favourite) && (bpmRange === null || isInBpmRange(track, bpmRange)),
  );
}
