import type { Coordinates } from './coordinates';
import { clampMapLatitude } from './mercator';

export const METERS_PER_DEGREE = 111_195;

/** `west` is at most `east`: across the antimeridian, one of them is outside ±180. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const WORLD_BOUNDS: Bounds = {
  south: -45,
  west: -30,
  north: 65,
  east: 60,
};

/** Adds the multiple of 360 to `lng` that brings it closest to `referenceLng`. */
export function alignLongitude(lng: number, referenceLng: number): number {
  return lng + 360 * Math.round((referenceLng - lng) / 360);
}

/** Removes the jump of 360° where consecutive `points` cross the antimeridian. */
export function unwrapLongitudes(points: Coordinates[]): Coordinates[] {
  let previousLng = points[0]?.lng ?? 0;
  return points.map(({ lat, lng }) => {
    previousLng = alignLongitude(lng, previousLng);
    return { lat, lng: previousLng };
  });
}

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** `points` must not be empty, and their longitudes must be unwrapped. */
export function calculateBounds(points: Coordinates[]): Bounds {
  const bounds = {
    south: Infinity,
    west: Infinity,
    north: -Infinity,
    east: -Infinity,
  };
  for (const { lat, lng } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

export function getBoundsCenter({
  south,
  west,
  north,
  east,
}: Bounds): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function createBounds(
  center: Coordinates,
  latSpan: number,
  lngSpan: number,
): Bounds {
  const halfLngSpan = Math.min(lngSpan, 360) / 2;
  return {
    south: clampMapLatitude(center.lat - latSpan / 2),
    west: center.lng - halfLngSpan,
    north: clampMapLatitude(center.lat + latSpan / 2),
    east: center.lng + halfLngSpan,
  };
}

export function scaleBounds(bounds: Bounds, factor: number): Bounds {
  return createBounds(
    getBoundsCenter(bounds),
    (bounds.north - bounds.south) * factor,
    (bounds.east - bounds.west) * factor,
  );
}

export function isPointInBounds(
  { lat, lng }: Coordinates,
  bounds: Bounds,
): boolean {
  if (lat < bounds.south || lat > bounds.north) {
    return false;
  }
  const alignedLng = alignLongitude(lng, (bounds.west + bounds.east) / 2);
  return bounds.west <= alignedLng && alignedLng <= bounds.east;
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  const firstLng = getBoundsCenter(first).lng;
  const offset =
    alignLongitude(firstLng, getBoundsCenter(second).lng) - firstLng;
  return (
    first.south <= second.north &&
    first.north >= second.south &&
    first.west + offset <= second.east &&
    first.east + offset >= second.west
  );
}

interface FrameOptions {
  /** The size of the frame relative to the bounds of the points. */
  scale?: number;
  minSpanMeters?: number;
}

/** The bounds that a map fits to show `points` with a margin. */
export function calculateFrame(
  points: Coordinates[],
  { scale = 1.4, minSpanMeters = 1_000 }: FrameOptions = {},
): Bounds {
  const [firstPoint] = points;
  if (!firstPoint) {
    return WORLD_BOUNDS;
  }
  const bounds = calculateBounds(
    points.map(({ lat, lng }) => ({
      lat,
      lng: alignLongitude(lng, firstPoint.lng),
    })),
  );
  const center = getBoundsCenter(bounds);
  const minSpan = minSpanMeters / METERS_PER_DEGREE;
  return createBounds(
    center,
    Math.max((bounds.north - bounds.south) * scale, minSpan),
    Math.max(
      (bounds.east - bounds.west) * scale,
      minSpan / getLongitudeScale(center.lat),
    ),
  );
}
