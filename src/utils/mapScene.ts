/** Reduces a country's features to what a map draws at one zoom level and viewport. */
import type { AreaRead, PlaceRead } from '../api/generatedApi';
import { getAreaShape } from './areaGeometry';
import { findLabelPoint } from './areaOutline';
import {
  createBounds,
  getBoundsCenter,
  getLongitudeScale,
  type Bounds,
} from './bounds';
import type { Coordinates } from './coordinates';
import { clusterPlaces, type PlaceCluster } from './placeClusters';

const ZOOM_STEPS_PER_DOUBLING = 2;
const MAX_SPARSE_PLACE_COUNT = 100;
const MAX_AREA_LABEL_COUNT = 12;

// Fractions of the map's width.
const SPARSE_CLUSTER_RADIUS = 0.08;
const DENSE_CLUSTER_RADIUS = 0.18;
const OUTLINE_TOLERANCE = 0.005;
const LABEL_WIDTH = 0.13;
const LABEL_HEIGHT = 0.07;

/** The longitude span of `viewport`, rounded to a zoom step so that panning does not change it. */
export function getZoomSpan({ west, east }: Bounds): number {
  const step = Math.round(
    Math.log2(Math.max(east - west, 1e-4)) * ZOOM_STEPS_PER_DOUBLING,
  );
  return 2 ** (step / ZOOM_STEPS_PER_DOUBLING);
}

/** `viewport` with a margin for panning, and at least as tall as a phone without an open sheet. */
export function getDrawnBounds(viewport: Bounds): Bounds {
  const center = getBoundsCenter(viewport);
  const lngSpan = viewport.east - viewport.west;
  const latSpan = Math.max(
    viewport.north - viewport.south,
    2.2 * lngSpan * getLongitudeScale(center.lat),
  );
  return createBounds(center, latSpan * 1.4, lngSpan * 1.6);
}

export function clusterPlacesAtZoom(
  places: PlaceRead[],
  zoomSpan: number,
): PlaceCluster[] {
  const radius =
    places.length > MAX_SPARSE_PLACE_COUNT
      ? DENSE_CLUSTER_RADIUS
      : SPARSE_CLUSTER_RADIUS;
  return clusterPlaces(places, (radius * zoomSpan) / 360);
}

export function getOutlineTolerance(zoomSpan: number): number {
  return zoomSpan * OUTLINE_TOLERANCE;
}

interface AreaLabelPosition {
  area: AreaRead;
  point: Coordinates;
}

/** Positions labels, highest level first, in the `areas` where one fits between `pins`. */
export function positionAreaLabels(
  areas: AreaRead[],
  pins: Coordinates[],
  zoomSpan: number,
): AreaLabelPosition[] {
  const labels: AreaLabelPosition[] = [];
  const occupiedPoints = [...pins];
  const width = zoomSpan * LABEL_WIDTH;

  function isUnoccupied({ lat, lng }: Coordinates): boolean {
    const height = zoomSpan * LABEL_HEIGHT * getLongitudeScale(lat);
    return occupiedPoints.every(
      point =>
        Math.abs(point.lng - lng) > width || Math.abs(point.lat - lat) > height,
    );
  }

  for (const area of [...areas].sort(
    (first, second) => second.level - first.level,
  )) {
    const shape = getAreaShape(area);
    const isWideEnough =
      shape && shape.bounds.east - shape.bounds.west >= width;
    const point =
      isWideEnough &&
      labels.length < MAX_AREA_LABEL_COUNT &&
      findLabelPoint(shape, isUnoccupied);
    if (point) {
      labels.push({ area, point });
      occupiedPoints.push(point);
    }
  }
  return labels;
}
