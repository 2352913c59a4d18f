import encodedCities from '../assets/cities.json';
import type { Coordinates } from './coordinates';

export interface City extends Coordinates {
  name: string;
  /** Rounded to thousands. */
  population: number;
}

// One string per country, so that only the requested countries are parsed.
const ENCODED_CITIES: Partial<Record<string, string>> = encodedCities;
const citiesByCountry = new Map<string, City[]>();

function parseCity(entry: string): City {
  const [name = '', lat, lng, populationThousands] = entry.split('|');
  return {
    name,
    lat: Number(lat),
    lng: Number(lng),
    population: Number(populationThousands) * 1000,
  };
}

/** The capital and the cities over 50,000 people, largest first. Data from GeoNames. */
export function listCities(countryCode: string): readonly City[] {
  let cities = citiesByCountry.get(countryCode);
  if (!cities) {
    cities = ENCODED_CITIES[countryCode]?.split(';').map(parseCity) ?? [];
    citiesByCountry.set(countryCode, cities);
  }
  return cities;
}
