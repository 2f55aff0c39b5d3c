import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as english from './en';
import * as korean from './ko';

export type Language = 'ko' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof korean };
  }
}

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  fallbackLng: false,
  initAsync: false,
  resources: { ko: { translation: { ...korean } }, en: { translation: { ...english } } },
  // React Native renders text as text, so HTML escaping would only corrupt it.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'ko' ? 'ko' : 'en';
}
