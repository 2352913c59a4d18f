import type { PlaceRead } from '../api/generatedApi';
import { areCoordinatesValid, type Coordinates } from './coordinates';
import { calculateDistanceMeters } from './distance';

export const NEARBY_HOSPITAL_RADIUS_METERS = 200_000;
/** Cached countries include those of future stays, whose hospitals can be on another continent. */
const MAX_HOSPITAL_DISTANCE_METERS = 2_000_000;
const LISTED_HOSPITAL_COUNT = 3;

export interface RankedPlace {
  place: PlaceRead;
  distanceMeters: number;
}

/** Nearest first. Omits places with invalid coordinates. */
function rankPlacesByDistance(
  places: PlaceRead[],
  origin: Coordinates,
): RankedPlace[] {
  return places
    .filter(areCoordinatesValid)
    .map(place => ({
      place,
      distanceMeters: calculateDistanceMeters(origin, place),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

export function findNearestHospitals(
  places: PlaceRead[],
  origin: Coordinates,
): RankedPlace[] {
  const hospitals = places.filter(
    place => place.type === 'hospital' && place.source === 'provider',
  );
  return rankPlacesByDistance(hospitals, origin)
    .slice(0, LISTED_HOSPITAL_COUNT)
    .filter(
      hospital => hospital.distanceMeters <= MAX_HOSPITAL_DISTANCE_METERS,
    );
}

export function isHospitalNearby(hospital: RankedPlace): boolean {
  return hospital.distanceMeters <= NEARBY_HOSPITAL_RADIUS_METERS;
}
