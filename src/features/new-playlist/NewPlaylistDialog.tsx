import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createPlaylist } from '@/application/library/playlists';
import { NameDialog } from '@/components/NameDialog';
import { MAX_PLAYLIST_NAME_LENGTH, type Playlist } from '@/domain/playlists/playlist';
import { useApplication } from '@/hooks/useApplication';

type NewPlaylistDialogProps = {
  trackIds?: string[];
  onCreated: (playlist: Playlist) => void;
  onClose: () => void;
};

export function NewPlaylistDialog({
  trackIds,
  onCreated,
  onClose,
}: NewPlaylistDialogProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  return (
    <NameDialog
      title={t('library.newPlaylist')}
      submitLabel={t('common.create')}
      maxLength={MAX_PLAYLIST_NAME_LENGTH}
      onSubmit={(name) => {
        const result = createPlaylist(application, name, trackIds);
        if (result.ok) onCreated(result.value);
        return result;
      }}
      onClose={onClose}
    />
  );
}
