import { createFile, createWavFile, readFixtureFile } from './support/audioFiles';
import { expect, test } from './support/fixtures';

test('a mixed batch imports its playable files and gives the reason for each other one', async ({
  app,
}) => {
  await app.press('Import music');

  await app.pickFiles([
    createWavFile('01 Café #1 (100%) v1.2'),
    createFile('empty.mp3', []),
    readFixtureFile('opus.ogg'),
    createFile('purchase.m4p', [1, 2, 3]),
    createWavFile('Ambient', { bpm: null }),
  ]);

  await expect(app.getControl('Done')).toBeVisible();
  expect((await app.getRows('import-item').allTextContents()).sort()).toEqual([
    '01 Café #1 (100%) v1.2Done · 128 BPM',
    'AmbientDone · No steady beat found',
    'empty.mp3Unreadable file',
    'opus.oggUnsupported format. Use MP3, M4A, AAC or WAV.',
    'purchase.m4pProtected track, cannot be imported',
  ]);
});

test('files arrive in a playlist in natural file-name order', async ({ app }) => {
  await app.createPlaylist(
    'Split mix',
    ['Part 10', 'Part 2', 'Part 1'].map((title) => createWavFile(title)),
  );

  await expect(app.getRows('entry-row')).toHaveText([/^Part 10:20/, /^Part 20:20/, /^Part 100:20/]);
});

test.describe('duplicates', () => {
  test.beforeEach(async ({ app }) => {
    await app.press('Tracks');
    await app.press('Import');
    await app.pickFiles([createWavFile('Peak'), createWavFile('Peak'), createWavFile('Peak')]);
    await expect(app.getText('You already have “Peak”.')).toBeVisible();
  });

  test('each one asks to skip or keep both', async ({ app }) => {
    await app.press('Keep both');
    await app.press('Skip');
    await app.press('Done');

    await expect(app.getRows('track-row')).toHaveCount(2);
  });

  test('one answer applies to all', async ({ app }) => {
    await app.press('Apply to all duplicates', 'switch');
    await app.press('Skip');
    await app.press('Done');

    await expect(app.getRows('track-row')).toHaveCount(1);
  });

  test('the question stays reachable after the sheet is closed', async ({ app }) => {
    await app.closeSheet();

    await app.press(/Needs your answer/);

    await expect(app.getControl('Keep both')).toBeVisible();
  });
});

test.describe('the music library', () => {
  async function openMusicLibrary(app) {
    await app.press('Import music');
    await app.press(/^Music library/);
  }

  test('imports a song found by search', async ({ app, page }) => {
    await openMusicLibrary(app);
    await page.getByRole('searchbox').fill('deja');
    await expect(page.getByRole('checkbox')).toHaveCount(1);

    await app.press('Select all');
    await app.press('Import 1 track');

    await expect(app.getRows('import-item')).toHaveText([/^Déjà VuDone · \d+ BPM$/]);
  });

  test('refuses a protected item', async ({ app }) => {
    await openMusicLibrary(app);

    await app.press(/^Locked In/, 'checkbox');
    await app.press('Import 1 track');

    await expect(app.getRows('import-item')).toHaveText([
      'Locked InProtected track, cannot be imported',
    ]);
  });

  test('refuses a cloud-only item and suggests downloading it', async ({ app }) => {
    await openMusicLibrary(app);

    await app.press(/^Cloud Nine/, 'checkbox');
    await app.press('Import 1 track');

    await expect(app.getRows('import-item')).toHaveText([
      /cannot be imported\sIf you own this song, download/,
    ]);
  });

  test('explains denied access and links to the settings', async ({ app }) => {
    await app.runDevActions('Music access denied');

    await openMusicLibrary(app);

    await expect(app.getText('Fourcount cannot see your music')).toBeVisible();
    await expect(app.getControl('Open settings')).toBeVisible();
  });
});

test('importing a song again repairs its entry after the file went missing', async ({
  app,
  page,
}) => {
  await app.createPlaylist('Step', [createWavFile('Peak')]);
  await page.evaluate(async () => {
    const { fileStorage } = globalThis.fourcount.services;
    await fileStorage.deleteFile((await fileStorage.listFiles('audio'))[0]);
  });
  await app.open();
  await expect(app.getText('1 file missing')).toBeVisible();

  await app.press('Tracks');
  await app.press('Import');
  await app.pickFiles([createWavFile('Peak')]);
  await expect(app.getRows('import-item')).toHaveText(['PeakRepaired · 128 BPM']);
  await app.press('Done');
  await app.press('Back');
  await app.press('Play Step');

  await expect.poll(app.readAudio).toMatchObject({ paused: false });
});
