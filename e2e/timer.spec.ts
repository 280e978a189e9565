import { expect, test } from './support/fixtures';

test('without the add-on, the toggle leads to the Store', async ({ app }) => {
  await app.loadDemoLibrary();
  await app.press('Play Monday Step');

  await app.press('Timer, available in the Store');

  await expect(app.getControl(/^Buy Timer/)).toBeInViewport();
});

test('the timer opens from Library and runs without music', async ({ app }) => {
  await app.buyProducts('Timer');
  await app.press('Timer');
  await app.getControl('Prepare', 'textbox').fill('5');

  await app.press('Start');

  await expect.poll(app.readPlayedCues).toContainEqual(expect.objectContaining({ phrase: 'go' }));
});

test.describe('with the add-on', () => {
  test.beforeEach(async ({ app }) => {
    await app.loadDemoLibrary();
    await app.buyProducts('Timer');
    await app.press('Play Monday Step');
    await app.press('Timer', 'checkbox');
  });

  test('acceptance check 10: 20/10 × 3 plays each cue on time over unchanged music', async ({
    app,
    page,
  }) => {
    await app.getControl('Rounds', 'textbox').fill('3');
    await page.evaluate(() => {
      globalThis.volumeChangeCount = 0;
      document.addEventListener('volumechange', () => (globalThis.volumeChangeCount += 1), true);
    });

    await app.press('Start');
    const startTimeMs = await page.evaluate(
      () => globalThis.fourcount.stores.timer.getState().session.resumeTimeMs,
    );
    await expect(page.getByRole('timer')).toBeVisible();
    await expect(page.getByRole('timer')).toBeHidden({ timeout: 110_000 });

    const cues = (await app.readPlayedCues()).map(
      (cue) => `${cue.phrase} ${Math.round(cue.startTimeMs - startTimeMs)}`,
    );
    expect(cues).toEqual([
      ...['three 7000', 'two 8000', 'one 9000', 'go 10000', 'rest 30000'],
      ...['three 37000', 'two 38000', 'one 39000', 'go 40000', 'rest 60000'],
      ...['lastRound 65000', 'three 67000', 'two 68000', 'one 69000', 'go 70000', 'finish 90000'],
    ]);
    expect(await app.readAudio()).toMatchObject({ paused: false, volume: 1 });
    expect(await page.evaluate(() => globalThis.volumeChangeCount)).toBe(0);
  });

  test('a paused timer skips to the next phase', async ({ app, page }) => {
    await app.press('Start');
    await app.press('Pause timer');

    await app.press('Skip this interval');

    await expect(page.getByRole('timer')).toHaveText('PausedRound 1/80:20');
  });

  test('stopping the timer leaves the music playing', async ({ app, page }) => {
    await app.press('Start');

    await app.press('Stop timer');

    await expect(page.getByRole('timer')).toBeHidden();
    expect(await app.readAudio()).toMatchObject({ paused: false });
  });

  test('stopping the timer can be undone', async ({ app, page }) => {
    await app.press('Start');
    await app.press('Skip this interval');
    await app.press('Stop timer');

    await app.press('Undo');

    await expect(page.getByRole('timer')).toContainText('Work');
  });

  test('the mini player shows the timer', async ({ app }) => {
    await app.press('Start');

    await app.press('Close player');

    await expect(app.getRows('mini-player')).toContainText('Round 1/8');
  });

  test('a typed value out of range names the range and disables Start', async ({ app }) => {
    await app.getControl('Work', 'textbox').fill('601');

    await expect(app.getText('Enter a number from 5 to 600.')).toBeVisible();
    await expect(app.getControl('Start')).toBeDisabled();
  });

  test('a preset is saved, renamed and deleted', async ({ app }) => {
    await app.press('Increase: Work');
    await app.press('Save preset');
    await app.submitName('Sprints');
    await expect(app.getControl('Sprints', 'radio')).toBeChecked();

    await app.press('Edit presets');
    await app.press('Rename Sprints');
    await app.submitName('Hills');
    await app.press('Delete Hills');
    await app.press('Delete');
    await app.press('Done');

    await expect(app.getControl(/./, 'radio')).toHaveText(['Tabata', '40/20', 'Every minute']);
  });
});
