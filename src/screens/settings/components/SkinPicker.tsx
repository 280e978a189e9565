import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getEffectiveSkinId } from '@/application/purchases/access';
import { SkinCard } from '@/components/SkinCard';
import { isSkinOwned } from '@/domain/entitlements/accessRules';
import { PAID_SKIN_IDS, SKIN_IDS } from '@/domain/entitlements/products';
import { useUpdateSettings } from '@/hooks/useRecords';
import { useContextState, useStoreState } from '@/hooks/useStoreState';
import { Chip } from '@/ui/Chip';
import { layout } from '@/ui/layout';

export function SkinPicker(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const activeSkinId = useContextState(getEffectiveSkinId);
  const activeProductIds = useStoreState('purchases', (state) => state.activeProductIds);
  const unownedSkinId = PAID_SKIN_IDS.find((skinId) => !activeProductIds.has(skinId));

  return (
    <View style={layout.wrappingRow}>
      {SKIN_IDS.filter((skinId) => isSkinOwned(activeProductIds, skinId)).map((skinId) => (
        <SkinCard
          key={skinId}
          skinId={skinId}
          role="radio"
          aria-checked={skinId === activeSkinId}
          isHighlighted={skinId === activeSkinId}
          onPress={() => updateSettings({ activeSkin: skinId })}
        />
      ))}
      {unownedSkinId && (
        <Chip
          icon="shoppingBag"
          label={t('settings.moreSkins')}
          onPress={() => navigation.navigate('Store', { productId: unownedSkinId })}
        />
      )}
    </View>
  );
}
