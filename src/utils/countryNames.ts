import german from 'i18n-iso-countries/langs/de.json';
import english from 'i18n-iso-countries/langs/en.json';
import type { Language } from '../locales/createI18n';

const NAMES: Record<Language, Record<string, string | string[]>> = {
  en: english.countries,
  de: german.countries,
};

export function isCountryCode(code: string): boolean {
  return code in NAMES.en;
}

export function getCountryName(code: string, language: Language): string {
  return [NAMES[language][code]].flat()[0] ?? code;
}
