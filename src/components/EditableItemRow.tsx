import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/IconButton';
import { MenuRow } from '@/ui/MenuRow';

type EditableItemRowProps = {
  name: string;
  description: string | undefined;
  onRename: () => void;
  onDelete: () => void;
};

export function EditableItemRow({
  name,
  description,
  onRename,
  onDelete,
}: EditableItemRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuRow label={name} description={description}>
      <IconButton icon="pencil" label={t('common.renameNamed', { name })} onPress={onRename} />
      <IconButton
        icon="trash"
        color="error"
        label={t('common.deleteNamed', { name })}
        onPress={onDelete}
      />
    </MenuRow>
  );
}
