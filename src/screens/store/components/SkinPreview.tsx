import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SkinId } from '@/domain/entitlements/products';
import { formatBpmWithUnit } from '@/i18n/format';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { PaletteContext } from '@/ui/theme/PaletteContext';
import { SKINS } from '@/ui/theme/skins';
import { RADII } from '@/ui/theme/tokens';
import { VinylDisc } from '@/ui/VinylDisc';

const EXAMPLE_BPM = 128;

type SkinPreviewProps = { skinId: SkinId };

/** A picture of Player in the skin. */
export function SkinPreview({ skinId }: SkinPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { palette, vinyl } = SKINS[skinId];
  return (
    <PaletteContext value={palette}>
      <View
        accessible
        role="img"
        aria-label={t(`skins.${skinId}`)}
        style={[styles.preview, { backgroundColor: palette.background }]}
      >
        <VinylDisc vinyl={vinyl} size={180} />
        <Card radius="pill" style={[layout.spacedRow, styles.controls]}>
          <AppText variant="screenTitle">{formatBpmWithUnit(EXAMPLE_BPM)}</AppText>
          <View style={[layout.center, styles.playButton, { backgroundColor: palette.accent }]}>
            <Icon name="play" color="onAccent" isFilled />
          </View>
        </Card>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: 20, padding: 20, borderRadius: RADII.largeCard },
  controls: { alignSelf: 'stretch', padding: 10, paddingLeft: 24 },
  playButton: { width: 56, height: 56, borderRadius: 28 },
});
