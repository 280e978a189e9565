import { formatBpm, formatDuration, formatTempoPercent } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

afterEach(() => i18n.changeLanguage('en'));

describe('formatBpm', () => {
  it.each([
    ['en', 127.98, '128'],
    ['en', 135.68, '135.7'],
    ['de', 135.68, '135,7'],
  ])('in %s formats %d as %s', async (language, bpm, expectedText) => {
    await i18n.changeLanguage(language);

    expect(formatBpm(bpm)).toBe(expectedText);
  });
});

describe('formatTempoPercent', () => {
  it.each([
    [6, '+6%'],
    [0, '0%'],
    [-3, '−3%'],
  ])('formats %d as %s', (tempoPercent, expectedText) => {
    expect(formatTempoPercent(tempoPercent)).toBe(expectedText);
  });
});

describe('formatDuration', () => {
  it.each([
    [-400, '0:00'],
    [59_600, '1:00'],
    [3_273_000, '54:33'],
    [3_725_000, '1:02:05'],
  ])('formats %d ms as %s', (durationMs, expectedText) => {
    expect(formatDuration(durationMs)).toBe(expectedText);
  });
});
