import i18next from 'i18next';
import LanguageDetector from 'i18next-browser-languagedetector';
import { initReactI18next } from 'react-i18next';
import * as english from './en';
import * as korean from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof korean };
  }
}

i18next.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

void i18next
  .use(LanguageDetector)
  .use(initReactI18next)
  .init({
    resources: { ko: { translation: { ...korean } }, en: { translation: { ...english } } },
    supportedLngs: ['ko', 'en'],
    fallbackLng: 'ko',
    detection: { order: ['localStorage', 'navigator'] },
    // React escapes text.
    interpolation: { escapeValue: false },
  });
