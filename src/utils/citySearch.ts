import { listCities, type City } from './cities';
import { normalizeSearchText } from './searchText';

interface SearchEntry {
  city: City;
  normalizedName: string;
}

const searchIndexes = new Map<string, SearchEntry[]>();

function getSearchIndex(countryCode: string): SearchEntry[] {
  let index = searchIndexes.get(countryCode);
  if (!index) {
    index = listCities(countryCode).map(city => ({
      city,
      normalizedName: normalizeSearchText(city.name),
    }));
    searchIndexes.set(countryCode, index);
  }
  return index;
}

/** The city named `text`. An exact spelling takes precedence over a case or accent variant. */
export function findCity(countryCode: string, text: string): City | undefined {
  const query = normalizeSearchText(text);
  const matches = getSearchIndex(countryCode)
    .filter(entry => entry.normalizedName === query)
    .map(entry => entry.city);
  return matches.find(city => city.name === text) ?? matches[0];
}

/** Names that start with `text`, then names with a later word that does; each largest first. */
export function searchCities(countryCode: string, text: string): City[] {
  const query = normalizeSearchText(text);
  const index = getSearchIndex(countryCode);
  const matches = new Set([
    ...index.filter(entry => entry.normalizedName.startsWith(query)),
    ...index.filter(entry => entry.normalizedName.includes(` ${query}`)),
  ]);
  return [...matches].map(entry => entry.city);
}
