import en from './locales/en.json';

export const RESOURCES = { en: { translation: en } };
