import { shallow } from 'zustand/vanilla/shallow';
import type { AppContext } from '@/application/AppContext';
import { saveSingleton } from '@/application/storage/saveRecords';
import {
  createEntitlementCache,
  getOwnedProductIds,
  type EntitlementCache,
} from '@/domain/entitlements/entitlementCache';
import { advanceClockCheckpoint } from '@/domain/entitlements/offlineGracePeriod';
import { isSessionActive } from './access';

/** Returns the cache in memory, else the stored one, else the empty cache of a first launch. */
export function getEntitlementCache({ services, stores }: AppContext): EntitlementCache {
  return (
    stores.purchases.getState().entitlementCache ??
    stores.records.getState().entitlementCache ??
    createEntitlementCache(services.clock.getEpochMs())
  );
}

/** Publishes and stores `entitlementCache`. No product is deactivated during a session. */
export function setEntitlementCache(context: AppContext, entitlementCache: EntitlementCache): void {
  const { activeProductIds, pendingProductIds } = context.stores.purchases.getState();
  const ownedProductIds = getOwnedProductIds(entitlementCache);
  const retainedProductIds = isSessionActive(context) ? activeProductIds : [];
  const nextProductIds = new Set([...ownedProductIds, ...retainedProductIds]);

  context.stores.purchases.setState({
    entitlementCache,
    // Subscribers compare this set by reference.
    activeProductIds: shallow(activeProductIds, nextProductIds) ? activeProductIds : nextProductIds,
    pendingProductIds: new Set(
      [...pendingProductIds].filter((productId) => !ownedProductIds.includes(productId)),
    ),
  });
  // A failed write loses nothing: the store keeps the purchase, and the next call writes again.
  saveSingleton(context, 'entitlementCache', entitlementCache);
}

/** Records a clock reading in the cache and recomputes the active products from it. */
export function synchronizeEntitlementState(context: AppContext): void {
  const cache = getEntitlementCache(context);
  const clockCheckpoint = advanceClockCheckpoint(cache, context.services.clock.getEpochMs());
  setEntitlementCache(context, { ...cache, clockCheckpoint });
}
