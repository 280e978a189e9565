import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ProductId } from '@/domain/entitlements/products';
import { joinDetails } from '@/i18n/format';
import { useProductOffer } from '@/screens/store/useProductOffer';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Spinner } from '@/ui/Spinner';

type PurchaseButtonProps = {
  productId: ProductId;
  name: string;
  isCompact?: boolean;
  onPurchased?: () => void;
};

/** Shows "Owned", or the price as a button. Shows nothing while the store has not given a price. */
export function PurchaseButton({
  productId,
  name,
  isCompact = false,
  onPurchased,
}: PurchaseButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { statusText, isOwned, isPurchasing, purchaseProduct } = useProductOffer(productId);
  if (statusText === undefined) return null;
  if (isOwned) {
    return (
      <View style={layout.compactRow}>
        <Icon name="circleCheck" size={18} color="success" />
        <AppText variant={isCompact ? 'captionBold' : 'heading'} color="success">
          {statusText}
        </AppText>
      </View>
    );
  }

  const buttonProps = {
    label: statusText,
    'aria-label': joinDetails(t('store.buyNamed', { name }), statusText),
    onPress: () => void purchaseProduct().then((isPurchased) => isPurchased && onPurchased?.()),
  };
  if (!isCompact) return <Button {...buttonProps} isBusy={isPurchasing} />;
  return isPurchasing ? (
    <Spinner label={t('store.loading')} />
  ) : (
    <Chip {...buttonProps} variant="inverse" />
  );
}
