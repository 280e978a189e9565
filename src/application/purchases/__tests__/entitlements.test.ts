import { createSuccess } from '@/domain/result';
import {
  deferResponse,
  enterForeground,
  getActiveProductIds,
  launchApp,
  relaunchOffline,
  setOnline,
  TIMER_SESSION,
} from './purchaseFixtures';

jest.useFakeTimers();

const EMPTY_RESPONSE = createSuccess([]);

/** Starts a refresh. Returns a function that answers it. */
async function startRefresh(app) {
  const resolveQuery = deferResponse(app.billing, 'getEntitlements');
  await enterForeground(app);
  return resolveQuery;
}

describe('entitlement refresh', () => {
  it('runs at start', async () => {
    const app = await launchApp({ ownedProductIds: ['timer'] });

    expect(getActiveProductIds(app)).toEqual(['timer']);
  });

  it('runs on foreground', async () => {
    const app = await launchApp();
    await app.billing.purchase('timer');

    await enterForeground(app);

    expect(getActiveProductIds(app)).toEqual(['timer']);
  });

  it('runs when the network returns', async () => {
    const app = await launchApp({ isOnline: false });
    await app.billing.purchase('timer');

    await setOnline(app, true);

    expect(getActiveProductIds(app)).toEqual(['timer']);
  });

  it('activates a product that an offline query lists', async () => {
    const app = await launchApp({ isOnline: false, ownedProductIds: ['timer'] });

    expect(getActiveProductIds(app)).toEqual(['timer']);
  });

  it('does not revoke a purchase that completed after the query started', async () => {
    const app = await launchApp();
    const resolveQuery = await startRefresh(app);
    await app.controller.purchaseProduct('timer');

    await resolveQuery(EMPTY_RESPONSE);

    expect(getActiveProductIds(app)).toEqual(['timer']);
  });
});

describe('an owned product', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ ownedProductIds: ['timer'] });
  });

  it('is revoked when an online query omits it', async () => {
    const resolveQuery = await startRefresh(app);

    await resolveQuery(EMPTY_RESPONSE);

    expect(getActiveProductIds(app)).toEqual([]);
  });

  it('stays active when a query fails', async () => {
    app.billing.setMode('unreachable');

    await enterForeground(app);

    expect(getActiveProductIds(app)).toEqual(['timer']);
  });

  it.each([
    ['throughout', false, false],
    ['at the start of', false, true],
    ['at the end of', true, false],
  ])(
    'stays active when the device is offline %s a query that omits it',
    async (_description, isOnlineAtStart, isOnlineAtEnd) => {
      app.billing.setMode('unreachable');
      await setOnline(app, isOnlineAtStart);
      const resolveQuery = await startRefresh(app);
      await setOnline(app, isOnlineAtEnd);

      await resolveQuery(EMPTY_RESPONSE);

      expect(getActiveProductIds(app)).toEqual(['timer']);
    },
  );

  it('stays active when an older query omits it after a newer query listed it', async () => {
    const resolveOlderQuery = await startRefresh(app);
    await enterForeground(app);

    await resolveOlderQuery(EMPTY_RESPONSE);

    expect(getActiveProductIds(app)).toEqual(['timer']);
  });

  it('keeps the activeProductIds reference across a refresh', async () => {
    const { activeProductIds } = app.stores.purchases.getState();

    await enterForeground(app);

    expect(app.stores.purchases.getState().activeProductIds).toBe(activeProductIds);
  });
});

describe('refund', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ ownedProductIds: ['timer'] });
  });

  it('takes effect at once while idle', () => {
    app.billing.refundProduct('timer');

    expect(getActiveProductIds(app)).toEqual([]);
  });

  it('removes only the refunded product', async () => {
    app.billing.setMode('refund');
    await app.controller.purchaseProduct('countdown');
    expect(getActiveProductIds(app)).toEqual(['timer', 'countdown']);

    await jest.advanceTimersByTimeAsync(3000);

    expect(getActiveProductIds(app)).toEqual(['timer']);
  });

  it.each(['playing', 'paused'])('is deferred while playback is %s', async (state) => {
    app.stores.playback.setState({ state });

    app.billing.refundProduct('timer');
    await enterForeground(app);

    expect(getActiveProductIds(app)).toEqual(['timer']);
  });

  it.each(['idle', 'ended'])('takes effect when playback becomes %s', (state) => {
    app.stores.playback.setState({ state: 'playing' });
    app.billing.refundProduct('timer');

    app.stores.playback.setState({ state });

    expect(getActiveProductIds(app)).toEqual([]);
  });

  it('is deferred while the timer continues after playback', () => {
    app.stores.playback.setState({ state: 'playing' });
    app.stores.timer.setState({ session: TIMER_SESSION });
    app.billing.refundProduct('timer');

    app.stores.playback.setState({ state: 'ended' });

    expect(getActiveProductIds(app)).toEqual(['timer']);
  });

  it('takes effect when the timer stops', () => {
    app.stores.timer.setState({ session: TIMER_SESSION });
    app.billing.refundProduct('timer');

    app.stores.timer.setState({ session: null });

    expect(getActiveProductIds(app)).toEqual([]);
  });

  it('takes effect after a restart during playback', async () => {
    app.stores.playback.setState({ state: 'playing' });

    app.billing.refundProduct('timer');

    expect(getActiveProductIds(await relaunchOffline(app))).toEqual([]);
  });

  it('is not undone by a query that started before it', async () => {
    const resolveQuery = await startRefresh(app);
    app.billing.refundProduct('timer');

    await resolveQuery(createSuccess(['timer']));

    expect(getActiveProductIds(app)).toEqual([]);
  });
});
