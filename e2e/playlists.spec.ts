import { createWavFile } from './support/audioFiles';
import { expect, test } from './support/fixtures';

test.describe('a playlist of three tracks', () => {
  test.beforeEach(async ({ app }) => {
    await app.createPlaylist('Monday Step', [
      createWavFile('1 Warm-up', { bpm: 120, durationMs: 30_000 }),
      createWavFile('2 Peak', { bpm: 132, durationMs: 30_000 }),
      createWavFile('3 Cool-down', { bpm: 96, durationMs: 30_000 }),
    ]);
  });

  test('acceptance check 7: an order set by long-press and drag survives a reload', async ({
    app,
  }) => {
    const expectedRows = [/^3 Cool-down/, /^1 Warm-up/, /^2 Peak/];
    await app.dragBy(app.getControl(/^3 Cool-down/), { y: -170, holdMs: 1000 });
    await expect(app.getRows('entry-row')).toHaveText(expectedRows);

    await app.open();
    await app.press(/^Monday Step/);

    await expect(app.getRows('entry-row')).toHaveText(expectedRows);
  });

  test('a long press after a vertical swipe leaves the order unchanged', async ({ app }) => {
    await app.dragBy(app.getText('1:30'), { y: 150 });
    await app.dragBy(app.getControl(/^1 Warm-up/), { holdMs: 1000 });
    await app.dragBy(app.getText('1:30'), { y: 150 });

    await app.press('Options for 1 Warm-up');

    await expect(app.getText('1 of 3')).toBeVisible();
  });

  test('an entry moves without a gesture', async ({ app }) => {
    await app.press('Options for 2 Peak');
    await app.press('Move up');

    await expect(app.getRows('entry-row')).toHaveText([/^2 Peak/, /^1 Warm-up/, /^3 Cool-down/]);
  });

  test('a swipe removes an entry, and undo restores it at its index', async ({ app }) => {
    await app.dragBy(app.getRows('entry-row').nth(1), { x: -150 });
    await expect(app.getRows('entry-row')).toHaveText([/^1 Warm-up/, /^3 Cool-down/]);

    await app.press('Undo');

    await expect(app.getRows('entry-row')).toHaveText([/^1 Warm-up/, /^2 Peak/, /^3 Cool-down/]);
  });

  test('a target BPM previews each percentage and flags the track that cannot reach it', async ({
    app,
    page,
  }) => {
    await app.press('Set class pace');
    for (let bpm = 120; bpm < 128; bpm += 1) await app.press('Faster');

    await expect(page.getByRole('checkbox', { name: /^\d / })).toHaveText([
      /128\.4 BPM\+7%$/,
      /128 BPM−3%$/,
      /Cannot reach this pace96 BPM0%$/,
    ]);
  });

  test('a target BPM applies to the selected entries, and undo restores them', async ({ app }) => {
    await app.press('Set class pace');
    await app.press('Step 118–128', 'checkbox');
    await app.press(/^3 Cool-down/, 'checkbox');
    await app.press('Apply to 2 tracks');
    await expect(app.getRows('entry-row')).toHaveText([/\+[23]%$/, /122\.8 BPM−7%$/, /96 BPM0%$/]);

    await app.press('Undo');

    await expect(app.getRows('entry-row')).toHaveText([/120 BPM0%$/, /132 BPM0%$/, /96 BPM0%$/]);
  });

  test('a tempo set from the row changes the total and starts no playback', async ({ app }) => {
    await app.press('Options for 1 Warm-up');
    await app.dragBy(app.getControl('Tempo', 'slider'), { x: 150 });
    await app.closeSheet();

    await expect(app.getRows('entry-row').first()).toHaveText(/0:23156 BPM\+30%$/);
    await expect(app.getText('1:23')).toBeVisible();
    expect(await app.readAudio()).toBeNull();
  });

  test('a tempo in a duplicate leaves the original unchanged', async ({ app }) => {
    await app.press('Options for Monday Step');
    await app.press('Duplicate');
    await expect(app.getControl('Monday Step (2)')).toBeVisible();
    await app.press('Options for 1 Warm-up');
    await app.press('Faster');
    await app.closeSheet();

    await app.press('Back');
    await app.press(/^Monday Step 3/);

    await expect(app.getRows('entry-row').first()).toHaveText(/120 BPM0%$/);
  });

  test('a press on a row plays from that row', async ({ app, page }) => {
    await app.press(/^2 Peak/);

    await expect(page.getByTestId('player-title')).toHaveText('2 Peak');
  });

  test('deleting it asks first and keeps its tracks', async ({ app }) => {
    await app.press('Options for Monday Step');
    await app.press('Delete playlist');
    await app.press('Delete');

    await expect(app.getText('0 playlists · 3 tracks')).toBeVisible();
  });
});

test('a drag in a scrolled playlist moves the row by the dragged distance', async ({
  app,
  page,
}) => {
  await app.loadDemoLibrary();
  await app.press(/^Monday Step/);
  await page.setViewportSize({ width: 360, height: 640 });
  await app.getControl(/^Slow Tide/).hover();

  await app.dragBy(app.getControl(/^Undertow/), { y: 150, holdMs: 1000 });

  await expect(app.getRows('entry-row')).toHaveText([
    /^First/,
    /^Open/,
    /^Higher/,
    /^Neon/,
    /^Afterglow/,
    /^Undertow/,
    /^Slow/,
  ]);
});

test.describe('playlist names', () => {
  test.beforeEach(({ app }) => app.createPlaylist('Café'));

  test('a duplicate gets an inline message and keeps the typed text', async ({ app, page }) => {
    await app.press('Back');

    await app.createPlaylist(' CAFE\u0301 ');

    await expect(app.getText('That name is already in use.')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveValue(' CAFE\u0301 ');
  });

  test('an inline edit is saved when the user leaves', async ({ app, page }) => {
    await app.press('Café');
    await page.getByRole('textbox').fill('Ride 45');

    await app.press('Back');

    await expect(app.getRows('playlist-card')).toHaveText([/^Ride 45/]);
  });

  test('leaving with an invalid inline edit asks before it discards the text', async ({ app }) => {
    await app.press('Café');
    await app.submitName('x'.repeat(41));
    await expect(app.getText('Use 40 characters or fewer.')).toBeVisible();

    await app.press('Back');
    await app.press('Keep old name');

    await expect(app.getRows('playlist-card')).toHaveText([/^Café/]);
  });
});

test.describe('with the demo library', () => {
  test.beforeEach(({ app }) => app.loadDemoLibrary());

  test('Library filters by tag', async ({ app }) => {
    await app.press('Strength', 'checkbox');

    await expect(app.getRows('playlist-card')).toHaveText([/^Lunch HIIT/]);
  });

  test('Library filters by favourite', async ({ app }) => {
    await app.press('Favourite: Ride 45', 'checkbox');
    await app.press('Favourites only', 'checkbox');

    await expect(app.getRows('playlist-card')).toHaveText([/^Monday Step/]);
  });

  test('Library filters by a custom tag', async ({ app }) => {
    await app.press(/^Mat Flow/);
    await app.press('Tag');
    await app.press('New tag');
    await app.submitName('Seniors');
    await app.press('Done');
    await app.press('Back');

    await app.press('Seniors', 'checkbox');

    await expect(app.getRows('playlist-card')).toHaveText([/^Mat Flow.*Seniors$/]);
  });

  test('the order by last played survives a reload', async ({ app }) => {
    await app.press('Sort by: Name');
    await app.press('Last played', 'radio');
    await app.press('Play Ride 45');
    await app.waitUntilPosition(500);

    await app.open();

    await expect(app.getRows('playlist-card').first()).toHaveText(/^Ride 45/);
  });

  test('search matches title and artist, whatever the case and accents', async ({ app, page }) => {
    await app.press('Tracks');

    await page.getByRole('searchbox').fill('VÉLA öpen');

    await expect(app.getRows('track-row')).toHaveText([/^Open Road/]);
  });

  test('Tracks filters and sorts by BPM', async ({ app }) => {
    await app.press('Tracks');
    await app.press('BPM');
    await app.press('Step 118–128', 'checkbox');
    await app.press('Apply');
    await app.press('Sort by: Name');
    await app.press('Tempo', 'radio');

    await expect(app.getRows('track-row')).toHaveText([
      /^First Light/,
      /^Higher Ground/,
      /^Neon Mile/,
    ]);
  });

  test('the picker adds tracks in the order of selection, across searches', async ({
    app,
    page,
  }) => {
    await app.createPlaylist('Friday');
    await app.press('Add tracks');
    await app.press(/^Red Line/, 'checkbox');
    await page.getByRole('searchbox').fill('after');
    await app.press(/^Afterglow/, 'checkbox');

    await app.press('Add 2 tracks');

    await expect(app.getRows('entry-row')).toHaveText([/^Red Line/, /^Afterglow/]);
  });

  test('a track is added to a playlist from its row', async ({ app }) => {
    await app.press('Tracks');
    await app.press('Options for Afterglow');
    await app.press('Add to playlist');
    await app.press(/^Mat Flow/);
    await app.press('Back');

    await expect(app.getControl(/^Mat Flow 4 tracks/)).toBeVisible();
  });

  test('a deleted track leaves every playlist', async ({ app }) => {
    await app.press('Tracks');
    await app.press('Options for Open Road');
    await app.press('Delete');
    await expect(app.getText('Delete “Open Road”?')).toBeVisible();
    await app.press('Delete');
    await app.press('Back');

    await expect(app.getRows('playlist-card')).toHaveText([
      /4 tracks/,
      /2 tracks/,
      /6 tracks/,
      /4 tracks/,
    ]);
  });
});
