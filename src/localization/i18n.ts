import { createInstance } from 'i18next';
import en from './notifications/en.json';
import ru from './notifications/ru.json';
import uk from './notifications/uk.json';
import translations from './translations';

/** It knows nothing of React, so the store can word notifications. The store sets its language. */
const i18n = createInstance();

void i18n.init({
  resources: {
    en: { translation: translations.en, notifications: en },
    ru: { translation: translations.ru, notifications: ru },
    uk: { translation: translations.uk, notifications: uk },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // No text is ever read as markup.
  interpolation: { escapeValue: false },
});

export default i18n;
