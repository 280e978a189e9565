import type { AppContext } from '@/application/AppContext';
import { PRODUCT_IDS } from '@/domain/entitlements/products';
import type { Catalog } from '@/stores/purchaseState';
import { awaitBillingRequest } from './billingTimeout';

const UNAVAILABLE_CATALOG: Catalog = { status: 'unavailable' };

async function fetchCatalog({ services }: AppContext): Promise<Catalog> {
  if (!(await services.networkMonitor.isOnline())) return UNAVAILABLE_CATALOG;

  const result = await services.billing.getProducts(PRODUCT_IDS);
  if (!result.ok || result.value.length === 0) return UNAVAILABLE_CATALOG;

  const displayPrices = new Map(
    result.value.map(({ productId, displayPrice }) => [productId, displayPrice]),
  );
  return { status: 'loaded', displayPrices };
}

/** Returns a function that loads the catalog. Each call supersedes the previous one. */
export function createCatalogLoader(context: AppContext): () => Promise<void> {
  let latestRequestId = 0;

  return async () => {
    const requestId = ++latestRequestId;

    function setCatalog(catalog: Catalog): void {
      if (requestId === latestRequestId) context.stores.purchases.setState({ catalog });
    }

    setCatalog({ status: 'loading' });
    const request = fetchCatalog(context);
    setCatalog(await awaitBillingRequest(request, () => setCatalog(UNAVAILABLE_CATALOG)));
  };
}
