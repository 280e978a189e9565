import type { ProductId } from '@/domain/entitlements/products';

export type Billing = {
  getEntitlements: () => Promise<ProductId[]>;
};
