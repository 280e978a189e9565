import { createWavFile } from './support/audioFiles';
import { expect, test } from './support/fixtures';

test.describe('during playback', () => {
  test.beforeEach(async ({ app }) => {
    await app.loadDemoLibrary();
    await app.press('Play Monday Step');
    await app.waitUntilPosition(100);
  });

  async function addMarker(app, label) {
    await app.press('Add marker');
    await app.submitName(label);
  }

  test('acceptance check 5: a locked tempo ignores the slider and disables its controls', async ({
    app,
  }) => {
    const slider = app.getControl('Tempo', 'slider');
    await app.press('Tempo lock', 'switch');

    await app.dragBy(slider, { x: 60 });

    await expect(app.getText('Original 120 BPM → 120 BPM (0%)')).toBeVisible();
    expect(await app.readAudio()).toMatchObject({ playbackRate: 1 });
    for (const control of [
      slider,
      ...['Slower', 'Faster', 'Reset'].map((name) => app.getControl(name)),
    ]) {
      await expect(control).toBeDisabled();
      await expect(control).toHaveCSS('opacity', '0.35');
    }
  });

  test('acceptance check 11: the second of three markers seeks to within 100 ms', async ({
    app,
    page,
  }) => {
    await app.press('Pause');
    await addMarker(app, 'Verse');
    await app.press('Forward 30 seconds');
    await app.waitUntilPosition(30_000);
    const { positionMs: expectedPositionMs } = await app.readAudio();
    await addMarker(app, 'Chorus');
    await app.press('Forward 30 seconds');
    await addMarker(app, '');
    await expect(page.getByTestId('marker-tick')).toHaveCount(3);
    await page.locator('audio[data-role=current]').evaluate((audio) => {
      audio.addEventListener(
        'seeking',
        () => (globalThis.seekPositionMs = audio.currentTime * 1000),
      );
    });
    await app.press('Play');

    await app.press('Chorus');

    const readErrorMs = async () =>
      Math.abs((await page.evaluate(() => globalThis.seekPositionMs)) - expectedPositionMs);
    await expect.poll(readErrorMs).toBeLessThan(100);
  });

  test('a marker can be renamed', async ({ app }) => {
    await addMarker(app, 'Verse');

    await app.press('Edit markers');
    await app.press('Rename Verse');
    await app.submitName('Repeater');
    await app.press('Done');

    await expect(app.getControl('Repeater')).toBeVisible();
  });

  test('a marker can be deleted', async ({ app, page }) => {
    await addMarker(app, 'Verse');

    await app.press('Edit markers');
    await app.press('Delete Verse');
    await app.press('Delete');

    await expect(page.getByTestId('marker-tick')).toHaveCount(0);
  });

  test('a press on the progress bar seeks', async ({ app, page }) => {
    await app.press('Pause');

    await page.getByTestId('seek-bar').click();

    await expect
      .poll(app.readAudio)
      .toMatchObject({ paused: true, positionMs: expect.closeTo(37_500, -3) });
  });

  test('the queue sheet plays an entry at its own tempo', async ({ app }) => {
    await app.press('Queue');
    await app.press(/^Neon Mile/);

    await expect(app.getText('Original 128 BPM → 134.4 BPM (+5%)')).toBeVisible();
    await expect.poll(app.readAudio).toMatchObject({ paused: false, playbackRate: 1.05 });
  });

  test('the current BPM applies to the remaining entries', async ({ app }) => {
    await app.press('Tempo options');
    await app.press('Apply this pace to the rest of the class');
    await app.press('Queue');

    await expect(app.getRows('queue-row')).toHaveText([
      /0%$/,
      /\+4%$/,
      /−6%$/,
      /−9%$/,
      /−6%$/,
      /−8%$/,
      /\+18%$/,
    ]);
  });

  test('the screen stays on only while Player is in front and playing', async ({ app, page }) => {
    const isScreenKeptOn = () =>
      page.evaluate(() => globalThis.fourcount.services.keepAwake.isEnabled());
    const steps = [
      ['Pause', 'button', false],
      ['Play', 'button', true],
      ['Close player', 'button', false],
      [/^First Light/, 'button', true],
      ['Screen on', 'checkbox', false],
    ];

    for (const [name, role, expectedValue] of steps) {
      await app.press(name, role);
      await expect.poll(isScreenKeptOn).toBe(expectedValue);
    }
  });

  test('a double tap on a sheet button does not reach the control beneath it', async ({
    app,
    page,
  }) => {
    await app.press('Queue');
    await app.getControl('Done').hover();
    // With the clock paused, both taps are within the double-tap interval on any machine.
    await page.clock.install({ time: 0 });
    await page.clock.pauseAt(60_000);

    await app.press('Done');
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.mouse.down();
    await page.mouse.up();

    await expect(app.getControl('Screen on', 'checkbox')).toBeChecked();
  });

  test('a slider that is held across a track change leaves the next tempo unchanged', async ({
    app,
    page,
  }) => {
    await app.getControl('Tempo', 'slider').hover();
    await page.mouse.down();
    await page.evaluate(() => globalThis.fourcount.playback.seekTo(74_500));
    await expect(page.getByTestId('player-title')).toHaveText('Open Road');

    await page.mouse.move(380, 660, { steps: 10 });
    await page.mouse.up();

    await expect(app.getText('Original 115 BPM → 124.2 BPM (+8%)')).toBeVisible();
  });

  for (const [choice, expectedTitle] of [
    ['Resume', 'Open Road'],
    ['Start over', 'First Light'],
  ]) {
    test(`Play on the paused playlist offers "${choice}"`, async ({ app, page }) => {
      await app.press('Next track');
      await app.press('Pause');
      await app.press('Close player');

      await app.press('Play Monday Step');
      await app.press(choice);

      await expect(page.getByTestId('player-title')).toHaveText(expectedTitle);
    });
  }

  test('starting another playlist asks first', async ({ app }) => {
    await app.press('Close player');

    await app.press('Play Ride 45');
    await app.press('Cancel');

    await expect(app.getRows('mini-player')).toContainText('First Light');
  });

  test('after a reload, Library offers to resume, paused, within 5 s', async ({ app, page }) => {
    await app.press('Next track');
    await app.press('Forward 30 seconds');
    await app.waitUntilPosition(36_000);

    await app.open();
    await app.press('Resume');

    await expect(page.getByTestId('player-title')).toHaveText('Open Road');
    await app.waitUntilPosition(31_000);
    expect(await app.readAudio()).toMatchObject({ paused: true, playbackRate: 1.08 });
  });
});

test.describe('a playlist of two short tracks', () => {
  test.beforeEach(async ({ app }) => {
    await app.createPlaylist('Split mix', [
      createWavFile('Part 1', { durationMs: 6000 }),
      createWavFile('Part 2', { durationMs: 6000 }),
    ]);
    await app.press('Options for Part 2');
    await app.press('Slower');
    await app.closeSheet();
    await app.press('Play');
  });

  test('acceptance check 9: the preloaded second track takes over at its own tempo', async ({
    app,
    page,
  }) => {
    const preloadedAudio = await page.locator('audio[data-role=next]').elementHandle();

    await expect(page.getByTestId('player-title')).toHaveText('Part 2');

    expect(await preloadedAudio.getAttribute('data-role')).toBe('current');
    expect(await app.readAudio()).toMatchObject({ paused: false, playbackRate: 0.99 });
  });

  test('the session ends after the last track', async ({ app }) => {
    await expect(app.getText('Finished')).toBeVisible({ timeout: 30_000 });

    expect(await app.readAudio()).toBeNull();
  });
});

test.describe('Tap tempo from Tracks', () => {
  test.beforeEach(async ({ app }) => {
    await app.loadDemoLibrary();
    await app.press('Tracks');
  });

  test('four taps 500 ms apart replace the "BPM?" badge with 120', async ({ app, page }) => {
    await app.press('BPM?');
    const pad = app.getControl('Tap here on each beat');
    await pad.hover();
    const { x, y } = await pad.boundingBox();
    const session = await page.context().newCDPSession(page);
    const startSec = Date.now() / 1000 - 2;

    for (const offsetSec of [0, 0.5, 1, 1.5]) {
      for (const type of ['mousePressed', 'mouseReleased']) {
        await session.send('Input.dispatchMouseEvent', {
          type,
          x: x + 60,
          y: y + 60,
          button: 'left',
          clickCount: 1,
          timestamp: startSec + offsetSec,
        });
      }
    }
    await app.press('Apply');

    await expect(app.getRows('track-row').nth(1)).toHaveText(/^Deep Water.*120BPM$/);
  });

  test('the song can be heard while the sheet stays open', async ({ app }) => {
    await app.press('BPM?');

    await app.press('Listen');

    await app.waitUntilPosition(100);
    await expect(app.getControl('Tap here on each beat')).toBeVisible();
  });

  test('Halve applies, and Double is disabled above 220 BPM', async ({ app }) => {
    await app.press('130 BPM');
    await expect(app.getControl('Double')).toBeDisabled();

    await app.press('Halve');
    await app.press('Apply');

    await expect(app.getRows('track-row').first()).toHaveText(/^Afterglow.*65BPM$/);
  });

  test('the tempo lock disables Apply', async ({ app }) => {
    await app.press(/^Afterglow/);
    await app.press('Tempo lock', 'switch');
    await app.press('Close player');

    await app.press('130 BPM');
    await app.press('Halve');

    await expect(app.getControl('Apply')).toBeDisabled();
  });
});
