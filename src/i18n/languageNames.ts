import type { LanguageCode } from '@/domain/settings/settings';

/** Each language in its own words, so that a user can find it from any other language. */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
  pl: 'Polski',
  ru: 'Русский',
  el: 'Ελληνικά',
  ja: '日本語',
};
