import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TempoStepper } from '@/components/tempo/TempoStepper';
import { UsualRangeChips } from '@/components/UsualRangeChips';
import { USUAL_BPM_RANGES } from '@/domain/playlists/tag';
import { TARGET_BPM_RANGE } from '@/domain/tempo/targetBpm';
import { useTags } from '@/hooks/useRecords';
import { formatBpmWithUnit } from '@/i18n/format';
import { AppText } from '@/ui/AppText';
import { Slider } from '@/ui/Slider';

type TargetBpmControlsProps = {
  tagIds: string[];
  targetBpm: number;
  onChange: (targetBpm: number) => void;
};

export function TargetBpmControls({
  tagIds,
  targetBpm,
  onChange,
}: TargetBpmControlsProps): ReactElement {
  const { t } = useTranslation();
  const allTags = useTags();
  const playlistTags = allTags.filter(({ id }) => tagIds.includes(id) && USUAL_BPM_RANGES.has(id));
  const { minimumBpm, maximumBpm } = TARGET_BPM_RANGE;

  return (
    <View style={styles.controls}>
      <TempoStepper
        canDecrement={targetBpm > minimumBpm}
        canIncrement={targetBpm < maximumBpm}
        onStep={(direction) => onChange(targetBpm + direction)}
      >
        <AppText variant="bpm" isTabular>
          {targetBpm}{' '}
          <AppText variant="heading" color="textSecondary">
            {t('common.bpm')}
          </AppText>
        </AppText>
      </TempoStepper>
      <Slider
        label={t('pace.title')}
        valueText={formatBpmWithUnit(targetBpm)}
        value={targetBpm}
        minimum={minimumBpm}
        maximum={maximumBpm}
        onChange={onChange}
      />
      <UsualRangeChips
        tags={playlistTags.length > 0 ? playlistTags : allTags}
        isSelected={(range) => targetBpm >= range.minimumBpm && targetBpm <= range.maximumBpm}
        onSelect={(range) => onChange(Math.round((range.minimumBpm + range.maximumBpm) / 2))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { paddingBottom: 10 } });
