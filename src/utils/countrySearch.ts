import type { Language } from '../locales/createI18n';
import {
  COUNTRY_CODES,
  getCountryName,
  listAllCountryNames,
} from './countryNames';
import { normalizeSearchText } from './searchText';

/** A shorter query matches only the displayed name, so that every result is self-explanatory. */
const MIN_BROAD_QUERY_LENGTH = 3;

interface SearchEntry {
  countryCode: string;
  displayName: string;
  allNames: string[];
}

/** Best match first. All strings are normalized. */
const MATCHERS: ((entry: SearchEntry, query: string) => boolean)[] = [
  ({ allNames }, query) => allNames.includes(query),
  ({ displayName }, query) => displayName.startsWith(query),
  ({ displayName }, query) => displayName.includes(` ${query}`),
  ({ countryCode }, query) => countryCode.toLowerCase() === query,
  ({ allNames }, query) =>
    query.length >= MIN_BROAD_QUERY_LENGTH &&
    allNames.some(name => ` ${name}`.includes(` ${query}`)),
  ({ displayName }, query) =>
    query.length >= MIN_BROAD_QUERY_LENGTH && displayName.includes(query),
];

function createSearchEntry(
  countryCode: string,
  language: Language,
): SearchEntry {
  const names = listAllCountryNames(countryCode).map(normalizeSearchText);
  const abbreviatedNames = names.map(name => name.replace(/^saint /, 'st '));
  return {
    countryCode,
    displayName: normalizeSearchText(getCountryName(countryCode, language)),
    allNames: [...new Set([...names, ...abbreviatedNames])],
  };
}

const searchIndexes: Partial<Record<Language, SearchEntry[]>> = {};

function getSearchIndex(language: Language): SearchEntry[] {
  searchIndexes[language] ??= COUNTRY_CODES.map(code =>
    createSearchEntry(code, language),
  ).sort((first, second) => (first.displayName < second.displayName ? -1 : 1));
  return searchIndexes[language];
}

/** The codes that match `text`, best first and then by name. A blank `text` gives every country. */
export function searchCountries(text: string, language: Language): string[] {
  const query = normalizeSearchText(text);
  const index = getSearchIndex(language);
  const matches = MATCHERS.flatMap(isMatch =>
    index.filter(entry => isMatch(entry, query)),
  );
  return [...new Set(matches.map(entry => entry.countryCode))];
}
