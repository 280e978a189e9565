import { useTranslation } from 'react-i18next';
import { showToast } from '@/application/showToast';
import type { ProductId } from '@/domain/entitlements/products';
import { useApplication } from '@/hooks/useApplication';
import { useStoreState } from '@/hooks/useStoreState';

type ProductOffer = {
  /** "Owned", "Pending" or the price. Undefined while the store has not given a price. */
  statusText: string | undefined;
  isOwned: boolean;
  isPurchasing: boolean;
  /** Resolves to whether the product was bought. Shows the outcome as a toast. */
  purchaseProduct: () => Promise<boolean>;
};

export function useProductOffer(productId: ProductId): ProductOffer {
  const { t } = useTranslation();
  const application = useApplication();
  const { activeProductIds, pendingProductIds, catalog, billingRequest } = useStoreState(
    'purchases',
    (state) => state,
  );
  const isOwned = activeProductIds.has(productId);

  function getStatusText(): string | undefined {
    if (isOwned) return t('store.owned');
    if (pendingProductIds.has(productId)) return t('store.pending');
    return catalog.status === 'loaded' ? catalog.displayPrices.get(productId) : undefined;
  }

  async function purchaseProduct(): Promise<boolean> {
    const outcome = await application.purchases.purchaseProduct(productId);
    if (outcome !== 'busy') showToast(application, { message: t(`store.outcomes.${outcome}`) });
    return outcome === 'purchased';
  }

  const isPurchasing = billingRequest?.target === productId && !billingRequest.hasTimedOut;
  return { statusText: getStatusText(), isOwned, isPurchasing, purchaseProduct };
}
