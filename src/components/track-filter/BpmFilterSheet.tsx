import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UsualRangeChips } from '@/components/UsualRangeChips';
import { MAX_ORIGINAL_BPM, MIN_ORIGINAL_BPM, type BpmRange } from '@/domain/tempo/tempo';
import { useTags } from '@/hooks/useRecords';
import { formatBpmWithUnit } from '@/i18n/format';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Sheet } from '@/ui/overlay/Sheet';
import { SliderRow } from '@/ui/SliderRow';

const INITIAL_RANGE: BpmRange = { minimumBpm: 100, maximumBpm: 160 };

type BpmFilterSheetProps = {
  bpmRange: BpmRange | null;
  onChange: (bpmRange: BpmRange | null) => void;
  onClose: () => void;
};

export function BpmFilterSheet({ bpmRange, onChange, onClose }: BpmFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const tags = useTags();
  const [draftRange, setDraftRange] = useState(bpmRange ?? INITIAL_RANGE);
  const { minimumBpm, maximumBpm } = draftRange;

  function applyRange(range: BpmRange | null): void {
    onChange(range);
    onClose();
  }

  return (
    <Sheet title={t('filter.byBpm')} onClose={onClose}>
      <UsualRangeChips
        tags={tags}
        isSelected={(range) => range === draftRange}
        onSelect={setDraftRange}
      />
      <View>
        <SliderRow
          label={t('filter.slowest')}
          valueText={formatBpmWithUnit(minimumBpm)}
          value={minimumBpm}
          minimum={MIN_ORIGINAL_BPM}
          maximum={MAX_ORIGINAL_BPM}
          onChange={(bpm) =>
            setDraftRange({ minimumBpm: bpm, maximumBpm: Math.max(bpm, maximumBpm) })
          }
        />
        <SliderRow
          label={t('filter.fastest')}
          valueText={formatBpmWithUnit(maximumBpm)}
          value={maximumBpm}
          minimum={MIN_ORIGINAL_BPM}
          maximum={MAX_ORIGINAL_BPM}
          onChange={(bpm) =>
            setDraftRange({ minimumBpm: Math.min(bpm, minimumBpm), maximumBpm: bpm })
          }
        />
      </View>
      <ButtonRow>
        <Button label={t('filter.anyBpm')} variant="tonal" onPress={() => applyRange(null)} />
        <Button label={t('common.apply')} onPress={() => applyRange(draftRange)} />
      </ButtonRow>
    </Sheet>
  );
}
