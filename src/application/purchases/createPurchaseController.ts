import type { AppContext } from '@/application/AppContext';
import type { ProductId } from '@/domain/entitlements/products';
import type { PurchaseOutcome } from '@/services/billing/Billing';
import { isSessionActive } from './access';
import { createCatalogLoader } from './createCatalogLoader';
import { createEntitlementReconciler } from './createEntitlementReconciler';
import { synchronizeEntitlementState } from './entitlementState';
import { observeNetwork } from './observeNetwork';
import { runBillingRequest } from './runBillingRequest';

type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled' | 'unavailable';

/** Each promise resolves when the store answers, also after the timeout. None rejects. */
export type PurchaseController = {
  loadProducts: () => Promise<void>;
  purchaseProduct: (productId: ProductId) => Promise<PurchaseOutcome | 'busy'>;
  restorePurchases: () => Promise<RestoreOutcome | 'busy'>;
};

/** Calls `listener` when the value of `isSessionActive` changes. */
function observeSessionActivity(context: AppContext, listener: () => void): void {
  let wasSessionActive = isSessionActive(context);

  function handleStateChange(): void {
    if (isSessionActive(context) === wasSessionActive) return;
    wasSessionActive = !wasSessionActive;
    listener();
  }

  context.stores.playback.subscribe(handleStateChange);
  context.stores.timer.subscribe(handleStateChange);
}

function setPurchasePending(
  { stores }: AppContext,
  productId: ProductId,
  isPending: boolean,
): void {
  const pendingProductIds = new Set(stores.purchases.getState().pendingProductIds);
  if (isPending) pendingProductIds.add(productId);
  else pendingProductIds.delete(productId);
  stores.purchases.setState({ pendingProductIds });
}

/** Requires the records to be loaded. The cached entitlements are active when it returns. */
export function createPurchaseController(context: AppContext): PurchaseController {
  const { services, stores } = context;
  const reconciler = createEntitlementReconciler(context);
  const loadProducts = createCatalogLoader(context);

  function refreshEntitlements(): void {
    void reconciler.applyQuery(services.billing.getEntitlements);
  }

  async function sendPurchase(productId: ProductId): Promise<PurchaseOutcome> {
    const outcome = await services.billing.purchase(productId);
    if (outcome === 'purchased') reconciler.applyEvent({ type: 'purchased', productId });
    setPurchasePending(context, productId, outcome === 'pending');
    return outcome;
  }

  async function sendRestore(): Promise<RestoreOutcome> {
    const result = await reconciler.applyQuery(services.billing.restore);
    if (!result.ok) return result.error;
    return result.value.length > 0 ? 'restored' : 'nothingToRestore';
  }

  synchronizeEntitlementState(context);
  observeNetwork(context);
  observeSessionActivity(context, () => synchronizeEntitlementState(context));
  services.billing.subscribe(reconciler.applyEvent);
  services.appLifecycle.subscribe((event) => {
    synchronizeEntitlementState(context);
    if (event === 'foreground') refreshEntitlements();
  });
  stores.network.subscribe(({ isOnline }, previousState) => {
    if (!isOnline || previousState.isOnline) return;
    refreshEntitlements();
    if (stores.purchases.getState().catalog.status === 'unavailable') void loadProducts();
  });
  refreshEntitlements();

  return {
    loadProducts,
    purchaseProduct: (productId) =>
      runBillingRequest(context, productId, () => sendPurchase(productId)),
    restorePurchases: () => runBillingRequest(context, 'restore', sendRestore),
  };
}
