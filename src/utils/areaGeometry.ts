import type { AreaRead } from '../api/generatedApi';
import {
  alignLongitude,
  calculateBounds,
  getBoundsCenter,
  getLongitudeScale,
  isPointInBounds,
  METERS_PER_DEGREE,
  unwrapLongitudes,
  type Bounds,
} from './bounds';
import { areCoordinatesValid, type Coordinates } from './coordinates';

type AreaRings = Pick<AreaRead, 'polygon' | 'holes'>;

/** Validated rings whose longitudes are continuous across the antimeridian. */
export interface AreaShape {
  outerRing: Coordinates[];
  holes: Coordinates[][];
  bounds: Bounds;
}

const shapeCache = new WeakMap<AreaRings, AreaShape | null>();

/** Returns null for fewer than three `vertices`, or if one is not a valid [lat, lng] pair. */
function parseRing(vertices: unknown): Coordinates[] | null {
  if (!Array.isArray(vertices) || vertices.length < 3) {
    return null;
  }
  const ring = vertices.map(vertex => ({ lat: vertex?.[0], lng: vertex?.[1] }));
  return ring.every(areCoordinatesValid) ? unwrapLongitudes(ring) : null;
}

function alignPoint({ lat, lng }: Coordinates, bounds: Bounds): Coordinates {
  return { lat, lng: alignLongitude(lng, getBoundsCenter(bounds).lng) };
}

function parseShape(area: AreaRings): AreaShape | null {
  const outerRing = parseRing(area.polygon);
  if (!outerRing) {
    return null;
  }
  const bounds = calculateBounds(outerRing);
  const holes = area.holes
    .map(parseRing)
    .filter(hole => hole !== null)
    .map(hole => hole.map(vertex => alignPoint(vertex, bounds)));
  return { outerRing, holes, bounds };
}

/** Returns null if the outer ring is malformed. A malformed hole is ignored. */
export function getAreaShape(area: AreaRings): AreaShape | null {
  if (!shapeCache.has(area)) {
    shapeCache.set(area, parseShape(area));
  }
  return shapeCache.get(area) ?? null;
}

function forEachEdge(
  shape: AreaShape,
  visitEdge: (start: Coordinates, end: Coordinates) => void,
): void {
  for (const ring of [shape.outerRing, ...shape.holes]) {
    ring.forEach((start, index) =>
      visitEdge(start, ring[(index + 1) % ring.length]!),
    );
  }
}

/** The longitudes at which the parallel `lat` crosses an edge of `shape`, from west to east. */
export function listEdgeCrossings(shape: AreaShape, lat: number): number[] {
  const crossings: number[] = [];
  forEachEdge(shape, (start, end) => {
    if (start.lat > lat !== end.lat > lat) {
      const fraction = (lat - start.lat) / (end.lat - start.lat);
      crossings.push(start.lng + fraction * (end.lng - start.lng));
    }
  });
  return crossings.sort((first, second) => first - second);
}

/** A point in a hole is outside. A malformed area contains no point. */
export function isPointInArea(point: Coordinates, area: AreaRings): boolean {
  const shape = getAreaShape(area);
  if (!shape || !isPointInBounds(point, shape.bounds)) {
    return false;
  }
  const { lat, lng } = alignPoint(point, shape.bounds);
  return (
    listEdgeCrossings(shape, lat).filter(crossing => crossing > lng).length %
      2 ===
    1
  );
}

/**
 * The distance from `point`, inside or outside, to the nearest edge of the outer ring or a hole.
 * It is measured on a plane through `point`, so it is approximate beyond about 100 km. A malformed
 * area gives Infinity.
 */
export function calculateEdgeDistanceMeters(
  point: Coordinates,
  area: AreaRings,
): number {
  const shape = getAreaShape(area);
  if (!shape) {
    return Infinity;
  }
  const origin = alignPoint(point, shape.bounds);
  const lngScale = getLongitudeScale(origin.lat);
  let minDistance = Infinity;
  forEachEdge(shape, (start, end) => {
    const x = (start.lng - origin.lng) * lngScale;
    const y = start.lat - origin.lat;
    const deltaX = (end.lng - start.lng) * lngScale;
    const deltaY = end.lat - start.lat;
    const squaredLength = deltaX ** 2 + deltaY ** 2;
    const projection =
      squaredLength === 0 ? 0 : -(x * deltaX + y * deltaY) / squaredLength;
    const fraction = Math.max(0, Math.min(1, projection));
    minDistance = Math.min(
      minDistance,
      Math.hypot(x + fraction * deltaX, y + fraction * deltaY),
    );
  });
  return minDistance * METERS_PER_DEGREE;
}

/** 0 inside `area`, else the distance to its nearest edge. */
export function calculateAreaDistanceMeters(
  point: Coordinates,
  area: AreaRings,
): number {
  return isPointInArea(point, area)
    ? 0
    : calculateEdgeDistanceMeters(point, area);
}

export function isAreaExpired(
  { validUntil }: Pick<AreaRead, 'validUntil'>,
  now: number,
): boolean {
  return validUntil !== null && Date.parse(validUntil) <= now;
}

/** The `areas` that contain `point` and have not expired at `now`, highest level first. */
export function findAreasAtPoint(
  point: Coordinates,
  areas: AreaRead[],
  now: number,
): AreaRead[] {
  return areas
    .filter(area => isPointInArea(point, area) && !isAreaExpired(area, now))
    .sort((first, second) => second.level - first.level);
}
