import { createFailure, createSuccess } from '@/domain/result';
import { deferResponse, launchApp, setOnline } from './purchaseFixtures';

jest.useFakeTimers();

const TIMER_PRODUCT = { productId: 'timer', displayPrice: '4,99 €' };

function getCatalog(app) {
  return app.stores.purchases.getState().catalog;
}

describe('loadProducts', () => {
  it('publishes the price of each offered product', async () => {
    const app = await launchApp();
    jest.spyOn(app.billing, 'getProducts').mockResolvedValue(createSuccess([TIMER_PRODUCT]));

    await app.controller.loadProducts();

    expect(getCatalog(app)).toEqual({
      status: 'loaded',
      displayPrices: new Map([['timer', '4,99 €']]),
    });
  });

  it.each([
    [2999, 'loading'],
    [3000, 'loaded'],
  ])('after %i ms with a slow store is %s', async (elapsedMs, expected) => {
    const app = await launchApp({ mode: 'slow' });

    void app.controller.loadProducts();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getCatalog(app).status).toBe(expected);
  });

  it.each([
    [9999, 'loading'],
    [10_000, 'unavailable'],
  ])('after %i ms without a response is %s', async (elapsedMs, expected) => {
    const app = await launchApp();
    deferResponse(app.billing, 'getProducts');

    void app.controller.loadProducts();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getCatalog(app).status).toBe(expected);
  });

  it('does not time out after a response', async () => {
    const app = await launchApp();

    await app.controller.loadProducts();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getCatalog(app).status).toBe('loaded');
  });

  it.each([{ isOnline: false }, { mode: 'unreachable' }])(
    'is unavailable with %j',
    async (options) => {
      const app = await launchApp(options);

      await app.controller.loadProducts();

      expect(getCatalog(app).status).toBe('unavailable');
    },
  );

  it('is unavailable when the store offers no product', async () => {
    const app = await launchApp();
    jest.spyOn(app.billing, 'getProducts').mockResolvedValue(createSuccess([]));

    await app.controller.loadProducts();

    expect(getCatalog(app).status).toBe('unavailable');
  });

  it('retries when the network returns', async () => {
    const app = await launchApp({ isOnline: false });
    await app.controller.loadProducts();

    await setOnline(app, true);

    expect(getCatalog(app).status).toBe('loaded');
  });

  it('ignores the failure of a superseded request', async () => {
    const app = await launchApp();
    const resolveFirstRequest = deferResponse(app.billing, 'getProducts');
    void app.controller.loadProducts();
    await app.controller.loadProducts();

    await resolveFirstRequest(createFailure('unavailable'));

    expect(getCatalog(app).status).toBe('loaded');
  });
});
