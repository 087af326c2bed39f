import 'i18next';
import type notifications from './notifications/en.json';
import type translation from './translations/en.json';

/** Makes a missing or misspelt key a type error. */
declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation; notifications: typeof notifications };
  }
}
