import { iso1A2Codes } from '@rapideditor/country-coder';
import type { Coordinates } from './coordinates';
import { isCountryCode } from './countryNames';

/** The library lists the smallest region first, so Hong Kong gives HK and not CN. */
export function findCountryCode({ lat, lng }: Coordinates): string | null {
  return iso1A2Codes([lng, lat]).find(isCountryCode) ?? null;
}
