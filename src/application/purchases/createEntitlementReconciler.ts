import type { AppContext } from '@/application/AppContext';
import { createEntitlementCache, upsertEntitlements } from '@/domain/entitlements/entitlementCache';
import { PRODUCT_IDS, type ProductId } from '@/domain/entitlements/products';
import type { Result } from '@/domain/result';
import type { BillingEvent } from '@/services/billing/Billing';
import { getEntitlementCache, setEntitlementCache } from './entitlementState';

type EntitlementReconciler = {
  applyEvent: (event: BillingEvent) => void;
  /** Runs `queryOwnedProducts`, applies its result to the cache, and returns that result. */
  applyQuery: <Reason extends string>(
    queryOwnedProducts: () => Promise<Result<ProductId[], Reason>>,
  ) => Promise<Result<ProductId[], Reason>>;
};

/**
 * Applies store responses, which may arrive out of order. An event takes a sequence number on
 * arrival, and a query at its start. A query never overwrites a later grant or refund.
 */
export function createEntitlementReconciler(context: AppContext): EntitlementReconciler {
  const { clock, networkMonitor } = context.services;
  const rowSequenceNumbers = new Map<ProductId, number>();
  let latestSequenceNumber = 0;

  return {
    applyEvent: ({ type, productId }) => {
      rowSequenceNumbers.set(productId, ++latestSequenceNumber);
      const row = { productId, owned: type === 'purchased', verifiedAt: clock.getEpochMs() };
      setEntitlementCache(context, upsertEntitlements(getEntitlementCache(context), [row]));
    },

    applyQuery: async (queryOwnedProducts) => {
      const sequenceNumber = ++latestSequenceNumber;
      const [wasOnline, result] = await Promise.all([
        networkMonitor.isOnline(),
        queryOwnedProducts(),
      ]);
      if (!result.ok) return result;

      // Offline, a store answers from a local cache that may omit owned products.
      const isAuthoritative = wasOnline && (await networkMonitor.isOnline());
      const verifiedAt = clock.getEpochMs();
      const rows = (isAuthoritative ? PRODUCT_IDS : result.value)
        .filter((productId) => (rowSequenceNumbers.get(productId) ?? 0) < sequenceNumber)
        .map((productId) => ({ productId, owned: result.value.includes(productId), verifiedAt }));
      // An absence takes no precedence: an earlier restore may still be waiting for a sign-in.
      for (const { productId, owned } of rows) {
        if (owned) rowSequenceNumbers.set(productId, sequenceNumber);
      }

      const cache = upsertEntitlements(getEntitlementCache(context), rows);
      setEntitlementCache(
        context,
        isAuthoritative ? createEntitlementCache(verifiedAt, cache.entitlements) : cache,
      );
      return result;
    },
  };
}
