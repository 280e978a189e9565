import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlayPauseButton } from '@/components/PlayPauseButton';
import { useApplication } from '@/hooks/useApplication';
import { formatSignedInteger } from '@/i18n/format';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';
import { ScalePressable } from '@/ui/ScalePressable';
import { usePalette } from '@/ui/theme/PaletteContext';
import { RADII } from '@/ui/theme/tokens';

type SeekButtonProps = { label: string; offsetSec: number };

function SeekButton({ label, offsetSec }: SeekButtonProps): ReactElement {
  const { playback } = useApplication();
  return (
    <ScalePressable
      aria-label={label}
      onPress={() => playback.seekBy(offsetSec * 1000)}
      style={[layout.center, styles.seekButton, { backgroundColor: usePalette().surface }]}
    >
      <AppText variant="heading">{formatSignedInteger(offsetSec)}</AppText>
    </ScalePressable>
  );
}

export function TransportControls(): ReactElement {
  const { t } = useTranslation();
  const { playback } = useApplication();
  return (
    <View style={[layout.spacedRow, styles.row]}>
      <IconButton
        icon="skipBack"
        isFilled
        label={t('player.previous')}
        onPress={playback.skipToPrevious}
      />
      <SeekButton label={t('player.rewind')} offsetSec={-10} />
      <PlayPauseButton variant="accent" size={76} />
      <SeekButton label={t('player.fastForward')} offsetSec={30} />
      <IconButton
        icon="skipForward"
        isFilled
        label={t('player.next')}
        onPress={playback.skipToNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  seekButton: { minWidth: 58, minHeight: 58, borderRadius: RADII.pill },
});
