import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ADD_ON_IDS } from '@/domain/entitlements/products';
import { useStoreState } from '@/hooks/useStoreState';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { ScalePressable } from '@/ui/ScalePressable';
import { usePalette } from '@/ui/theme/PaletteContext';
import { RADII } from '@/ui/theme/tokens';
import { TitleBlock } from '@/ui/TitleBlock';
import type { AdSlot } from './AdSlot';

function AddOnBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const productId = useStoreState(
    'purchases',
    ({ activeProductIds }) => ADD_ON_IDS.find((id) => !activeProductIds.has(id)) ?? 'ad_free',
  );
  return (
    <ScalePressable
      onPress={() => navigation.navigate('Store', { productId })}
      style={[layout.row, styles.banner, { backgroundColor: usePalette().surfaceVariant }]}
    >
      <Badge label={t('store.adLabel')} />
      <TitleBlock
        title={t(`products.${productId}.name`)}
        subtitle={t(`products.${productId}.description`)}
        titleVariant="captionBold"
      />
      <Icon name="chevronRight" size={18} />
    </ScalePressable>
  );
}

/** Advertises the first of the app's own add-ons that the user does not own. */
export const addOnAdSlot: AdSlot = { Banner: AddOnBanner };

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: 8, borderRadius: RADII.input },
});
