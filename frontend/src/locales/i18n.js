import 'intl-pluralrules'; // Hermes has no Intl.PluralRules.
import { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

export function loadTranslations() {
  addPlugin(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false }, // React Native renders text, never markup.
    saveMissing: true,
    missingKeyHandler: (languages, namespace, key) => console.error(`Missing translation key: ${key}`),
  });
}
