import { StoreBilling } from '@modules/store-billing';
import { Platform } from 'react-native';
import { createDeviceBilling } from '@/services/billing/deviceBilling';

jest.mock('@modules/store-billing', () => ({
  StoreBilling: {
    addListener: jest.fn(),
    getProducts: jest.fn(),
    purchase: jest.fn(),
    synchronizeAccount: jest.fn(),
    getTransactions: jest.fn(),
    finishTransaction: jest.fn(),
  },
}));
jest.useFakeTimers();

const STORE_ERROR = new Error('Google Play Billing returned responseCode -1');
const UNAVAILABLE = { ok: false, error: 'unavailable' };

let billing;

function createTransaction(overrides = {}) {
  return {
    transactionId: 'transaction-1',
    productId: 'timer',
    state: 'purchased',
    isVerified: true,
    isFinished: false,
    ...overrides,
  };
}

function mockCompletedPurchase(overrides) {
  const transactions = [createTransaction(overrides)];
  StoreBilling.purchase.mockResolvedValue({ status: 'completed', transactions });
}

function mockAccountTransaction(overrides) {
  StoreBilling.getTransactions.mockResolvedValue([createTransaction(overrides)]);
}

/** Emits a native transaction update and returns the adapter's resulting events. */
async function emitTransactionUpdate(overrides) {
  const events = [];
  billing.subscribe((event) => events.push(event));
  const [, nativeListener] = StoreBilling.addListener.mock.lastCall;
  nativeListener(createTransaction(overrides));
  await jest.runAllTimersAsync();
  return events;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(console, 'warn').mockImplementation();
  StoreBilling.getTransactions.mockResolvedValue([]);
  StoreBilling.finishTransaction.mockResolvedValue(undefined);
  StoreBilling.synchronizeAccount.mockResolvedValue('completed');
  billing = createDeviceBilling();
});

describe('getProducts', () => {
  it("returns the offered products with the store's price format", async () => {
    StoreBilling.getProducts.mockResolvedValue([{ productId: 'timer', displayPrice: '4,99 €' }]);

    expect(await billing.getProducts(['timer', 'countdown'])).toEqual({
      ok: true,
      value: [{ productId: 'timer', displayPrice: '4,99 €' }],
    });
  });

  it('returns unavailable when the store rejects', async () => {
    StoreBilling.getProducts.mockRejectedValue(STORE_ERROR);

    expect(await billing.getProducts(['timer'])).toEqual(UNAVAILABLE);
  });
});

describe('purchase', () => {
  it.each([
    ['a verified transaction', 'purchased', {}],
    ['an unverified transaction', 'refused', { isVerified: false }],
    ['a pending transaction', 'pending', { state: 'pending' }],
    ['a transaction of another product', 'refused', { productId: 'countdown' }],
  ])('maps %s to %s', async (_description, expected, overrides) => {
    mockCompletedPurchase(overrides);

    expect(await billing.purchase('timer')).toBe(expected);
  });

  it.each(['pending', 'cancelled', 'refused'])('returns the native status %s', async (status) => {
    StoreBilling.purchase.mockResolvedValue({ status });

    expect(await billing.purchase('timer')).toBe(status);
  });

  it('returns unavailable when the store rejects', async () => {
    StoreBilling.purchase.mockRejectedValue(STORE_ERROR);

    expect(await billing.purchase('timer')).toBe('unavailable');
  });

  it('succeeds when the store rejects after it has taken the payment', async () => {
    StoreBilling.purchase.mockRejectedValue(STORE_ERROR);
    mockAccountTransaction();

    expect(await billing.purchase('timer')).toBe('purchased');
  });

  it.each([{ isVerified: false }, { state: 'pending' }, { productId: 'countdown' }])(
    'grants nothing after a rejection for a transaction with %j',
    async (overrides) => {
      StoreBilling.purchase.mockRejectedValue(STORE_ERROR);
      mockAccountTransaction(overrides);

      expect(await billing.purchase('timer')).toBe('unavailable');
    },
  );

  it('finishes the transaction', async () => {
    mockCompletedPurchase();

    await billing.purchase('timer');

    expect(StoreBilling.finishTransaction.mock.calls).toEqual([['transaction-1']]);
  });

  it('succeeds when finishing fails', async () => {
    mockCompletedPurchase();
    StoreBilling.finishTransaction.mockRejectedValue(STORE_ERROR);

    expect(await billing.purchase('timer')).toBe('purchased');
  });

  it('does not wait for finishing', async () => {
    mockCompletedPurchase();
    StoreBilling.finishTransaction.mockReturnValue(new Promise(jest.fn()));

    expect(await billing.purchase('timer')).toBe('purchased');
  });

  it.each([
    ['a verified transaction', 'purchased', [createTransaction()]],
    ['a pending transaction', 'pending', [createTransaction({ state: 'pending' })]],
    ['no transaction', 'refused', []],
  ])('maps alreadyOwned with %s to %s', async (_description, expected, transactions) => {
    StoreBilling.purchase.mockResolvedValue({ status: 'alreadyOwned' });
    StoreBilling.getTransactions.mockResolvedValue(transactions);

    expect(await billing.purchase('timer')).toBe(expected);
  });
});

describe('getEntitlements', () => {
  it('returns nothing for an account without transactions', async () => {
    expect(await billing.getEntitlements()).toEqual({ ok: true, value: [] });
  });

  it('returns the product of a verified transaction', async () => {
    mockAccountTransaction();

    expect(await billing.getEntitlements()).toEqual({ ok: true, value: ['timer'] });
  });

  it.each([
    { isVerified: false },
    { state: 'pending' },
    { state: 'revoked' },
    { productId: 'unknown_product' },
  ])('omits a transaction with %j', async (overrides) => {
    mockAccountTransaction(overrides);

    expect(await billing.getEntitlements()).toEqual({ ok: true, value: [] });
  });

  it.each([{ isVerified: false }, { state: 'pending' }, { isFinished: true }])(
    'does not finish a transaction with %j',
    async (overrides) => {
      mockAccountTransaction(overrides);

      await billing.getEntitlements();

      expect(StoreBilling.finishTransaction).not.toHaveBeenCalled();
    },
  );

  it('retries a finish that failed after the purchase', async () => {
    mockCompletedPurchase();
    mockAccountTransaction();
    StoreBilling.finishTransaction.mockRejectedValueOnce(STORE_ERROR);
    await billing.purchase('timer');

    await billing.getEntitlements();

    expect(StoreBilling.finishTransaction).toHaveBeenNthCalledWith(2, 'transaction-1');
  });

  it('returns unavailable, not an empty list, when the store rejects', async () => {
    StoreBilling.getTransactions.mockRejectedValue(STORE_ERROR);

    expect(await billing.getEntitlements()).toEqual(UNAVAILABLE);
  });

  it('never prompts for sign-in', async () => {
    await billing.getEntitlements();

    expect(StoreBilling.synchronizeAccount).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('returns the products that the synchronisation added', async () => {
    StoreBilling.synchronizeAccount.mockImplementation(async () => {
      mockAccountTransaction();
      return 'completed';
    });

    expect(await billing.restore()).toEqual({ ok: true, value: ['timer'] });
  });

  it('does not synchronise on Android, where the native function does not exist', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockAccountTransaction();

    expect(await billing.restore()).toEqual({ ok: true, value: ['timer'] });
    expect(StoreBilling.synchronizeAccount).not.toHaveBeenCalled();
  });

  it('returns cancelled when the user dismisses the sign-in prompt', async () => {
    StoreBilling.synchronizeAccount.mockResolvedValue('cancelled');

    expect(await billing.restore()).toEqual({ ok: false, error: 'cancelled' });
  });

  it('returns unavailable when the synchronisation fails', async () => {
    StoreBilling.synchronizeAccount.mockRejectedValue(STORE_ERROR);

    expect(await billing.restore()).toEqual(UNAVAILABLE);
  });
});

describe('transaction updates', () => {
  it('emits purchased when a pending purchase is approved', async () => {
    expect(await emitTransactionUpdate()).toEqual([{ type: 'purchased', productId: 'timer' }]);
  });

  it('emits refunded for a revoked transaction', async () => {
    const events = await emitTransactionUpdate({ state: 'revoked' });

    expect(events).toEqual([{ type: 'refunded', productId: 'timer' }]);
  });

  it('emits no refund while another transaction owns the product', async () => {
    mockAccountTransaction({ transactionId: 'transaction-2' });

    expect(await emitTransactionUpdate({ state: 'revoked' })).toEqual([]);
  });

  it.each(['purchased', 'revoked'])('finishes a %s transaction', async (state) => {
    await emitTransactionUpdate({ state });

    expect(StoreBilling.finishTransaction.mock.calls).toEqual([['transaction-1']]);
  });

  it.each([
    { isVerified: false },
    { isVerified: false, state: 'revoked' },
    { state: 'pending' },
    { productId: 'unknown_product' },
  ])('ignores a transaction with %j', async (overrides) => {
    expect(await emitTransactionUpdate(overrides)).toEqual([]);
  });
});
