import { expect } from '@playwright/test';

/** Drives the preview as a user does, by roles and visible text. */
export function createAppDriver(page) {
  const app = {
    getControl: (name, role = 'button') => page.getByRole(role, { name, exact: true }),
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    getRows: (testId) => page.getByTestId(testId).filter({ visible: true }),
    press: (name, role = 'button') => app.getControl(name, role).click(),

    async open() {
      await page.goto('/');
      await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 120_000 });
    },

    /** Presses the backdrop, which is the sheet's first button. */
    async closeSheet() {
      await page
        .getByRole('dialog')
        .getByRole('button')
        .first()
        .click({ position: { x: 5, y: 5 } });
    },

    /** Presses each of the named controls in the dev menu. */
    async runDevActions(...names) {
      await app.press('Dev menu');
      for (const name of names)
        await page.getByTestId('dev-menu').getByLabel(name, { exact: true }).click();
      await app.press('Close dev menu');
    },

    async loadDemoLibrary() {
      await app.press('Dev menu');
      await app.press('Load demo tracks');
      await expect(page.getByTestId('dev-menu')).toBeHidden({ timeout: 60_000 });
    },

    /** Expects the import sheet to be open. */
    async pickFiles(files, optionName = /^Files/) {
      const chooserPromise = page.waitForEvent('filechooser');
      await app.press(optionName);
      await (await chooserPromise).setFiles(files);
    },

    /** Starts on Library and ends on the new playlist. */
    async createPlaylist(name, files = []) {
      await app.press('New playlist');
      await app.submitName(name);
      if (files.length === 0) return;
      await app.press('Import music');
      await app.pickFiles(files);
      await app.press('Done');
    },

    async submitName(name) {
      await page.getByRole('textbox').fill(name);
      await page.keyboard.press('Enter');
    },

    /** Starts and ends on Library. */
    async buyProducts(...names) {
      await app.press('Store');
      for (const name of names) {
        const ownedCount = await app.getText('Owned').count();
        await app.press(new RegExp(`^Buy ${name}`));
        await expect(app.getText('Owned')).toHaveCount(ownedCount + 1);
      }
      await app.press('Back');
    },

    /** Drags in 3 px steps, because the gesture library ignores a jump. */
    async dragBy(locator, { x = 0, y = 0, holdMs = 0 }) {
      await locator.hover();
      const box = await locator.boundingBox();
      await page.mouse.down();
      await page.waitForTimeout(holdMs);
      await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, {
        steps: Math.ceil(Math.hypot(x, y) / 3),
      });
      await page.waitForTimeout(holdMs / 2);
      await page.mouse.up();
    },

    /** Reads the audio element that the user hears, or returns null if there is none. */
    readAudio: () =>
      page.evaluate(() => {
        const audio = document.querySelector('audio[data-role=current]');
        if (audio === null) return null;
        const { paused, playbackRate, preservesPitch, volume, currentTime } = audio;
        return { paused, playbackRate, preservesPitch, volume, positionMs: currentTime * 1000 };
      }),

    async waitUntilPosition(positionMs) {
      await page.waitForFunction(
        (minimumMs) =>
          document.querySelector('audio[data-role=current]')?.currentTime * 1000 >= minimumMs,
        positionMs,
      );
    },

    readPlayedCues: () => page.evaluate(() => globalThis.fourcount.services.cuePlayer.playedCues),
  };
  return app;
}
