import { expect, test } from './support/fixtures';

const BANNER_NAME = /^Ad /;
const LIMIT_MESSAGE = 'The free version holds up to 5 playlists.';

test.describe('the banner', () => {
  test('acceptance check 1: it shows on the empty Library, and never during playback', async ({
    app,
  }) => {
    await expect(app.getText('No playlists yet')).toBeVisible();
    await expect(app.getControl(BANNER_NAME)).toBeVisible();
    await app.loadDemoLibrary();

    await app.press('Play Monday Step');
    await app.press('Close player');

    await expect(app.getRows('mini-player')).toBeVisible();
    await expect(app.getControl(BANNER_NAME)).toBeHidden();
  });

  test('is absent offline', async ({ app }) => {
    await app.runDevActions('placeholder');
    await expect(app.getText('Test banner')).toBeVisible();

    await app.runDevActions('Offline');

    await expect(app.getText('Test banner')).toBeHidden();
  });

  test('is absent with Ad-free', async ({ app }) => {
    await app.buyProducts('Ad-free');

    await expect(app.getText('No playlists yet')).toBeVisible();
    await expect(app.getControl(BANNER_NAME)).toBeHidden();
  });
});

test.describe('the free tier with five playlists', () => {
  test.beforeEach(async ({ app }) => {
    await app.loadDemoLibrary();
    await app.createPlaylist('Fifth');
    await app.press('Back');
  });

  test('acceptance check 6: "+" creates nothing and opens the Store at Ad-free', async ({
    app,
    page,
  }) => {
    await app.press('New playlist');

    await expect(page.getByTestId('product-ad_free').getByText(LIMIT_MESSAGE)).toBeInViewport();
    await app.press('Back');
    await expect(app.getRows('playlist-card')).toHaveCount(5);
  });

  test('Duplicate opens the Store at Ad-free', async ({ app }) => {
    await app.press(/^Fifth/);
    await app.press('Options for Fifth');
    await app.press('Duplicate');

    await expect(app.getText(LIMIT_MESSAGE)).toBeVisible();
  });

  test('adding a track to a new playlist opens the Store at Ad-free', async ({ app }) => {
    await app.press('Tracks');
    await app.press('Options for Afterglow');
    await app.press('Add to playlist');
    await app.press('New playlist');

    await expect(app.getText(LIMIT_MESSAGE)).toBeVisible();
  });

  test('a sixth playlist stays after Ad-free is refunded', async ({ app }) => {
    await app.buyProducts('Ad-free');
    await app.createPlaylist('Sixth');
    await app.press('Back');

    await app.runDevActions('Refund all');

    await expect(app.getControl(BANNER_NAME)).toBeVisible();
    await expect(app.getRows('playlist-card')).toHaveCount(6);
  });
});

test.describe('the billing fake', () => {
  async function buyTimer(app, mode) {
    await app.runDevActions(mode);
    await app.press('Store');
    await app.press(/^Buy Timer/);
    return app.getRows('product-timer');
  }

  test('success: the product is owned, also after a reload with an unreachable store', async ({
    app,
  }) => {
    await expect(await buyTimer(app, 'success')).toContainText('Owned');

    await app.runDevActions('unreachable');
    await app.open();
    await app.press('Store');

    await expect(app.getRows('product-timer')).toContainText('Owned');
  });

  for (const [mode, expectedMessage] of [
    ['cancel', 'Cancelled. Nothing was charged.'],
    ['refusal', 'The store declined this purchase.'],
  ]) {
    test(`${mode}: a message appears and nothing changes`, async ({ app }) => {
      const product = await buyTimer(app, mode);

      await expect(app.getText(expectedMessage)).toBeVisible();
      await expect(product).toContainText('$4.99');
    });
  }

  test('pending: the product unlocks only after approval', async ({ app }) => {
    const product = await buyTimer(app, 'pending');
    await expect(product).toContainText('Pending');

    await app.runDevActions('Approve pending');

    await expect(product).toContainText('Owned');
  });

  test('refund: the product is for sale again', async ({ app }) => {
    const product = await buyTimer(app, 'refund');

    await expect(product).toContainText('Owned');
    await expect(product).toContainText('$4.99');
  });

  test('slow: a spinner shows until the product is owned', async ({ app }) => {
    const product = await buyTimer(app, 'slow');

    await expect(product.getByRole('progressbar')).toBeVisible();
    await expect(product).toContainText('Owned');
  });

  test('unreachable: the Store says so and loads on a retry', async ({ app }) => {
    await app.runDevActions('unreachable');
    await app.press('Store');
    await expect(app.getText('Store unavailable, try again')).toBeVisible();

    await app.runDevActions('success');
    await app.press('Try again');

    await expect(app.getControl(/^Buy Timer/)).toBeVisible();
  });
});

test('"Restore purchases" finds a purchase from another phone', async ({ app }) => {
  await app.runDevActions('Buy Ad-free on another phone');
  await app.press('Store');

  await app.press('Restore purchases');

  await expect(app.getRows('product-ad_free')).toContainText('Owned');
});

test('a bought skin is selected, and its refund selects the default again', async ({ app }) => {
  await app.press('Settings');
  await app.press('More skins');
  await app.press(/^Gold/);
  await app.press(/^Buy Gold/);
  await app.press('Back');
  await expect(app.getControl('Gold', 'radio')).toBeChecked();

  await app.runDevActions('Refund all');

  await expect(app.getControl('Classic', 'radio')).toBeChecked();
});

test.describe('the free tier offline', () => {
  test('Library shows a reminder from day 5', async ({ app }) => {
    await app.runDevActions(...Array(5).fill('Date +1 day'), 'Offline');

    await expect(app.getText('2 days of offline playback left')).toBeVisible();
  });

  test('playback asks to connect after 7 days', async ({ app }) => {
    await app.loadDemoLibrary();
    await app.runDevActions(...Array(7).fill('Date +1 day'), 'Offline');

    await app.press('Play Monday Step');

    await expect(app.getControl('Connect once to keep playing', 'dialog')).toBeVisible();
    expect(await app.readAudio()).toBeNull();
  });
});
