import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Playlist } from '@/domain/playlists/playlist';
import type { Track } from '@/domain/tracks/track';
import { useSortedPlaylists } from '@/hooks/useSortedPlaylists';
import { joinDetails } from '@/i18n/format';
import { Button } from '@/ui/Button';
import { getItemId } from '@/ui/CardList';
import { MenuRow } from '@/ui/MenuRow';
import { ListSheet } from '@/ui/overlay/ListSheet';

type AddToPlaylistSheetProps = {
  track: Track;
  onSelect: (playlist: Playlist) => void;
  onNewPlaylist: () => void;
  onClose: () => void;
};

export function AddToPlaylistSheet({
  track,
  onSelect,
  onNewPlaylist,
  onClose,
}: AddToPlaylistSheetProps): ReactElement {
  const { t } = useTranslation();
  const playlists = useSortedPlaylists();

  return (
    <ListSheet
      title={t('tracks.addToPlaylist')}
      subtitle={track.title}
      items={playlists}
      getKey={getItemId}
      renderItem={(playlist) => (
        <MenuRow
          icon="listMusic"
          label={playlist.name}
          description={joinDetails(
            t('common.trackCount', { count: playlist.entries.length }),
            playlist.entries.some(({ trackId }) => trackId === track.id) &&
              t('playlist.alreadyAdded'),
          )}
          onPress={() => {
            onClose();
            onSelect(playlist);
          }}
        />
      )}
      footer={
        <Button
          icon="plus"
          label={t('library.newPlaylist')}
          onPress={() => {
            onClose();
            onNewPlaylist();
          }}
        />
      }
      onClose={onClose}
    />
  );
}
