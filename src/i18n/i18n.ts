// Hermes has no Intl.PluralRules, and without it i18next selects wrong plural forms silently.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { RESOURCES } from './resources';

export const i18n = createInstance();

void i18n.init({
  resources: RESOURCES,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text literally, so escaping would show "&amp;" to the user.
  interpolation: { escapeValue: false },
});
