import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addOnAdSlot } from '@/components/addOnAdSlot';
import type { AdSlot } from '@/components/AdSlot';
import { AppText } from '@/ui/AppText';
import { layout } from '@/ui/layout';
import { usePalette } from '@/ui/theme/PaletteContext';

function PlaceholderBanner(): ReactElement {
  return (
    <View style={[layout.center, styles.banner, { backgroundColor: usePalette().surfaceVariant }]}>
      <AppText variant="caption">Test banner</AppText>
    </View>
  );
}

/** The slots that the dev menu offers. `release` is the one that `index.ts` passes in. */
export const AD_SLOTS = {
  release: addOnAdSlot,
  placeholder: { Banner: PlaceholderBanner },
  none: { Banner: () => null },
} satisfies Record<string, AdSlot>;

const styles = StyleSheet.create({ banner: { height: 50, borderRadius: 12 } });
