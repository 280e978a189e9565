import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createPlaylistTag, deleteTag, togglePlaylistTag } from '@/application/library/tags';
import { reportResult } from '@/application/reportResult';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { NameDialog } from '@/components/NameDialog';
import type { Playlist } from '@/domain/playlists/playlist';
import { MAX_TAG_NAME_LENGTH, type Tag } from '@/domain/playlists/tag';
import { useApplication } from '@/hooks/useApplication';
import { useTags } from '@/hooks/useRecords';
import { useStoreState } from '@/hooks/useStoreState';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Chip } from '@/ui/Chip';
import { layout } from '@/ui/layout';
import { Sheet } from '@/ui/overlay/Sheet';

type TagSheetProps = { playlist: Playlist; onClose: () => void };

export function TagSheet({ playlist, onClose }: TagSheetProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const tags = useTags();
  const customTags = useStoreState('records', (records) => records.tags);
  const [dialog, setDialog] = useState<{ type: 'create' } | { type: 'delete'; tag: Tag } | null>(
    null,
  );
  const closeDialog = (): void => setDialog(null);

  if (dialog?.type === 'create') {
    return (
      <NameDialog
        title={t('tags.new')}
        submitLabel={t('common.create')}
        maxLength={MAX_TAG_NAME_LENGTH}
        onSubmit={(name) => createPlaylistTag(application, playlist.id, name)}
        onClose={closeDialog}
      />
    );
  }
  if (dialog?.type === 'delete') {
    return (
      <ConfirmDialog
        title={t('common.deleteQuestion', { name: dialog.tag.name })}
        description={t('tags.deleteDescription')}
        onConfirm={() => reportResult(application, deleteTag(application, dialog.tag.id))}
        onClose={closeDialog}
      />
    );
  }

  return (
    <Sheet title={t('tags.title')} subtitle={playlist.name} onClose={onClose}>
      <View style={layout.wrappingRow}>
        {tags.map((tag) => (
          <View key={tag.id} style={layout.joinedRow}>
            <Chip
              label={tag.name}
              isChecked={playlist.tagIds.includes(tag.id)}
              onPress={() =>
                reportResult(application, togglePlaylistTag(application, playlist.id, tag.id))
              }
            />
            {customTags.has(tag.id) && (
              <Chip
                icon="trash"
                variant="plain"
                isLabelHidden
                label={t('common.deleteNamed', { name: tag.name })}
                onPress={() => setDialog({ type: 'delete', tag })}
              />
            )}
          </View>
        ))}
      </View>
      <ButtonRow>
        <Button
          icon="plus"
          variant="tonal"
          label={t('tags.new')}
          onPress={() => setDialog({ type: 'create' })}
        />
        <Button label={t('common.done')} onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
