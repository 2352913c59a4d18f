import { featuresContaining } from '@rapideditor/country-coder';
import type { Coordinates } from './coordinates';
import { isCountryCode } from './countryNames';

/** By Wikidata id: regions that the library assigns by control, and the app by territory. */
const REGION_COUNTRY_CODES: Record<string, string> = {
  Q7835: 'UA', // Crimea
  Q23681: 'CY', // Northern Cyprus
  Q37362: 'CY', // Akrotiri and Dhekelia
  Q644636: 'CY', // The island of Cyprus, which includes the UN buffer zone
};

/** 27°40′ N. The library counts most of the land south of it as Morocco. */
const WESTERN_SAHARA_MAX_LAT = 27 + 40 / 60;

/** The ISO 3166-1 code of the country or territory at a position, or null on the open sea. */
export function findCountryCode({ lat, lng }: Coordinates): string | null {
  // The smallest region comes first, so Hong Kong gives HK and not CN.
  const countryCode = featuresContaining([lng, lat])
    .map(
      ({ properties }) =>
        REGION_COUNTRY_CODES[properties.wikidata] ?? properties.iso1A2 ?? '',
    )
    .find(isCountryCode);
  if (countryCode === 'MA' && lat < WESTERN_SAHARA_MAX_LAT) {
    return 'EH';
  }
  return countryCode ?? null;
}
