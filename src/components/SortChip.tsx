import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PLAYLIST_SORT_KEYS, TRACK_SORT_KEYS } from '@/domain/settings/settings';
import { useSetting, useUpdateSettings } from '@/hooks/useRecords';
import { Chip } from '@/ui/Chip';
import { OptionSheet } from '@/ui/overlay/OptionSheet';

const SORT_KEYS = { playlistSortKey: PLAYLIST_SORT_KEYS, trackSortKey: TRACK_SORT_KEYS };

type SortChipProps = { settingKey: keyof typeof SORT_KEYS };

export function SortChip({ settingKey }: SortChipProps): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const sortKey = useSetting(settingKey);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`sort.${sortKey}`);

  return (
    <>
      <Chip
        icon="arrowUpDown"
        label={label}
        aria-label={t('sort.current', { order: label })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('sort.title')}
          values={SORT_KEYS[settingKey]}
          selectedValue={sortKey}
          getLabel={(key) => t(`sort.${key}`)}
          onSelect={(key) => updateSettings({ [settingKey]: key })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
