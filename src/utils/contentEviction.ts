import type { IndexEntry } from '../store/slices/contentIndexSlice';
import type { ContentTable } from './countryContent';

export const MAX_CACHED_COUNTRIES = 50;
export const MAX_CACHED_CHARACTERS = 40_000_000;

/**
 * The countries to remove for the cache to fit its limits, least recently fetched first. Opening a
 * country revalidates it, so that is also the order of last use. `retainedCountryCodes` always stay.
 */
export function listCountriesToEvict(
  index: ContentTable<IndexEntry>,
  retainedCountryCodes: string[],
): string[] {
  const countries = Object.entries(index).map(
    ([countryCode, resources = {}]) => {
      const entries = Object.values(resources);
      return {
        countryCode,
        fetchedAt: Math.max(0, ...entries.map(entry => entry.fetchedAt)),
        characterCount: sumCharacterCounts(entries),
      };
    },
  );
  const candidates = countries
    .filter(country => !retainedCountryCodes.includes(country.countryCode))
    .sort((first, second) => first.fetchedAt - second.fetchedAt);

  const evictedCountryCodes: string[] = [];
  let characterCount = sumCharacterCounts(countries);
  for (const candidate of candidates) {
    const countryCount = countries.length - evictedCountryCodes.length;
    if (
      countryCount <= MAX_CACHED_COUNTRIES &&
      characterCount <= MAX_CACHED_CHARACTERS
    ) {
      break;
    }
    evictedCountryCodes.push(candidate.countryCode);
    characterCount -= candidate.characterCount;
  }
  return evictedCountryCodes;
}

function sumCharacterCounts(items: { characterCount: number }[]): number {
  return items.reduce((sum, item) => sum + item.characterCount, 0);
}
