import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { AppScreen } from '@/components/AppScreen';
import { NavigationHeader } from '@/components/NavigationHeader';
import { ADD_ON_IDS, PAID_SKIN_IDS, type ProductId } from '@/domain/entitlements/products';
import { MiniPlayer } from '@/features/mini-player/MiniPlayer';
import { useApplication } from '@/hooks/useApplication';
import type { ScreenProps } from '@/navigation/routes';
import { layout } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { AddOnCard } from './components/AddOnCard';
import { AdFreeCard } from './components/AdFreeCard';
import { RestoreButton } from './components/RestoreButton';
import { SkinOffer } from './components/SkinOffer';
import { CatalogSpinner, StoreNotice } from './components/StoreStatus';

export function StoreScreen({ route }: ScreenProps<'Store'>): ReactElement {
  const { t } = useTranslation();
  const { purchases } = useApplication();
  const scrollViewRef = useRef<ScrollView>(null);
  const requestedId = route.params.productId;

  useEffect(() => void purchases.loadProducts(), [purchases]);

  function scrollToRequestedSection(
    productIds: readonly ProductId[],
    event: LayoutChangeEvent,
  ): void {
    if (requestedId === undefined || !productIds.includes(requestedId)) return;
    scrollViewRef.current?.scrollTo({ y: event.nativeEvent.layout.y, animated: false });
  }

  return (
    <AppScreen
      header={
        <NavigationHeader title={t('store.title')}>
          <CatalogSpinner />
        </NavigationHeader>
      }
      footer={<MiniPlayer />}
    >
      <StoreNotice />
      <ScrollView ref={scrollViewRef} contentContainerStyle={[layout.listContent, layout.column]}>
        <AdFreeCard isHighlighted={requestedId === 'ad_free'} />
        <Section
          title={t('store.addOns')}
          onLayout={(event) => scrollToRequestedSection(ADD_ON_IDS, event)}
        >
          {ADD_ON_IDS.map((productId) => (
            <AddOnCard
              key={productId}
              productId={productId}
              isHighlighted={requestedId === productId}
            />
          ))}
        </Section>
        <Section
          title={t('store.skins')}
          onLayout={(event) => scrollToRequestedSection(PAID_SKIN_IDS, event)}
        >
          <View style={layout.wrappingRow}>
            {PAID_SKIN_IDS.map((skinId) => (
              <SkinOffer key={skinId} skinId={skinId} isHighlighted={requestedId === skinId} />
            ))}
          </View>
        </Section>
        <RestoreButton />
      </ScrollView>
    </AppScreen>
  );
}
