import type { ProductId } from '@/domain/entitlements/products';
import type { Result } from '@/domain/result';
import type { Subscribe } from '@/services/emitter';

export type StoreProduct = {
  productId: ProductId;
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
};

/** `pending` awaits an approval or a payment and grants nothing until a `purchased` event. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused' | 'unavailable';

export type BillingEvent = { type: 'purchased' | 'refunded'; productId: ProductId };

/** One-time purchases in the platform's store. No method rejects, and none has a timeout. */
export type Billing = {
  /** Omits the products that the store does not offer. */
  getProducts: (productIds: readonly ProductId[]) => Promise<Result<StoreProduct[], 'unavailable'>>;
  /** Resolves with `purchased`, without a charge, if the account already owns the product. */
  purchase: (productId: ProductId) => Promise<PurchaseOutcome>;
  /** Synchronises with the store account, which may prompt for sign-in. Returns what it owns. */
  restore: () => Promise<Result<ProductId[], 'unavailable' | 'cancelled'>>;
  /** Returns the owned products without a prompt. Offline, the list may be incomplete. */
  getEntitlements: () => Promise<Result<ProductId[], 'unavailable'>>;
  /** Emits refunds, and purchases that complete outside a `purchase` call. */
  subscribe: Subscribe<BillingEvent>;
};
