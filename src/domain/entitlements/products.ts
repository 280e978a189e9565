export const PAID_SKIN_IDS = ['skin_neon', 'skin_gold', 'skin_linen'] as const;
export const SKIN_IDS = ['default', ...PAID_SKIN_IDS] as const;
export const ADD_ON_IDS = ['timer', 'countdown'] as const;
export const PRODUCT_IDS = ['ad_free', ...ADD_ON_IDS, ...PAID_SKIN_IDS] as const;

export type SkinId = (typeof SKIN_IDS)[number];
export type ProductId = (typeof PRODUCT_IDS)[number];

export function isProductId(value: string): value is ProductId {
  return PRODUCT_IDS.some((productId) => productId === value);
}
