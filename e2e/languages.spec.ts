import { DEMO_PLAYLISTS, DEMO_TRACKS } from '@dev/demo/demoLibrary';
import { createFakeMusicLibrary } from '@dev/fakeMusicLibrary';
import { i18n } from '@/i18n/i18n';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { visitEveryScreen } from './support/screenTour';

const SHEET_ANIMATION_MS = 400;
/** Names, units and class formats that Greek instructors also write in Latin letters. */
const LATIN_TERMS =
  'Fourcount BPM MP M A AAC WAV ogg ms cloud Bluetooth Tabata HIIT Cardio Pilates Step Cycling';

test.use({ viewport: { width: 360, height: 640 } });

function listLatinWords(texts) {
  return [...new Set(texts.join(' ').match(/\p{Script=Latin}+/gu))];
}

async function listUserTexts() {
  const tracks = [...DEMO_TRACKS, ...(await createFakeMusicLibrary().listItems())];
  return [
    ...DEMO_PLAYLISTS.map(({ name }) => name),
    ...tracks.flatMap(({ title, artist }) => [title, artist ?? title]),
  ];
}

async function selectLanguage(app, language) {
  await app.press('Settings');
  await app.press(/^Language/);
  await app.press(LANGUAGE_NAMES[language], 'radio');
  await app.press(i18n.t('common.back', { lng: language }));
}

/** Returns the combined findings of every screen, and saves a screenshot of each. */
async function inspectEveryScreen(app, page, language) {
  const findings = [];
  await selectLanguage(app, language);
  await visitEveryScreen(app, i18n.getFixedT(language), (screenName) =>
    test.step(screenName, async () => {
      await page.waitForTimeout(SHEET_ANIMATION_MS);
      await page.screenshot({
        path: test.info().outputPath(`${String(findings.length).padStart(2, '0')}.png`),
      });
      findings.push(await page.evaluate(inspectScreen));
    }),
  );
  const collectValues = (key) => [...new Set(findings.flatMap((finding) => finding[key]))];
  return {
    texts: collectValues('texts'),
    clippedTexts: collectValues('clippedTexts'),
    unnamedControls: collectValues('unnamedControls'),
  };
}

test('acceptance check 12: every screen and sheet is in Greek', async ({ app, page }) => {
  const expectedWords = listLatinWords([
    LATIN_TERMS,
    ...Object.values(LANGUAGE_NAMES),
    ...(await listUserTexts()),
  ]);

  const { texts } = await inspectEveryScreen(app, page, 'el');

  expect(texts.length).toBeGreaterThan(300);
  expect(listLatinWords(texts).filter((word) => !expectedWords.includes(word))).toEqual([]);
});

for (const language of ['de', 'el', 'ru']) {
  test(`no text of the app is clipped at 360×640 in ${language}`, async ({ app, page }) => {
    const userTexts = await listUserTexts();

    const { clippedTexts } = await inspectEveryScreen(app, page, language);

    expect(clippedTexts.filter((text) => !userTexts.includes(text))).toEqual([]);
  });
}

test('every control has a role and a name, in the dark theme', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  const { unnamedControls } = await inspectEveryScreen(app, page, 'en');

  expect(unnamedControls).toEqual([]);
});

test('the selected language survives a reload', async ({ app }) => {
  await selectLanguage(app, 'ja');

  await app.open();

  await expect(app.getText(i18n.t('library.emptyTitle', { lng: 'ja' }))).toBeVisible();
});

test.describe('on a device in Polish', () => {
  test.use({ locale: 'pl-PL' });

  test('"System" selects Polish', async ({ app }) => {
    await expect(app.getText(i18n.t('library.emptyTitle', { lng: 'pl' }))).toBeVisible();
  });
});
