import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/AppScreen';
import { NavigationHeader } from '@/components/NavigationHeader';
import { NoMatches } from '@/components/NoMatches';
import { TrackFilterBar } from '@/components/track-filter/TrackFilterBar';
import { EMPTY_TRACK_FILTER } from '@/domain/tracks/queryTracks';
import { ImportSourceSheet } from '@/features/import/ImportSourceSheet';
import { ImportStatusCard } from '@/features/import/ImportStatusCard';
import { MiniPlayer } from '@/features/mini-player/MiniPlayer';
import { usePlaybackStarter } from '@/features/start-playback/StartPlaybackProvider';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useStoreState } from '@/hooks/useStoreState';
import { useTrackQuery } from '@/hooks/useTrackQuery';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { EmptyState } from '@/ui/EmptyState';
import { TrackOverlays, type TrackOverlay } from './components/TrackOverlays';
import { TrackRow } from './components/TrackRow';

export function TracksScreen(): ReactElement {
  const { t } = useTranslation();
  const { requestPlayback } = usePlaybackStarter();
  const hasTracks = useStoreState('records', ({ tracks }) => tracks.size > 0);
  const [filter, setFilter] = useState(EMPTY_TRACK_FILTER);
  const [overlay, setOverlay] = useState<TrackOverlay | null>(null);
  const [isImportOpen, setIsImportOpen] = useState(false);
  const tracks = useTrackQuery(filter);
  const playTrack = useStableCallback((trackId: string) =>
    requestPlayback({ playlistId: null, trackIds: tracks.map(({ id }) => id), entryId: trackId }),
  );

  return (
    <AppScreen
      header={
        <NavigationHeader title={t('tracks.title')}>
          <Button
            icon="download"
            label={t('import.import')}
            onPress={() => setIsImportOpen(true)}
          />
        </NavigationHeader>
      }
      footer={
        <>
          <ImportStatusCard />
          <MiniPlayer />
        </>
      }
    >
      {hasTracks && <TrackFilterBar filter={filter} onChange={setFilter} />}
      <CardList
        data={tracks}
        renderItem={({ item }) => (
          <TrackRow track={item} onPlay={playTrack} onOpenOverlay={setOverlay} />
        )}
        ListEmptyComponent={
          hasTracks ? (
            <NoMatches onClear={() => setFilter(EMPTY_TRACK_FILTER)} />
          ) : (
            <EmptyState
              icon="music"
              title={t('tracks.emptyTitle')}
              description={t('tracks.emptyDescription')}
            >
              <Button
                icon="download"
                label={t('import.importMusic')}
                onPress={() => setIsImportOpen(true)}
              />
            </EmptyState>
          )
        }
      />
      {isImportOpen && <ImportSourceSheet onClose={() => setIsImportOpen(false)} />}
      {overlay && <TrackOverlays overlay={overlay} onChange={setOverlay} />}
    </AppScreen>
  );
}
