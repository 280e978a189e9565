import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addTracksToPlaylist } from '@/application/library/playlistEntries';
import { deleteTrack, toggleTrackFavourite } from '@/application/library/tracks';
import { reportResult } from '@/application/reportResult';
import { showToast } from '@/application/showToast';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { Playlist } from '@/domain/playlists/playlist';
import { NewPlaylistDialog } from '@/features/new-playlist/NewPlaylistDialog';
import { usePlaylistLimit } from '@/features/new-playlist/usePlaylistLimit';
import { TapTempoSheet } from '@/features/tap-tempo/TapTempoSheet';
import { useApplication } from '@/hooks/useApplication';
import { useIsTrackUnavailable, useTrack } from '@/hooks/useRecords';
import { MenuSheet } from '@/ui/overlay/MenuSheet';
import { AddToPlaylistSheet } from './AddToPlaylistSheet';

export type TrackOverlay = {
  type: 'menu' | 'addToPlaylist' | 'newPlaylist' | 'tapTempo' | 'delete';
  trackId: string;
};

type TrackOverlaysProps = {
  overlay: TrackOverlay;
  onChange: (overlay: TrackOverlay | null) => void;
};

export function TrackOverlays({
  overlay: { type, trackId },
  onChange,
}: TrackOverlaysProps): ReactElement | null {
  const { t } = useTranslation();
  const application = useApplication();
  const runWithinPlaylistLimit = usePlaylistLimit();
  const track = useTrack(trackId);
  const isUnavailable = useIsTrackUnavailable(trackId);
  if (track === undefined) return null;

  const closeOverlay = (): void => onChange(null);
  const openOverlay = (nextType: TrackOverlay['type']): void =>
    onChange({ type: nextType, trackId });
  const reportAddition = ({ name }: Playlist): void =>
    showToast(application, { message: t('tracks.addedTo', { name }) });

  function addToPlaylist(playlist: Playlist): void {
    if (reportResult(application, addTracksToPlaylist(application, playlist.id, [trackId])))
      reportAddition(playlist);
  }

  switch (type) {
    case 'menu':
      return (
        <MenuSheet
          title={track.title}
          subtitle={isUnavailable ? t('tracks.relinkHint') : (track.artist ?? undefined)}
          onClose={closeOverlay}
          actions={[
            {
              icon: 'listPlus',
              label: t('tracks.addToPlaylist'),
              onPress: () => openOverlay('addToPlaylist'),
            },
            {
              icon: 'star',
              label: track.favourite ? t('tracks.removeFavourite') : t('tracks.addFavourite'),
              onPress: () => reportResult(application, toggleTrackFavourite(application, trackId)),
            },
            { icon: 'pointer', label: t('tracks.editBpm'), onPress: () => openOverlay('tapTempo') },
            {
              icon: 'trash',
              label: t('common.delete'),
              isDestructive: true,
              onPress: () => openOverlay('delete'),
            },
          ]}
        />
      );
    case 'addToPlaylist':
      return (
        <AddToPlaylistSheet
          track={track}
          onSelect={addToPlaylist}
          onNewPlaylist={() => runWithinPlaylistLimit(() => openOverlay('newPlaylist'))}
          onClose={closeOverlay}
        />
      );
    case 'newPlaylist':
      return (
        <NewPlaylistDialog trackIds={[trackId]} onCreated={reportAddition} onClose={closeOverlay} />
      );
    case 'tapTempo':
      return <TapTempoSheet track={track} onClose={closeOverlay} />;
    case 'delete':
      return (
        <ConfirmDialog
          title={t('common.deleteQuestion', { name: track.title })}
          description={t('tracks.deleteDescription')}
          onConfirm={() =>
            void deleteTrack(application, trackId).then((result) =>
              reportResult(application, result),
            )
          }
          onClose={closeOverlay}
        />
      );
  }
}
