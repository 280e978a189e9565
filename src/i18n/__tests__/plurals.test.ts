import type { i18n as I18n } from 'i18next';

const MAX_TRACK_COUNT = 5000;

const nodeIntl = Intl;
const hermesIntl = {
  Collator: Intl.Collator,
  DateTimeFormat: Intl.DateTimeFormat,
  NumberFormat: Intl.NumberFormat,
};

describe('plurals with only the Intl constructors of Hermes', () => {
  let i18n: I18n;

  beforeAll(async () => {
    Object.assign(globalThis, { Intl: hermesIntl });
    // The polyfill inspects Intl when it loads, so a static import would run too early.
    ({ i18n } = await import('@/i18n/i18n'));
  });

  afterAll(() => {
    Object.assign(globalThis, { Intl: nodeIntl });
  });

  it.each([
    [0, '0 utworów'],
    [1, '1 utwór'],
    [2, '2 utwory'],
    [5, '5 utworów'],
    [12, '12 utworów'],
    [21, '21 utworów'],
    [22, '22 utwory'],
    [1002, '1002 utwory'],
  ])('formats track count %i in Polish as "%s"', (count, expectedText) => {
    expect(i18n.t('common.trackCount', { lng: 'pl', count })).toBe(expectedText);
  });

  it.each([
    [0, '0 треков'],
    [1, '1 трек'],
    [2, '2 трека'],
    [5, '5 треков'],
    [11, '11 треков'],
    [21, '21 трек'],
    [22, '22 трека'],
    [1001, '1001 трек'],
  ])('formats track count %i in Russian as "%s"', (count, expectedText) => {
    expect(i18n.t('common.trackCount', { lng: 'ru', count })).toBe(expectedText);
  });

  it.each(['pl', 'ru'])('selects the same %s category as Node for every count', (languageCode) => {
    const polyfillRules = new Intl.PluralRules(languageCode);
    const nodeRules = new nodeIntl.PluralRules(languageCode);
    const counts = Array.from({ length: MAX_TRACK_COUNT + 1 }, (_, count) => count);

    const mismatchedCounts = counts.filter(
      (count) => polyfillRules.select(count) !== nodeRules.select(count),
    );

    expect(mismatchedCounts).toEqual([]);
  });
});
