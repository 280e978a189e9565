import {
  canCreatePlaylist,
  getEffectiveSkinId,
  getOfflineReminderDays,
  isBannerVisible,
  isOfflineVerificationRequired,
} from '@/application/purchases/access';
import { createPlaylistRecord } from '@/domain/__tests__/recordFactories';
import {
  enterForeground,
  launchApp,
  relaunchOffline,
  setOnline,
  TIMER_SESSION,
} from './purchaseFixtures';

jest.useFakeTimers();

const DAY_MS = 86_400_000;

function createPlaylists(playlistCount) {
  return Array.from({ length: playlistCount }, () => createPlaylistRecord());
}

/** Returns an app whose first launch was `ageMs` ago and that has never been online. */
async function launchOfflineWithCacheAge(ageMs, options = {}) {
  const app = await launchApp({ isOnline: false, ...options });
  app.services.clock.shiftEpoch(ageMs);
  return app;
}

async function connectOnce(app) {
  await setOnline(app, true);
  await setOnline(app, false);
}

describe('canCreatePlaylist', () => {
  it.each([
    [4, [], true],
    [5, [], false],
    [5, ['timer'], false],
    [5, ['ad_free'], true],
  ])(
    'with %i playlists and products %j is %s',
    async (playlistCount, ownedProductIds, expected) => {
      const app = await launchApp({ playlists: createPlaylists(playlistCount), ownedProductIds });

      expect(canCreatePlaylist(app)).toBe(expected);
    },
  );

  it('is false after a refund of ad_free, which deletes no playlist', async () => {
    const app = await launchApp({ playlists: createPlaylists(8), ownedProductIds: ['ad_free'] });

    app.billing.refundProduct('ad_free');

    expect(canCreatePlaylist(app)).toBe(false);
    expect(app.stores.records.getState().playlists.size).toBe(8);
  });
});

describe('isBannerVisible', () => {
  it.each([
    ['idle', true],
    ['playing', false],
    ['paused', false],
    ['ended', true],
  ])('in playback state %s is %s', async (state, expected) => {
    const app = await launchApp();

    app.stores.playback.setState({ state });

    expect(isBannerVisible(app)).toBe(expected);
  });

  it('is false while the timer runs', async () => {
    const app = await launchApp();

    app.stores.timer.setState({ session: TIMER_SESSION });

    expect(isBannerVisible(app)).toBe(false);
  });

  it.each([{ isOnline: false }, { ownedProductIds: ['ad_free'] }])(
    'is false with %j',
    async (options) => {
      expect(isBannerVisible(await launchApp(options))).toBe(false);
    },
  );
});

describe('getEffectiveSkinId', () => {
  const options = { settings: { activeSkin: 'skin_gold' }, ownedProductIds: ['skin_gold'] };

  it('returns the selected skin when it is owned', async () => {
    expect(getEffectiveSkinId(await launchApp(options))).toBe('skin_gold');
  });

  it('returns the default skin after a refund', async () => {
    const app = await launchApp(options);

    app.billing.refundProduct('skin_gold');

    expect(getEffectiveSkinId(app)).toBe('default');
  });
});

describe('getOfflineReminderDays', () => {
  it.each([
    [5 * DAY_MS - 1, null],
    [5 * DAY_MS, 2],
    [6 * DAY_MS, 1],
    [7 * DAY_MS, 0],
  ])('at a cache age of %i ms is %s', async (ageMs, expected) => {
    expect(getOfflineReminderDays(await launchOfflineWithCacheAge(ageMs))).toBe(expected);
  });
});

describe('isOfflineVerificationRequired', () => {
  it.each([
    [0, false],
    [7 * DAY_MS - 1, false],
    [7 * DAY_MS, true],
  ])('%i ms after an offline first launch is %s', async (ageMs, expected) => {
    expect(isOfflineVerificationRequired(await launchOfflineWithCacheAge(ageMs))).toBe(expected);
  });

  it('is false with ad_free at any cache age', async () => {
    const app = await launchOfflineWithCacheAge(400 * DAY_MS, { ownedProductIds: ['ad_free'] });

    expect(isOfflineVerificationRequired(await relaunchOffline(app))).toBe(false);
  });

  it('is false while online with an unreachable store', async () => {
    const app = await launchOfflineWithCacheAge(7 * DAY_MS, { mode: 'unreachable' });

    await setOnline(app, true);

    expect(isOfflineVerificationRequired(app)).toBe(false);
  });

  it('stays true after a restart', async () => {
    const app = await launchOfflineWithCacheAge(7 * DAY_MS);

    expect(isOfflineVerificationRequired(await relaunchOffline(app))).toBe(true);
  });

  it('stays true after the store answers from its offline cache', async () => {
    const app = await launchOfflineWithCacheAge(7 * DAY_MS);

    await enterForeground(app);

    expect(isOfflineVerificationRequired(app)).toBe(true);
  });

  it('stays true after a connection on which the store was unreachable', async () => {
    const app = await launchOfflineWithCacheAge(7 * DAY_MS, { mode: 'unreachable' });

    await connectOnce(app);

    expect(isOfflineVerificationRequired(app)).toBe(true);
  });

  it('is false after one connection', async () => {
    const app = await launchOfflineWithCacheAge(7 * DAY_MS);

    await connectOnce(app);

    expect(isOfflineVerificationRequired(app)).toBe(false);
  });

  it('is false after one connection when the cache write fails', async () => {
    const app = await launchOfflineWithCacheAge(7 * DAY_MS);
    app.services.keyValueStorage.setWritesFailing(true);

    await connectOnce(app);

    expect(isOfflineVerificationRequired(app)).toBe(false);
  });

  it('is false after the correction of a clock that was ahead at verification', async () => {
    const app = await launchOfflineWithCacheAge(365 * DAY_MS);
    await connectOnce(app);

    app.services.clock.shiftEpoch(-365 * DAY_MS);

    expect(isOfflineVerificationRequired(app)).toBe(false);
  });

  describe('after 7 days with the clock moved back before each restart', () => {
    let app;

    beforeEach(async () => {
      app = await launchApp({ isOnline: false });
      for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
        app.services.clock.shiftEpoch(DAY_MS);
        await enterForeground(app);
        app.services.clock.shiftEpoch(-DAY_MS);
        app = await relaunchOffline(app);
      }
    });

    it('is true', () => {
      expect(isOfflineVerificationRequired(app)).toBe(true);
    });

    it('is false after one connection', async () => {
      app.billing.setMode('success');

      await connectOnce(app);

      expect(isOfflineVerificationRequired(app)).toBe(false);
    });
  });
});
