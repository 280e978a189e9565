import { LANGUAGE_CODES, type LanguageCode, type Settings } from './settings';

/** Resolves `'system'` to the first of the device's languages that the app has, or to English. */
export function resolveLanguage(
  setting: Settings['language'],
  systemLanguageTags: string[],
): LanguageCode {
  if (setting !== 'system') return setting;

  const supportedCodes = systemLanguageTags.flatMap((tag) =>
    LANGUAGE_CODES.filter((code) => code === tag.split('-')[0]),
  );
  return supportedCodes[0] ?? 'en';
}
