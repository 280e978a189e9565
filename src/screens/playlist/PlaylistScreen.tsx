import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { isSessionActive } from '@/application/purchases/access';
import { AppScreen } from '@/components/AppScreen';
import type { PlaylistTrack } from '@/domain/playlists/playlist';
import { ImportStatusCard } from '@/features/import/ImportStatusCard';
import { MiniPlayer } from '@/features/mini-player/MiniPlayer';
import { usePlaybackStarter } from '@/features/start-playback/StartPlaybackProvider';
import { usePlaylist, useResolvedEntries } from '@/hooks/useRecords';
import { useContextState, useStoreState } from '@/hooks/useStoreState';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { EmptyState } from '@/ui/EmptyState';
import { EntryList } from './components/EntryList';
import { PlaylistHeader } from './components/PlaylistHeader';
import { PlaylistOverlays } from './components/PlaylistOverlays';
import { PlaylistSummary } from './components/PlaylistSummary';
import type { PlaylistOverlay } from './playlistOverlay';

const NO_ENTRIES: PlaylistTrack[] = [];
/** Below this window height, the buttons scroll with the list while the mini player shows. */
const TWO_BARS_MIN_HEIGHT = 760;

export function PlaylistScreen({
  navigation,
  route,
}: ScreenProps<'Playlist'>): ReactElement | null {
  const { t } = useTranslation();
  const { requestPlayback } = usePlaybackStarter();
  const { playlistId } = route.params;
  const playlist = usePlaylist(playlistId);
  const entries = useResolvedEntries(playlist?.entries ?? NO_ENTRIES);
  const hasTracks = useStoreState('records', ({ tracks }) => tracks.size > 0);
  const [overlay, setOverlay] = useState<PlaylistOverlay | null>(null);
  const hasMiniPlayer = useContextState(isSessionActive);
  const areButtonsPinned = useWindowDimensions().height >= TWO_BARS_MIN_HEIGHT || !hasMiniPlayer;
  if (playlist === undefined) return null;

  const openImport = (): void => setOverlay({ type: 'import' });
  const openPicker = (): void => navigation.navigate('TrackPicker', { playlistId });
  const buttons = (
    <ButtonRow>
      <Button
        icon="plus"
        variant="surface"
        label={t('playlist.addTracks')}
        onPress={hasTracks ? openPicker : openImport}
      />
      <Button
        icon="play"
        label={t('playlist.play')}
        disabled={entries.length === 0}
        onPress={() => requestPlayback({ playlistId })}
      />
    </ButtonRow>
  );

  return (
    <AppScreen
      header={
        <PlaylistHeader playlist={playlist} onOpenMenu={() => setOverlay({ type: 'menu' })} />
      }
      footer={
        <>
          {areButtonsPinned && buttons}
          <ImportStatusCard />
          <MiniPlayer />
        </>
      }
    >
      <EntryList
        playlistId={playlistId}
        entries={entries}
        onOpenOverlay={setOverlay}
        header={
          <PlaylistSummary playlist={playlist} entries={entries} onOpenOverlay={setOverlay}>
            {!areButtonsPinned && buttons}
          </PlaylistSummary>
        }
        emptyState={
          <EmptyState
            icon="listPlus"
            title={t('playlist.emptyTitle')}
            description={t('playlist.emptyDescription')}
          >
            {hasTracks && (
              <Button icon="music" label={t('playlist.chooseTracks')} onPress={openPicker} />
            )}
            <Button
              icon="download"
              variant={hasTracks ? 'surface' : 'accent'}
              label={t('import.importMusic')}
              onPress={openImport}
            />
          </EmptyState>
        }
      />
      {overlay && (
        <PlaylistOverlays
          playlist={playlist}
          entries={entries}
          overlay={overlay}
          onChange={setOverlay}
        />
      )}
    </AppScreen>
  );
}
