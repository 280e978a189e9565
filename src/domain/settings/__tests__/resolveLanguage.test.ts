import { resolveLanguage } from '@/domain/settings/resolveLanguage';

describe('resolveLanguage', () => {
  it.each([
    ['el', ['en-GB'], 'el'],
    ['system', ['pt-BR'], 'pt'],
    ['system', ['sv-SE', 'de-AT', 'en-US'], 'de'],
    ['system', ['zh-Hans-CN'], 'en'],
  ])('resolves %s with %j to %s', (setting, languageTags, expectedCode) => {
    expect(resolveLanguage(setting, languageTags)).toBe(expectedCode);
  });
});
