import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UsualRangeChips } from '@/components/UsualRangeChips';
import { USUAL_BPM_RANGES } from '@/domain/playlists/tag';
import { TARGET_BPM_RANGE } from '@/domain/tempo/targetBpm';
import { useTags } from '@/hooks/useRecords';
import { formatBpmWithUnit } from '@/i18n/format';
import { AppText } from '@/ui/AppText';
import { Slider } from '@/ui/Slider';
import { Stepper } from '@/ui/Stepper';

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
      <Stepper
        buttonSize={60}
        decrementLabel={t('tempo.slower')}
        incrementLabel={t('tempo.faster')}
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
      </Stepper>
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
