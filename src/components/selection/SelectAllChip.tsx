import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Selection } from '@/hooks/useSelection';
import { Chip } from '@/ui/Chip';

type SelectAllChipProps = { selection: Selection; items: readonly { id: string }[] };

export function SelectAllChip({ selection, items }: SelectAllChipProps): ReactElement | null {
  const { t } = useTranslation();
  if (items.length === 0) return null;

  const ids = items.map(({ id }) => id);
  const areAllSelected = ids.every((id) => selection.selectedIds.has(id));
  return (
    <Chip
      label={areAllSelected ? t('common.selectNone') : t('common.selectAll')}
      onPress={() => selection.setSelected(ids, !areAllSelected)}
    />
  );
}
