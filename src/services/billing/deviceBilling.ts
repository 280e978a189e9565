import { StoreBilling, type NativeTransaction } from '@modules/store-billing';
import { Platform } from 'react-native';
import { isProductId, type ProductId } from '@/domain/entitlements/products';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { createEmitter } from '@/services/emitter';
import type { Billing, BillingEvent, PurchaseOutcome, StoreProduct } from './Billing';

/** Converts a rejection of `request` to a typed failure. */
async function catchStoreError<Value>(
  request: Promise<Value>,
): Promise<Result<Value, 'unavailable'>> {
  try {
    return createSuccess(await request);
  } catch (error) {
    console.warn('StoreBilling request failed', error);
    return createFailure('unavailable');
  }
}

function isVerifiedPurchase({ state, isVerified }: NativeTransaction): boolean {
  return isVerified && state === 'purchased';
}

/**
 * Google Play refunds a purchase that is not acknowledged in 3 days. After a failure the store
 * still lists the transaction as unfinished, so the next query retries it.
 */
function finishTransactions(transactions: readonly NativeTransaction[]): void {
  for (const { transactionId, state, isVerified, isFinished } of transactions) {
    if (isVerified && !isFinished && state !== 'pending') {
      void catchStoreError(StoreBilling.finishTransaction(transactionId));
    }
  }
}

async function queryProducts(productIds: readonly ProductId[]): Promise<StoreProduct[]> {
  const products = await StoreBilling.getProducts(productIds);
  return products.filter((product): product is StoreProduct => isProductId(product.productId));
}

async function queryOwnedProductIds(): Promise<ProductId[]> {
  const transactions = await StoreBilling.getTransactions();
  finishTransactions(transactions);
  return transactions
    .filter(isVerifiedPurchase)
    .map(({ productId }) => productId)
    .filter(isProductId);
}

async function runPurchaseFlow(productId: ProductId): Promise<PurchaseOutcome> {
  const result = await StoreBilling.purchase(productId);
  if (result.status !== 'completed' && result.status !== 'alreadyOwned') return result.status;

  // Google Play also answers `alreadyOwned` for a purchase whose payment is still pending.
  const transactions =
    result.status === 'completed' ? result.transactions : await StoreBilling.getTransactions();
  finishTransactions(transactions);

  const productTransactions = transactions.filter(
    (transaction) => transaction.productId === productId,
  );
  if (productTransactions.some(isVerifiedPurchase)) return 'purchased';
  return productTransactions.some(({ state }) => state === 'pending') ? 'pending' : 'refused';
}

/** Resolves to false if the query fails. */
async function isProductOwned(productId: ProductId): Promise<boolean> {
  const result = await catchStoreError(queryOwnedProductIds());
  return result.ok && result.value.includes(productId);
}

async function purchaseProduct(productId: ProductId): Promise<PurchaseOutcome> {
  const result = await catchStoreError(runPurchaseFlow(productId));
  if (result.ok) return result.value;
  // A store can report an error after it has taken the payment.
  return (await isProductOwned(productId)) ? 'purchased' : result.error;
}

async function restorePurchases(): Promise<Result<ProductId[], 'unavailable' | 'cancelled'>> {
  // Google Play synchronises the account by itself.
  if (Platform.OS === 'ios') {
    const result = await catchStoreError(StoreBilling.synchronizeAccount());
    if (!result.ok) return result;
    if (result.value === 'cancelled') return createFailure('cancelled');
  }
  return catchStoreError(queryOwnedProductIds());
}

export function createDeviceBilling(): Billing {
  const emitter = createEmitter<BillingEvent>();

  /** The account may own the product through another transaction, such as a second purchase. */
  async function handleRevocation(productId: ProductId): Promise<void> {
    if (!(await isProductOwned(productId))) emitter.emit({ type: 'refunded', productId });
  }

  StoreBilling.addListener('onTransactionUpdate', (transaction) => {
    const { productId, state, isVerified } = transaction;
    if (!isVerified || !isProductId(productId)) return;

    if (state === 'purchased') emitter.emit({ type: 'purchased', productId });
    if (state === 'revoked') void handleRevocation(productId);
    finishTransactions([transaction]);
  });

  return {
    getProducts: (productIds) => catchStoreError(queryProducts(productIds)),
    purchase: purchaseProduct,
    restore: restorePurchases,
    getEntitlements: () => catchStoreError(queryOwnedProductIds()),
    subscribe: emitter.subscribe,
  };
}
