import { listCities, type City } from './cities';
import type { Coordinates } from './coordinates';
import { calculateDistanceMeters } from './distance';

const MAX_DISTANCE_METERS = 30_000;

/** The nearest city of `countryCode` within MAX_DISTANCE_METERS of `position`. */
export function findNearbyCity(
  position: Coordinates,
  countryCode: string,
): City | null {
  let nearestCity: City | null = null;
  let nearestMeters = MAX_DISTANCE_METERS;
  for (const city of listCities(countryCode)) {
    const meters = calculateDistanceMeters(position, city);
    if (meters < nearestMeters) {
      nearestCity = city;
      nearestMeters = meters;
    }
  }
  return nearestCity;
}
