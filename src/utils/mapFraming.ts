import type { AreaRead } from '../api/generatedApi';
import { getAreaShape } from './areaGeometry';
import {
  calculateFrame,
  createBounds,
  doBoundsIntersect,
  isPointInBounds,
  scaleBounds,
  WORLD_BOUNDS,
  type Bounds,
} from './bounds';
import type { Coordinates } from './coordinates';
import { calculateDistanceMeters } from './distance';
import type { MapFeatures } from './mapFeatures';

const NEAR_RADIUS_METERS = 15_000;
const MAX_NEAR_FEATURE_COUNT = 10;
const FRAME_OPTIONS = { scale: 1.2, minSpanMeters: 3_000 };

function listAreaCorners(area: AreaRead): Coordinates[] {
  const bounds = getAreaShape(area)?.bounds;
  return bounds
    ? [
        { lat: bounds.south, lng: bounds.west },
        { lat: bounds.north, lng: bounds.east },
      ]
    : [];
}

/** For each feature, the points that a frame must contain to show all of it. */
function listFeatureExtents({ places, areas }: MapFeatures): Coordinates[][] {
  return [
    ...places.map(place => [place]),
    ...areas.map(listAreaCorners),
  ].filter(points => points.length > 0);
}

/**
 * Frames `anchor` and the features near it. If there is none, it includes the nearest feature
 * within `maxDistanceMeters`.
 */
export function calculateNearbyFrame(
  anchor: Coordinates,
  features: MapFeatures,
  maxDistanceMeters: number,
): Bounds {
  const nearbyPoints = listFeatureExtents(features)
    .map(points => ({
      points,
      distanceMeters: Math.max(
        ...points.map(point => calculateDistanceMeters(anchor, point)),
      ),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, MAX_NEAR_FEATURE_COUNT)
    .filter(
      ({ distanceMeters }, index) =>
        distanceMeters <=
        (index === 0 ? maxDistanceMeters : NEAR_RADIUS_METERS),
    )
    .flatMap(({ points }) => points);
  return calculateFrame([anchor, ...nearbyPoints], FRAME_OPTIONS);
}

/** Frames all `features`, or `fallbackPoints` if there is none. */
export function calculateOverviewFrame(
  features: MapFeatures,
  fallbackPoints: readonly Coordinates[],
): Bounds {
  const points = listFeatureExtents(features).flat();
  return calculateFrame(
    points.length > 0 ? points : [...fallbackPoints],
    FRAME_OPTIONS,
  );
}

export function calculateAreaFrame(area: AreaRead): Bounds {
  const bounds = getAreaShape(area)?.bounds;
  return bounds ? scaleBounds(bounds, 1.6) : WORLD_BOUNDS;
}

/** Centres `point`. The latitude span is small, so that only `lngSpan` determines the zoom. */
export function calculatePointFrame(
  point: Coordinates,
  lngSpan: number,
): Bounds {
  return createBounds(point, lngSpan / 20, lngSpan);
}

export function isAreaInBounds(area: AreaRead, bounds: Bounds): boolean {
  const shape = getAreaShape(area);
  return shape !== null && doBoundsIntersect(shape.bounds, bounds);
}

export function hasFeatureInBounds(
  { places, areas }: MapFeatures,
  bounds: Bounds,
): boolean {
  return (
    places.some(place => isPointInBounds(place, bounds)) ||
    areas.some(area => isAreaInBounds(area, bounds))
  );
}
