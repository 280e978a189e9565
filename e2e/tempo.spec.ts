import { createMp3File } from './support/audioFiles';
import { expect, test } from './support/fixtures';

test('acceptance check 1: a fresh install shows the empty Library and plays nothing', async ({
  app,
}) => {
  await expect(app.getText('No playlists yet')).toBeVisible();
  await expect(app.getControl('Create playlist')).toBeVisible();
  await expect(app.getControl('Import music')).toBeVisible();
  expect(await app.readAudio()).toBeNull();
});

test.describe('with an imported 128 BPM MP3', () => {
  test.beforeEach(async ({ app }) => {
    const file = await createMp3File({
      title: 'Neon Mile',
      artist: 'Night Shift',
      bpm: 128,
      durationMs: 60_000,
    });
    await app.press('Tracks');
    await expect(app.getText('Import your first tracks')).toBeVisible();
    await app.press('Import');
    await app.pickFiles([file]);
    await app.press('Done');
  });

  async function playAtPlusSixPercent(app) {
    await app.press(/^Neon Mile/);
    for (let pressCount = 0; pressCount < 6; pressCount += 1) await app.press('Faster');
  }

  test('acceptance check 2: Tracks shows its title, artist, duration, BPM and cover', async ({
    app,
  }) => {
    const row = app.getRows('track-row');

    await expect(row).toHaveText(/^Neon MileNight Shift\s·\s1:00128BPM$/);
    await expect
      .poll(() => row.locator('img').evaluate((image) => image.naturalWidth))
      .toBeGreaterThan(0);
  });

  test('acceptance check 3: six steps play 135.7 BPM at rate 1.06 with pitch correction', async ({
    app,
  }) => {
    await playAtPlusSixPercent(app);

    await expect(app.getText('Original 128 BPM → 135.7 BPM (+6%)')).toBeVisible();
    await expect
      .poll(app.readAudio)
      .toMatchObject({ paused: false, playbackRate: 1.06, preservesPitch: true });
  });

  test('acceptance check 4: Reset returns to 0% and 128 BPM', async ({ app }) => {
    await playAtPlusSixPercent(app);

    await app.press('Reset');

    await expect(app.getText('Original 128 BPM → 128 BPM (0%)')).toBeVisible();
    await expect.poll(app.readAudio).toMatchObject({ paused: false, playbackRate: 1 });
  });

  test('the slider sets the tempo up to +30%', async ({ app }) => {
    await app.press(/^Neon Mile/);

    await app.dragBy(app.getControl('Tempo', 'slider'), { x: 150 });

    await expect(app.getText('Original 128 BPM → 166.4 BPM (+30%)')).toBeVisible();
    await expect(app.getControl('Faster')).toBeDisabled();
  });

  test('the track and its tempo survive a reload', async ({ app }) => {
    await playAtPlusSixPercent(app);

    await app.open();
    await app.press('Tracks');
    await app.press(/^Neon Mile/);

    await app.waitUntilPosition(200);
    expect(await app.readAudio()).toMatchObject({ playbackRate: 1.06 });
  });

  test('the vinyl rotates during playback', async ({ app, page }) => {
    await app.press(/^Neon Mile/);
    const readTransform = () =>
      page.getByTestId('vinyl').evaluate((vinyl) => vinyl.style.transform);

    const initialTransform = await readTransform();

    await expect.poll(readTransform).not.toBe(initialTransform);
  });
});
