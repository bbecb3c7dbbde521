import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './locales/en/index.js';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings go into Text elements, never into markup.
  interpolation: { escapeValue: false }
});

export default i18next;
