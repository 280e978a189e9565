import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { getItemId } from '@/ui/CardList';
import { IconButton } from '@/ui/IconButton';
import { MenuRow } from '@/ui/MenuRow';
import { ListSheet } from '@/ui/overlay/ListSheet';
import { ConfirmDialog } from './ConfirmDialog';

type EditableListSheetProps<Item> = {
  title: string;
  items: readonly Item[];
  getName: (item: Item) => string;
  getDescription: (item: Item) => string;
  renderRenameDialog: (item: Item, closeDialog: () => void) => ReactElement;
  onDelete: (item: Item) => void;
  onClose: () => void;
};

/** Lists items that can be renamed, or deleted after a question. */
export function EditableListSheet<Item extends { id: string }>({
  getName,
  getDescription,
  renderRenameDialog,
  onDelete,
  ...sheetProps
}: EditableListSheetProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<{ type: 'rename' | 'delete'; item: Item } | null>(null);
  const closeDialog = (): void => setDialog(null);

  function renderItem(item: Item): ReactElement {
    const name = getName(item);
    const description = getDescription(item);
    return (
      <MenuRow label={name} description={description === name ? undefined : description}>
        <IconButton
          icon="pencil"
          label={t('common.renameNamed', { name })}
          onPress={() => setDialog({ type: 'rename', item })}
        />
        <IconButton
          icon="trash"
          color="error"
          label={t('common.deleteNamed', { name })}
          onPress={() => setDialog({ type: 'delete', item })}
        />
      </MenuRow>
    );
  }

  if (dialog === null) {
    const footer = <Button label={t('common.done')} onPress={sheetProps.onClose} />;
    return <ListSheet {...sheetProps} getKey={getItemId} renderItem={renderItem} footer={footer} />;
  }
  if (dialog.type === 'rename') return renderRenameDialog(dialog.item, closeDialog);
  return (
    <ConfirmDialog
      title={t('common.deleteQuestion', { name: getName(dialog.item) })}
      description={getDescription(dialog.item)}
      onConfirm={() => onDelete(dialog.item)}
      onClose={closeDialog}
    />
  );
}
