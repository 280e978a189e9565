import type { ProductId } from './products';

export type Entitlement = {
  productId: ProductId;
  owned: boolean;
  verifiedAt: number;
};

export type EntitlementCache = {
  /** Time of the last successful store query, or of the first launch. */
  verifiedAt: number;
  entitlements: Entitlement[];
};
