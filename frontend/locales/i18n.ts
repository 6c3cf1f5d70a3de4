import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Hermes has no Intl.PluralRules. i18next then falls back to "one" and "other", which is right
// for English; a language with more forms needs a polyfill.
void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  // Strings go into native text views, where nothing is markup.
  interpolation: { escapeValue: false },
});
