// Hermes has no Intl.PluralRules, which i18next needs for plurals and ordinals.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ENGLISH_RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_RESOURCES;
  }
}

export function initializeI18n(): void {
  void i18next.use(initReactI18next).init({
    lng: 'en',
    defaultNS: 'common',
    resources: { en: ENGLISH_RESOURCES },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt team names.
    interpolation: { escapeValue: false },
  });
}
