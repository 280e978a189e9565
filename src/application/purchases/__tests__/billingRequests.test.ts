import { createFailure, createSuccess } from '@/domain/result';
import {
  deferResponse,
  enterForeground,
  getActiveProductIds,
  launchApp,
  relaunchOffline,
} from './purchaseFixtures';

jest.useFakeTimers();

function getBillingRequest(app) {
  return app.stores.purchases.getState().billingRequest;
}

/** Starts a purchase that is unanswered for `elapsedMs`. Returns a function that answers it. */
async function startUnansweredPurchase(app, productId, elapsedMs) {
  const resolvePurchase = deferResponse(app.billing, 'purchase');
  void app.controller.purchaseProduct(productId);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return resolvePurchase;
}

describe('purchaseProduct', () => {
  it('activates the purchased product', async () => {
    const app = await launchApp();

    expect(await app.controller.purchaseProduct('timer')).toBe('purchased');
    expect(getActiveProductIds(app)).toEqual(['timer']);
  });

  it.each([
    [{ mode: 'cancel' }, 'cancelled'],
    [{ mode: 'refusal' }, 'refused'],
    [{ mode: 'pending' }, 'pending'],
    [{ mode: 'unreachable' }, 'unavailable'],
    [{ isOnline: false }, 'unavailable'],
  ])('with %j returns %s and activates nothing', async (options, expected) => {
    const app = await launchApp(options);

    expect(await app.controller.purchaseProduct('timer')).toBe(expected);
    expect(getActiveProductIds(app)).toEqual([]);
  });

  it('sends one request for a double tap', async () => {
    const app = await launchApp();
    jest.spyOn(app.billing, 'purchase');

    const outcomes = await Promise.all([
      app.controller.purchaseProduct('timer'),
      app.controller.purchaseProduct('timer'),
    ]);

    expect(outcomes).toEqual(['purchased', 'busy']);
    expect(app.billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('keeps the product after an offline restart', async () => {
    const app = await launchApp();

    await app.controller.purchaseProduct('timer');

    expect(getActiveProductIds(await relaunchOffline(app))).toEqual(['timer']);
  });

  it('activates the product when the cache write fails', async () => {
    const app = await launchApp();
    app.services.keyValueStorage.setWritesFailing(true);

    await app.controller.purchaseProduct('timer');

    expect(getActiveProductIds(app)).toEqual(['timer']);
  });

  it('retries a failed cache write when the app enters the background', async () => {
    const app = await launchApp();
    app.services.keyValueStorage.setWritesFailing(true);
    await app.controller.purchaseProduct('timer');
    app.services.keyValueStorage.setWritesFailing(false);

    app.services.appLifecycle.emit('background');

    expect(getActiveProductIds(await relaunchOffline(app))).toEqual(['timer']);
  });
});

describe('purchase timeout', () => {
  it.each([
    [9999, false],
    [10_000, true],
  ])('after %i ms sets hasTimedOut to %s', async (elapsedMs, hasTimedOut) => {
    const app = await launchApp();

    await startUnansweredPurchase(app, 'timer', elapsedMs);

    expect(getBillingRequest(app)).toEqual({ target: 'timer', hasTimedOut });
  });

  it.each([1000, 60_000])('clears a request that is answered after %i ms', async (elapsedMs) => {
    const app = await launchApp();
    const resolvePurchase = await startUnansweredPurchase(app, 'timer', elapsedMs);

    await resolvePurchase('cancelled');

    expect(getBillingRequest(app)).toBeNull();
  });

  it('activates a purchase that completes after the timeout', async () => {
    const app = await launchApp();
    const resolvePurchase = await startUnansweredPurchase(app, 'timer', 60_000);

    await resolvePurchase('purchased');

    expect(getActiveProductIds(app)).toEqual(['timer']);
  });

  it('accepts another purchase after the timeout', async () => {
    const app = await launchApp();
    await startUnansweredPurchase(app, 'timer', 10_000);

    expect(await app.controller.purchaseProduct('timer')).toBe('purchased');
  });

  it('keeps a newer request when a timed-out request is answered', async () => {
    const app = await launchApp();
    const resolveFirstPurchase = await startUnansweredPurchase(app, 'timer', 10_000);
    await startUnansweredPurchase(app, 'countdown', 0);

    await resolveFirstPurchase('cancelled');

    expect(getBillingRequest(app)).toEqual({ target: 'countdown', hasTimedOut: false });
  });
});

describe('pending purchase', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ mode: 'pending' });
    await app.controller.purchaseProduct('timer');
  });

  it('stays pending after a refresh', async () => {
    await enterForeground(app);

    expect(app.stores.purchases.getState().pendingProductIds).toEqual(new Set(['timer']));
  });

  it('becomes active on approval', () => {
    app.billing.approvePendingPurchases();

    expect(getActiveProductIds(app)).toEqual(['timer']);
    expect(app.stores.purchases.getState().pendingProductIds.size).toBe(0);
  });

  it('ends when a second attempt is cancelled', async () => {
    app.billing.setMode('cancel');

    await app.controller.purchaseProduct('timer');

    expect(app.stores.purchases.getState().pendingProductIds.size).toBe(0);
  });
});

describe('restorePurchases', () => {
  it('activates a purchase from another device', async () => {
    const app = await launchApp();
    app.billing.purchaseOnOtherDevice('countdown');

    expect(await app.controller.restorePurchases()).toBe('restored');
    expect(getActiveProductIds(app)).toEqual(['countdown']);
  });

  it('reports an account without purchases', async () => {
    const app = await launchApp();

    expect(await app.controller.restorePurchases()).toBe('nothingToRestore');
  });

  it.each(['cancelled', 'unavailable'])('keeps the products when it is %s', async (error) => {
    const app = await launchApp({ ownedProductIds: ['timer'] });
    jest.spyOn(app.billing, 'restore').mockResolvedValue(createFailure(error));

    expect(await app.controller.restorePurchases()).toBe(error);
    expect(getActiveProductIds(app)).toEqual(['timer']);
  });

  it('is busy during a purchase', async () => {
    const app = await launchApp();
    await startUnansweredPurchase(app, 'timer', 0);

    expect(await app.controller.restorePurchases()).toBe('busy');
  });

  it('activates a product that a refresh during the sign-in did not list', async () => {
    const app = await launchApp();
    const resolveRestore = deferResponse(app.billing, 'restore');
    void app.controller.restorePurchases();
    await enterForeground(app);

    await resolveRestore(createSuccess(['timer']));

    expect(getActiveProductIds(app)).toEqual(['timer']);
  });
});
