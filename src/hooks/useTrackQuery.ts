import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { filterTracks, sortTracks, type TrackFilter } from '@/domain/tracks/queryTracks';
import type { Track } from '@/domain/tracks/track';
import { useSetting } from './useRecords';
import { useStoreState } from './useStoreState';

/** Returns the tracks that match `filter`, in the stored order. Typing and edits render first. */
export function useTrackQuery(filter: TrackFilter): Track[] {
  const { language } = useTranslation().i18n;
  const sortKey = useSetting('trackSortKey');
  // The wrapper object makes the shallow comparison test the map's identity and not its entries.
  const { tracks } = useDeferredValue(useStoreState('records', ({ tracks }) => ({ tracks })));
  const deferredFilter = useDeferredValue(filter);

  const sortedTracks = useMemo(
    () => sortTracks([...tracks.values()], sortKey, language),
    [tracks, sortKey, language],
  );
  return useMemo(() => filterTracks(sortedTracks, deferredFilter), [sortedTracks, deferredFilter]);
}
