import { createInstance, type i18n } from 'i18next';
import { de } from './de';
import { en } from './en';

const RESOURCES = { en: { translation: en }, de: { translation: de } };

export type Language = keyof typeof RESOURCES;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}

/** The first of `languageCodes` that the app has, else English. */
export function resolveLanguage(languageCodes: string[]): Language {
  return (
    languageCodes.find((code): code is Language => code in RESOURCES) ?? 'en'
  );
}

export function createI18n(): i18n {
  const instance = createInstance();
  instance.init({
    resources: RESOURCES,
    lng: 'en',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  return instance;
}
