import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/application/showToast';
import { useApplication } from '@/hooks/useApplication';
import { MenuSheet } from '@/ui/overlay/MenuSheet';

type ImportSourceSheetProps = {
  /** Imported tracks are appended to this playlist. */
  playlistId?: string;
  onClose: () => void;
};

export function ImportSourceSheet({ playlistId, onClose }: ImportSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const application = useApplication();

  function importFromFiles(): void {
    application.services.filePicker.pickFiles().then(
      (files) => application.importQueue.enqueueFiles(files, playlistId),
      () => showToast(application, { message: t('import.pickerFailed') }),
    );
  }

  return (
    <MenuSheet
      title={t('import.importMusic')}
      subtitle={t('import.formats')}
      onClose={onClose}
      actions={[
        {
          icon: 'folderOpen',
          label: t('import.files'),
          description: t('import.filesHint'),
          onPress: importFromFiles,
        },
        {
          icon: 'music',
          label: t('musicLibrary.title'),
          description: t('musicLibrary.hint'),
          onPress: () => navigation.navigate('MusicLibrary', { playlistId }),
        },
      ]}
    />
  );
}
