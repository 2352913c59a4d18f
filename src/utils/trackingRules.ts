import type { LocationReason } from '../api/generatedApi';
import type { Position } from '../services/LocationService';
import { calculateDistanceMeters } from './distance';
import { DAY_MS, MINUTE_MS } from './time';

export const POINT_INTERVALS_MS: Record<LocationReason, number> = {
  tracking: 15 * MINUTE_MS,
  emergency: MINUTE_MS,
};
export const POINT_DISTANCE_METERS = 500;
export const POINT_RETENTION_MS = 30 * DAY_MS;

/** Fixes take varying time, so one can arrive slightly before its interval has passed. */
const INTERVAL_TOLERANCE_MS = 25_000;
const MAX_FIX_AGE_MS = MINUTE_MS;

export interface TrackedPoint extends Position {
  id: string;
  reason: LocationReason;
}

/** Whether `point` follows `lastPoint` by `intervalMs` or by POINT_DISTANCE_METERS. */
export function isPointDue(
  point: TrackedPoint,
  lastPoint: TrackedPoint | null,
  intervalMs: number,
): boolean {
  return (
    lastPoint?.reason !== point.reason ||
    point.recordedAt - lastPoint.recordedAt >=
      intervalMs - INTERVAL_TOLERANCE_MS ||
    calculateDistanceMeters(lastPoint, point) > POINT_DISTANCE_METERS
  );
}

/** Without reception, the system returns its last fix, which can be from before the switch-on. */
export function isFixStale(position: Position, now: number): boolean {
  return now - position.recordedAt > MAX_FIX_AGE_MS;
}
