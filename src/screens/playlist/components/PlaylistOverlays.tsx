import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { duplicatePlaylist } from '@/application/library/playlists';
import { reportResult } from '@/application/reportResult';
import { deleteRecord } from '@/application/storage/saveRecords';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { ResolvedEntry } from '@/domain/playlists/entries';
import type { Playlist } from '@/domain/playlists/playlist';
import { ImportSourceSheet } from '@/features/import/ImportSourceSheet';
import { usePlaylistLimit } from '@/features/new-playlist/usePlaylistLimit';
import { TapTempoSheet } from '@/features/tap-tempo/TapTempoSheet';
import { useApplication } from '@/hooks/useApplication';
import { useStoreState } from '@/hooks/useStoreState';
import type { PlaylistOverlay } from '@/screens/playlist/playlistOverlay';
import { MenuSheet } from '@/ui/overlay/MenuSheet';
import { EntrySheet } from './EntrySheet';
import { TagSheet } from './TagSheet';
import { TargetBpmSheet } from './TargetBpmSheet';

type PlaylistOverlaysProps = {
  playlist: Playlist;
  entries: ResolvedEntry[];
  overlay: PlaylistOverlay;
  onChange: (overlay: PlaylistOverlay | null) => void;
};

export function PlaylistOverlays({
  playlist,
  entries,
  overlay,
  onChange,
}: PlaylistOverlaysProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const application = useApplication();
  const runWithinPlaylistLimit = usePlaylistLimit();
  const isPlaying = useStoreState(
    'playback',
    ({ state, playlistId }) => state === 'playing' && playlistId === playlist.id,
  );
  const closeOverlay = (): void => onChange(null);

  function openDuplicate(): void {
    const result = duplicatePlaylist(application, playlist.id);
    if (reportResult(application, result))
      navigation.dispatch(StackActions.replace('Playlist', { playlistId: result.value.id }));
  }

  function deletePlaylist(): void {
    if (reportResult(application, deleteRecord(application, 'playlists', playlist.id)))
      navigation.goBack();
  }

  switch (overlay.type) {
    case 'menu':
      return (
        <MenuSheet
          title={playlist.name}
          onClose={closeOverlay}
          actions={[
            {
              icon: 'download',
              label: t('playlist.importHere'),
              onPress: () => onChange({ type: 'import' }),
            },
            {
              icon: 'copy',
              label: t('playlist.duplicate'),
              onPress: () => runWithinPlaylistLimit(openDuplicate),
            },
            {
              icon: 'trash',
              label: t('playlist.delete'),
              isDestructive: true,
              onPress: () => onChange({ type: 'delete' }),
            },
          ]}
        />
      );
    case 'tags':
      return <TagSheet playlist={playlist} onClose={closeOverlay} />;
    case 'targetBpm':
      return <TargetBpmSheet playlist={playlist} entries={entries} onClose={closeOverlay} />;
    case 'import':
      return <ImportSourceSheet playlistId={playlist.id} onClose={closeOverlay} />;
    case 'delete':
      return (
        <ConfirmDialog
          title={t('common.deleteQuestion', { name: playlist.name })}
          description={
            isPlaying ? t('playlist.deletePlayingDescription') : t('playlist.deleteDescription')
          }
          onConfirm={deletePlaylist}
          onClose={closeOverlay}
        />
      );
    case 'entry':
    case 'tapTempo': {
      const selectedEntry = entries.find(({ entry }) => entry.id === overlay.entryId);
      if (selectedEntry === undefined) return null;
      if (overlay.type === 'tapTempo')
        return <TapTempoSheet track={selectedEntry.track} onClose={closeOverlay} />;
      return (
        <EntrySheet
          playlistId={playlist.id}
          entries={entries}
          selectedEntry={selectedEntry}
          onEditBpm={() => onChange({ ...overlay, type: 'tapTempo' })}
          onClose={closeOverlay}
        />
      );
    }
  }
}
