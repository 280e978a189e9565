import type { EntitlementCache } from '@/domain/entitlements/entitlementCache';
import type { ProductId } from '@/domain/entitlements/products';

export type Catalog =
  | { status: 'loading' | 'unavailable' }
  /** A product that the store does not offer has no entry in `displayPrices`. */
  | { status: 'loaded'; displayPrices: ReadonlyMap<ProductId, string> };

export type BillingRequest = {
  target: ProductId | 'restore';
  /** A request that has timed out shows no spinner and blocks no other, but may still complete. */
  hasTimedOut: boolean;
};

export type PurchaseState = {
  /** The products in force. A refunded product stays until playback and the timer stop. */
  activeProductIds: ReadonlySet<ProductId>;
  /** Newer than the stored record after a failed write. Null until the controller starts. */
  entitlementCache: EntitlementCache | null;
  catalog: Catalog;
  /** The most recent purchase or restore that the store has not answered. */
  billingRequest: BillingRequest | null;
  /** Purchases that await an approval or a payment. The stores do not report a rejection. */
  pendingProductIds: ReadonlySet<ProductId>;
};

export const INITIAL_PURCHASE_STATE: PurchaseState = {
  activeProductIds: new Set(),
  entitlementCache: null,
  catalog: { status: 'loading' },
  billingRequest: null,
  pendingProductIds: new Set(),
};
