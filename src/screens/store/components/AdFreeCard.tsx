import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canCreatePlaylist } from '@/application/purchases/access';
import { useContextState } from '@/hooks/useStoreState';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { PurchaseButton } from './PurchaseButton';

const BENEFITS = ['playlists', 'offline', 'noAds'] as const;

type AdFreeCardProps = { isHighlighted: boolean };

export function AdFreeCard({ isHighlighted }: AdFreeCardProps): ReactElement {
  const { t } = useTranslation();
  const isLimitReached = !useContextState(canCreatePlaylist);
  const name = t('products.ad_free.name');

  return (
    <Card
      testID="product-ad_free"
      isInverse
      radius="largeCard"
      isHighlighted={isHighlighted}
      style={styles.card}
    >
      <View>
        <AppText variant="overline">{t('store.oneTime')}</AppText>
        <AppText variant="screenTitle" role="heading">
          {name}
        </AppText>
      </View>
      {isLimitReached && <AppText color="accentText">{t('errors.playlistLimitReached')}</AppText>}
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={layout.row}>
          <Icon name="check" size={18} color="accentText" />
          <AppText style={layout.fill}>{t(`store.benefits.${benefit}`)}</AppText>
        </View>
      ))}
      <PurchaseButton productId="ad_free" name={name} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12, padding: 20 } });
