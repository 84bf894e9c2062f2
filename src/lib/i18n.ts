// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGES, STRINGS, type Language, type Translations } from '@/constants/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export function getSystemLanguage(): Language {
  return getLocales()[0].languageCode === 'ar' ? 'ar' : 'en';
}

export function getCurrentLanguage(): Language {
  return i18next.language === 'ar' ? 'ar' : 'en';
}

function collectTranslations(language: Language) {
  return Object.fromEntries(Object.entries(STRINGS).map(([area, strings]) => [area, strings[language]]));
}

/** Returns the text for a server or validation error `code`, or null if no area defines one. */
export function translateErrorCode(code: string): string | null {
  for (const area of Object.keys(STRINGS)) {
    const text: unknown = i18next.getResource(getCurrentLanguage(), 'translation', `${area}.errors.${code}`);
    if (typeof text === 'string') return text;
  }
  return null;
}

void i18next.use(initReactI18next).init({
  lng: getSystemLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: collectTranslations(language) }]),
  ),
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});
