import de from './locales/de.json';
import el from './locales/el.json';
import en from './locales/en.json';
import ru from './locales/ru.json';

export const RESOURCES = {
  en: { translation: en },
  de: { translation: de },
  ru: { translation: ru },
  el: { translation: el },
};

/** The failure reasons that have a message under `errors`. */
export type ErrorCode = keyof typeof en.errors;
