import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SortChip } from '@/components/SortChip';
import type { TrackFilter } from '@/domain/tracks/queryTracks';
import { formatBpmRange } from '@/i18n/format';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { SearchField } from '@/ui/SearchField';
import { BpmFilterSheet } from './BpmFilterSheet';

type TrackFilterBarProps = { filter: TrackFilter; onChange: (filter: TrackFilter) => void };

export function TrackFilterBar({ filter, onChange }: TrackFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [isBpmSheetOpen, setIsBpmSheetOpen] = useState(false);
  const { searchText, favouritesOnly, bpmRange } = filter;

  return (
    <>
      <SearchField
        label={t('filter.search')}
        clearLabel={t('filter.clearSearch')}
        value={searchText}
        onChange={(text) => onChange({ ...filter, searchText: text })}
      />
      <ChipRow>
        <SortChip settingKey="trackSortKey" />
        <Chip
          label={
            bpmRange ? t('common.bpmValue', { bpm: formatBpmRange(bpmRange) }) : t('common.bpm')
          }
          variant={bpmRange ? 'inverse' : 'tonal'}
          accessibilityHint={t('filter.byBpm')}
          onPress={() => setIsBpmSheetOpen(true)}
        />
        <Chip
          icon="star"
          label={t('filter.favouritesOnly')}
          isChecked={favouritesOnly}
          onPress={() => onChange({ ...filter, favouritesOnly: !favouritesOnly })}
        />
      </ChipRow>
      {isBpmSheetOpen && (
        <BpmFilterSheet
          bpmRange={bpmRange}
          onChange={(range) => onChange({ ...filter, bpmRange: range })}
          onClose={() => setIsBpmSheetOpen(false)}
        />
      )}
    </>
  );
}
