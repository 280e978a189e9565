import type { ProductId } from '@/domain/entitlements/products';

export type PurchaseState = {
  /** The products in force. A refunded product stays until playback and the timer stop. */
  activeProductIds: ReadonlySet<ProductId>;
};

export const INITIAL_PURCHASE_STATE: PurchaseState = { activeProductIds: new Set() };
