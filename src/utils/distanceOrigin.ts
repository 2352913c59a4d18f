import type { StayRead } from '../api/generatedApi';
import type { Position } from '../services/LocationService';
import type { Coordinates } from './coordinates';
import { findCountryCode } from './countryLookup';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

const MAX_CURRENT_POSITION_AGE_MS = 10 * MINUTE_MS;
const MAX_PRECISE_ACCURACY_M = 500;

export type LocatedStay = StayRead & Coordinates;

/** The point from which distances are measured. */
export type DistanceOrigin =
  | {
      source: 'position' | 'approximatePosition' | 'stalePosition';
      point: Position;
    }
  | { source: 'stay'; point: LocatedStay };

export function isStayLocated(stay: StayRead | undefined): stay is LocatedStay {
  return stay !== undefined && stay.lat !== null && stay.lng !== null;
}

export function getStayName(stay: StayRead): string {
  return stay.accommodation || stay.city;
}

export function isPositionStale(position: Position, now: number): boolean {
  return now - position.recordedAt > MAX_CURRENT_POSITION_AGE_MS;
}

export function isPositionApproximate(position: Position): boolean {
  return position.accuracyM > MAX_PRECISE_ACCURACY_M;
}

/** A fix counts for a day, but for only an hour if `stay` has a pin or is in another country. */
function isPositionRelevant(
  position: Position,
  stay: StayRead | undefined,
  now: number,
): boolean {
  const ageMs = now - position.recordedAt;
  if (ageMs < HOUR_MS || !stay) {
    return ageMs < DAY_MS;
  }
  const isInStayCountry =
    (findCountryCode(position) ?? stay.countryCode) === stay.countryCode;
  return ageMs < DAY_MS && isInStayCountry && !isStayLocated(stay);
}

export function resolveDistanceOrigin(
  position: Position | null,
  stay: StayRead | undefined,
  now: number,
): DistanceOrigin | null {
  if (!position || !isPositionRelevant(position, stay, now)) {
    return isStayLocated(stay) ? { source: 'stay', point: stay } : null;
  }
  if (isPositionStale(position, now)) {
    return { source: 'stalePosition', point: position };
  }
  return {
    source: isPositionApproximate(position)
      ? 'approximatePosition'
      : 'position',
    point: position,
  };
}
