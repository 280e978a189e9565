import { useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isBannerVisible } from '@/application/purchases/access';
import { AdSlotContext } from '@/components/AdSlot';
import { AppScreen } from '@/components/AppScreen';
import { NoMatches } from '@/components/NoMatches';
import { EMPTY_PLAYLIST_FILTER, filterPlaylists } from '@/domain/playlists/queryPlaylists';
import { ImportSourceSheet } from '@/features/import/ImportSourceSheet';
import { ImportStatusCard } from '@/features/import/ImportStatusCard';
import { MiniPlayer } from '@/features/mini-player/MiniPlayer';
import { NewPlaylistDialog } from '@/features/new-playlist/NewPlaylistDialog';
import { usePlaylistLimit } from '@/features/new-playlist/usePlaylistLimit';
import { useTags } from '@/hooks/useRecords';
import { useSortedPlaylists } from '@/hooks/useSortedPlaylists';
import { useContextState } from '@/hooks/useStoreState';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { EmptyState } from '@/ui/EmptyState';
import { LibraryHeader } from './components/LibraryHeader';
import { OfflineReminder } from './components/OfflineReminder';
import { PlaylistCard } from './components/PlaylistCard';
import { PlaylistFilterBar } from './components/PlaylistFilterBar';
import { RecoveryReport } from './components/RecoveryReport';
import { ResumeOffer } from './components/ResumeOffer';
import { LibraryLinks } from './components/LibraryLinks';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const { t } = useTranslation();
  const { Banner } = useContext(AdSlotContext);
  const showsBanner = useContextState(isBannerVisible);
  const runWithinPlaylistLimit = usePlaylistLimit();
  const playlists = useSortedPlaylists();
  const tags = useTags();
  const [selectedFilter, setFilter] = useState(EMPTY_PLAYLIST_FILTER);
  // A selected tag can be deleted from the playlist editor.
  const tagIds = selectedFilter.tagIds.filter((tagId) => tags.some(({ id }) => id === tagId));
  const filter = { ...selectedFilter, tagIds };
  const [overlay, setOverlay] = useState<'newPlaylist' | 'import' | null>(null);
  const openNewPlaylist = (): void => runWithinPlaylistLimit(() => setOverlay('newPlaylist'));

  return (
    <AppScreen
      header={<LibraryHeader onNewPlaylist={openNewPlaylist} />}
      footer={
        <>
          <ImportStatusCard />
          <MiniPlayer />
          {showsBanner && <Banner />}
        </>
      }
    >
      <CardList
        data={filterPlaylists(playlists, filter)}
        renderItem={({ item }) => <PlaylistCard playlist={item} />}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <RecoveryReport />
            <ResumeOffer />
            <OfflineReminder />
            <LibraryLinks />
            <PlaylistFilterBar playlists={playlists} filter={filter} onChange={setFilter} />
          </View>
        }
        ListEmptyComponent={
          playlists.length > 0 ? (
            <NoMatches onClear={() => setFilter(EMPTY_PLAYLIST_FILTER)} />
          ) : (
            <EmptyState
              icon="listMusic"
              title={t('library.emptyTitle')}
              description={t('library.emptyDescription')}
            >
              <Button icon="plus" label={t('library.createPlaylist')} onPress={openNewPlaylist} />
              <Button
                icon="download"
                variant="surface"
                label={t('import.importMusic')}
                onPress={() => setOverlay('import')}
              />
            </EmptyState>
          )
        }
      />
      {overlay === 'import' && <ImportSourceSheet onClose={() => setOverlay(null)} />}
      {overlay === 'newPlaylist' && (
        <NewPlaylistDialog
          onCreated={({ id }) => {
            setFilter(EMPTY_PLAYLIST_FILTER);
            navigation.navigate('Playlist', { playlistId: id });
          }}
          onClose={() => setOverlay(null)}
        />
      )}
    </AppScreen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: 10, marginBottom: 4 } });
