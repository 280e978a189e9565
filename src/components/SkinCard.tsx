import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SkinId } from '@/domain/entitlements/products';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { ScalePressable, type ScalePressableProps } from '@/ui/ScalePressable';
import { SKINS } from '@/ui/theme/skins';
import { VinylDisc } from '@/ui/VinylDisc';

type SkinCardProps = ScalePressableProps & {
  skinId: SkinId;
  description?: string;
  isHighlighted: boolean;
};

/** Three cards fill a wrapping row. */
export function SkinCard({
  skinId,
  description,
  isHighlighted,
  ...pressableProps
}: SkinCardProps): ReactElement {
  const { t } = useTranslation();
  const { palette, vinyl } = SKINS[skinId];
  return (
    <ScalePressable {...pressableProps} style={styles.pressable}>
      <Card radius="row" isHighlighted={isHighlighted} style={styles.card}>
        <View style={[layout.center, styles.preview, { backgroundColor: palette.background }]}>
          <VinylDisc vinyl={vinyl} size={68} />
        </View>
        <AppText variant="bodyBold" isCentered>
          {t(`skins.${skinId}`)}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" isCentered>
            {description}
          </AppText>
        )}
      </Card>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  pressable: { flexGrow: 1, flexBasis: '30%', maxWidth: '32%', alignSelf: 'stretch' },
  card: { flexGrow: 1, padding: 8 },
  preview: { height: 88, marginBottom: 6, borderRadius: 14 },
});
