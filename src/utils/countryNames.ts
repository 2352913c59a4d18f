import german from 'i18n-iso-countries/langs/de.json';
import english from 'i18n-iso-countries/langs/en.json';
import type { Language } from '../locales/createI18n';

const LIBRARY_NAMES: Record<Language, Record<string, string | string[]>> = {
  en: english.countries,
  de: german.countries,
};

/** Replaces the library's first name where that is the formal one. */
const EVERYDAY_NAMES: Record<Language, Record<string, string>> = {
  en: {
    BN: 'Brunei',
    BQ: 'Caribbean Netherlands',
    CD: 'DR Congo',
    CI: 'Côte d’Ivoire',
    CN: 'China',
    CZ: 'Czechia',
    FK: 'Falkland Islands',
    FM: 'Micronesia',
    GM: 'Gambia',
    IR: 'Iran',
    LA: 'Laos',
    MD: 'Moldova',
    MF: 'Saint Martin',
    MK: 'North Macedonia',
    PN: 'Pitcairn Islands',
    PS: 'Palestine',
    RE: 'Réunion',
    RU: 'Russia',
    ST: 'São Tomé and Príncipe',
    SX: 'Sint Maarten',
    SY: 'Syria',
    TW: 'Taiwan',
    TZ: 'Tanzania',
    US: 'United States',
    VA: 'Vatican City',
    VG: 'British Virgin Islands',
    VI: 'US Virgin Islands',
  },
  de: {
    BN: 'Brunei',
    BQ: 'Karibische Niederlande',
    CD: 'DR Kongo',
    CZ: 'Tschechien',
    MD: 'Moldau',
    PS: 'Palästina',
    RU: 'Russland',
    SY: 'Syrien',
    TZ: 'Tansania',
    UM: 'Amerikanische Überseeinseln',
    US: 'Vereinigte Staaten',
  },
};

/** Search terms that neither language's names contain. */
const ALTERNATIVE_NAMES: Record<string, string[]> = {
  AE: ['Dubai', 'Abu Dhabi', 'VAE'],
  BY: ['Weißrussland'],
  CD: ['DRC', 'Congo-Kinshasa', 'Zaire', 'Demokratische Republik Kongo'],
  CG: ['Congo-Brazzaville'],
  CV: ['Cabo Verde'],
  GB: [
    'Britain',
    'England',
    'Scotland',
    'Wales',
    'Northern Ireland',
    'Schottland',
    'Nordirland',
  ],
  KG: ['Kyrgyz Republic'],
  KP: ['DPRK'],
  MM: ['Burma', 'Birma'],
  MO: ['Macau'],
  NL: ['Holland'],
  PS: ['West Bank', 'Gaza', 'Palestinian Territories', 'Westjordanland'],
  SA: ['KSA'],
  SJ: ['Spitsbergen', 'Spitzbergen'],
  SZ: ['Swaziland', 'Swasiland'],
  TL: ['East Timor'],
  US: ['America', 'Amerika'],
  VN: ['Viet Nam'],
};

/** ISO 3166-1 alpha-2, and XK for Kosovo. */
export const COUNTRY_CODES = Object.keys(LIBRARY_NAMES.en);

export function isCountryCode(code: string): boolean {
  return COUNTRY_CODES.includes(code);
}

function listNames(code: string, language: Language): string[] {
  return [
    EVERYDAY_NAMES[language][code] ?? [],
    LIBRARY_NAMES[language][code] ?? [],
  ].flat();
}

export function getCountryName(code: string, language: Language): string {
  return listNames(code, language)[0] ?? code;
}

/** Every name of the country, in all of the app's languages. */
export function listAllCountryNames(code: string): string[] {
  return [
    ...listNames(code, 'en'),
    ...listNames(code, 'de'),
    ...(ALTERNATIVE_NAMES[code] ?? []),
  ];
}
