import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApplication } from '@/hooks/useApplication';
import { usePlaybackTime } from '@/hooks/usePlaybackTime';
import { formatDuration, formatRemainingDuration, joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/AppText';
import { createAdjustableProps } from '@/ui/createAdjustableProps';
import { layout } from '@/ui/layout';

const ADJUSTMENT_STEP_MS = 10_000;

type PositionLabelsProps = { dragPositionMs: number | null };

/** For screen readers, this row is the seek slider. */
export function PositionLabels({ dragPositionMs }: PositionLabelsProps): ReactElement {
  const { t } = useTranslation();
  const { playback } = useApplication();
  const { positionMs, remainingMs } = usePlaybackTime(dragPositionMs);
  const adjustableProps = createAdjustableProps({
    label: t('player.position'),
    valueText: joinDetails(
      formatDuration(positionMs),
      t('player.timeLeft', { time: formatDuration(remainingMs) }),
    ),
    onAdjust: (direction) => playback.seekBy(direction * ADJUSTMENT_STEP_MS),
  });

  return (
    <View {...adjustableProps} style={layout.spacedRow}>
      <AppText color="textSecondary" isTabular>
        {formatDuration(positionMs)}
      </AppText>
      <AppText variant="screenTitle" isTabular>
        {formatRemainingDuration(remainingMs)}
      </AppText>
    </View>
  );
}
