import type { RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof RESOURCES)['en'];
  }
}
