import { PRODUCT_IDS, type ProductId } from '@/domain/entitlements/products';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { Billing, BillingEvent, PurchaseOutcome } from '@/services/billing/Billing';
import { createEmitter } from '@/services/emitter';
import type { KeyValueStorage } from '@/services/key-value-storage/KeyValueStorage';

export const FAKE_BILLING_MODES = [
  'success',
  'cancel',
  'refusal',
  'pending',
  'refund',
  'slow',
  'unreachable',
] as const;

type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

/** An `unsynchronized` product belongs to the account, but this device has not restored it. */
type ProductStatus = 'owned' | 'pending' | 'unsynchronized' | 'refunded';

export type FakeBilling = Billing & {
  getMode: () => FakeBillingMode;
  setMode: (mode: FakeBillingMode) => void;
  getProductIds: (status: ProductStatus) => ProductId[];
  approvePendingPurchases: () => void;
  refundProduct: (productId: ProductId) => void;
  /** Adds a purchase that only `restore` finds. */
  purchaseOnOtherDevice: (productId: ProductId) => void;
};

const MODE_KEY = 'fakeBilling/mode';
const PRODUCT_KEY_PREFIX = 'fakeBilling/products/';
const SLOW_RESPONSE_DELAY_MS = 3000;
const REFUND_DELAY_MS = 3000;

const DISPLAY_PRICES: Record<ProductId, string> = {
  ad_free: '$9.99',
  timer: '$4.99',
  countdown: '$4.99',
  skin_neon: '$1.99',
  skin_gold: '$1.99',
  skin_linen: '$1.99',
};

/** Keeps its mode and the account's purchases in `storage`, so that both survive a reload. */
export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
  const emitter = createEmitter<BillingEvent>();

  function getMode(): FakeBillingMode {
    return FAKE_BILLING_MODES.find((mode) => mode === storage.getString(MODE_KEY)) ?? 'success';
  }

  function getProductIds(status: ProductStatus): ProductId[] {
    return PRODUCT_IDS.filter(
      (productId) => storage.getString(PRODUCT_KEY_PREFIX + productId) === status,
    );
  }

  function setStatus(productId: ProductId, status: ProductStatus): void {
    storage.setString(PRODUCT_KEY_PREFIX + productId, status);
  }

  function refundProduct(productId: ProductId): void {
    setStatus(productId, 'refunded');
    emitter.emit({ type: 'refunded', productId });
  }

  function processPurchase(productId: ProductId): PurchaseOutcome {
    if (getProductIds('owned').includes(productId)) return 'purchased';

    const mode = getMode();
    if (mode === 'cancel') return 'cancelled';
    if (mode === 'refusal') return 'refused';
    if (mode === 'pending') {
      setStatus(productId, 'pending');
      return 'pending';
    }
    if (mode === 'refund') setTimeout(() => refundProduct(productId), REFUND_DELAY_MS);
    setStatus(productId, 'owned');
    return 'purchased';
  }

  async function simulateRequest<Value>(
    createResponse: () => Value,
  ): Promise<Result<Value, 'unavailable'>> {
    const mode = getMode();
    if (mode === 'unreachable') return createFailure('unavailable');
    if (mode === 'slow') {
      await new Promise<void>((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
    }
    return createSuccess(createResponse());
  }

  return {
    getProducts: (productIds) =>
      simulateRequest(() =>
        productIds.map((productId) => ({ productId, displayPrice: DISPLAY_PRICES[productId] })),
      ),
    purchase: async (productId) => {
      const result = await simulateRequest(() => processPurchase(productId));
      return result.ok ? result.value : result.error;
    },
    restore: () =>
      simulateRequest(() => {
        getProductIds('unsynchronized').forEach((productId) => setStatus(productId, 'owned'));
        return getProductIds('owned');
      }),
    getEntitlements: () => simulateRequest(() => getProductIds('owned')),
    subscribe: emitter.subscribe,
    getMode,
    setMode: (mode) => storage.setString(MODE_KEY, mode),
    getProductIds,
    approvePendingPurchases: () => {
      for (const productId of getProductIds('pending')) {
        setStatus(productId, 'owned');
        emitter.emit({ type: 'purchased', productId });
      }
    },
    refundProduct,
    purchaseOnOtherDevice: (productId) => setStatus(productId, 'unsynchronized'),
  };
}
