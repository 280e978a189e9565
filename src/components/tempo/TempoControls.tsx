import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OriginalBpmLabel } from '@/components/BpmLabel';
import { calculateActualBpm, MAX_TEMPO_PERCENT, MIN_TEMPO_PERCENT } from '@/domain/tempo/tempo';
import type { Track } from '@/domain/tracks/track';
import { useSetting, useUpdateSettings } from '@/hooks/useRecords';
import { formatBpm, formatBpmWithUnit, formatTempoPercent, joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/AppText';
import { Chip } from '@/ui/Chip';
import { playImpactHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';
import { ScalePressable } from '@/ui/ScalePressable';
import { Slider } from '@/ui/Slider';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { TempoStepper } from './TempoStepper';

const CHEVRON_SIZE = 16;

type TempoControlsProps = {
  track: Track;
  tempoPercent: number;
  onChange: (tempoPercent: number) => void;
  /** Called by the "BPM?" badge. */
  onEditBpm: () => void;
  /** Makes the BPM figure a button. */
  onOpenMenu?: () => void;
};

export function TempoControls({
  track,
  tempoPercent,
  onChange,
  onEditBpm,
  onOpenMenu,
}: TempoControlsProps): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const isLocked = useSetting('tempoLocked');
  const actualBpm = calculateActualBpm(track.originalBpm, tempoPercent);
  const percentText = formatTempoPercent(tempoPercent);
  const bpmFigure = (
    <AppText variant="bpm" isTabular>
      {formatBpm(actualBpm)}
    </AppText>
  );

  return (
    <View style={styles.controls}>
      <TempoStepper
        canDecrement={!isLocked && tempoPercent > MIN_TEMPO_PERCENT}
        canIncrement={!isLocked && tempoPercent < MAX_TEMPO_PERCENT}
        onStep={(direction) => onChange(tempoPercent + direction)}
      >
        {onOpenMenu ? (
          <ScalePressable
            aria-label={t('tempo.options')}
            aria-valuetext={formatBpmWithUnit(actualBpm)}
            onPress={onOpenMenu}
            style={styles.bpmButton}
          >
            {bpmFigure}
            <Icon name="chevronDown" size={CHEVRON_SIZE} color="textSecondary" />
          </ScalePressable>
        ) : (
          bpmFigure
        )}
      </TempoStepper>
      <View style={[layout.compactRow, layout.center]}>
        {track.bpmSource === 'fallback' && (
          <ScalePressable hitSlop={12} onPress={onEditBpm}>
            <OriginalBpmLabel track={track} />
          </ScalePressable>
        )}
        <AppText variant="caption" isCentered style={layout.shrink}>
          {t('tempo.summary', {
            originalBpm: formatBpm(track.originalBpm),
            actualBpm: formatBpm(actualBpm),
            percent: percentText,
          })}
        </AppText>
      </View>
      <View style={layout.compactRow}>
        <IconButton
          role="switch"
          aria-checked={isLocked}
          label={t('tempo.lock')}
          icon={isLocked ? 'lock' : 'lockOpen'}
          variant={isLocked ? 'accent' : 'tonal'}
          onPress={() => {
            playImpactHaptic();
            updateSettings({ tempoLocked: !isLocked });
          }}
        />
        <View style={layout.fill}>
          <Slider
            label={t('tempo.title')}
            valueText={joinDetails(percentText, formatBpmWithUnit(actualBpm))}
            value={tempoPercent}
            minimum={MIN_TEMPO_PERCENT}
            maximum={MAX_TEMPO_PERCENT}
            disabled={isLocked}
            onChange={onChange}
          />
        </View>
        <Chip
          label={t('tempo.reset')}
          disabled={isLocked}
          onPress={() => onChange(0)}
          style={styles.resetButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 2 },
  bpmButton: { flexDirection: 'row', alignItems: 'center', marginRight: -CHEVRON_SIZE },
  resetButton: { minHeight: MIN_TOUCH_SIZE },
});
