import en from './locales/en.json';

export const RESOURCES = { en: { translation: en } };

/** The failure reasons that have a message under `errors`. */
export type ErrorCode = keyof typeof en.errors;
