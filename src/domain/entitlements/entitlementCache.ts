import type { ProductId } from './products';

export type Entitlement = {
  productId: ProductId;
  owned: boolean;
  verifiedAt: number;
};

export type ClockCheckpoint = {
  /** The most recent reading of the device clock. */
  epochMs: number;
  /** The time counted since `verifiedAt`. It does not decrease when the clock is moved back. */
  elapsedMs: number;
};

export type EntitlementCache = {
  /** Time of the last successful store query, or of the first launch. */
  verifiedAt: number;
  /** Absent until the clock is first read after `verifiedAt`. */
  clockCheckpoint?: ClockCheckpoint;
  entitlements: Entitlement[];
};

export function createEntitlementCache(
  verifiedAt: number,
  entitlements: Entitlement[] = [],
): EntitlementCache {
  return { verifiedAt, entitlements };
}

export function getOwnedProductIds(cache: EntitlementCache): ProductId[] {
  return cache.entitlements.filter(({ owned }) => owned).map(({ productId }) => productId);
}

/** Inserts each of `entitlements`, or replaces the row with the same `productId`. */
export function upsertEntitlements(
  cache: EntitlementCache,
  entitlements: readonly Entitlement[],
): EntitlementCache {
  const rowsByProductId = new Map(
    [...cache.entitlements, ...entitlements].map((row) => [row.productId, row]),
  );
  return { ...cache, entitlements: [...rowsByProductId.values()] };
}
