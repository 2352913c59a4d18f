import type { StayRead } from '../api/generatedApi';
import type { Position } from '../services/LocationService';
import type { Coordinates } from './coordinates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

const MAX_CURRENT_POSITION_AGE_MS = 10 * MINUTE_MS;

export type LocatedStay = StayRead & Coordinates;

/** The point from which distances are measured. */
export type DistanceOrigin =
  | { source: 'position' | 'stalePosition'; point: Position }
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

/** `stay` replaces a `position` that is over an hour old. Without `stay`, the limit is a day. */
export function resolveDistanceOrigin(
  position: Position | null,
  stay: StayRead | undefined,
  now: number,
): DistanceOrigin | null {
  const maxAgeMs = isStayLocated(stay) ? HOUR_MS : DAY_MS;
  if (position && now - position.recordedAt < maxAgeMs) {
    return {
      source: isPositionStale(position, now) ? 'stalePosition' : 'position',
      point: position,
    };
  }
  return isStayLocated(stay) ? { source: 'stay', point: stay } : null;
}
