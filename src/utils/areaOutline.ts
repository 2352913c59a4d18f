import { listEdgeCrossings, type AreaShape } from './areaGeometry';
import { alignLongitude, getBoundsCenter } from './bounds';
import type { Coordinates } from './coordinates';

/** Smaller rings are drawn unchanged. */
const MIN_SIMPLIFIED_VERTEX_COUNT = 16;
const LABEL_HEIGHT_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];

const simplifiedShapes = new WeakMap<
  AreaShape,
  { tolerance: number; shape: AreaShape }
>();

/** Drops each vertex that is within `tolerance` degrees of the last retained one. */
function simplifyRing(ring: Coordinates[], tolerance: number): Coordinates[] {
  if (ring.length < MIN_SIMPLIFIED_VERTEX_COUNT) {
    return ring;
  }
  // Every `maxStep`th vertex is retained, so a ring smaller than `tolerance` stays a polygon.
  const maxStep = Math.floor(ring.length / 4);
  let retainedVertex = ring[0]!;
  return ring.filter((vertex, index) => {
    const isRetained =
      index % maxStep === 0 ||
      Math.abs(vertex.lat - retainedVertex.lat) > tolerance ||
      Math.abs(vertex.lng - retainedVertex.lng) > tolerance;
    if (isRetained) {
      retainedVertex = vertex;
    }
    return isRetained;
  });
}

/** Repeated calls with one `tolerance` return the same object, so panning redraws no polygon. */
export function simplifyShape(shape: AreaShape, tolerance: number): AreaShape {
  let entry = simplifiedShapes.get(shape);
  if (entry?.tolerance !== tolerance) {
    const outerRing = simplifyRing(shape.outerRing, tolerance);
    const holes = shape.holes.map(hole => simplifyRing(hole, tolerance));
    entry = { tolerance, shape: { ...shape, outerRing, holes } };
    simplifiedShapes.set(shape, entry);
  }
  return entry.shape;
}

/** The middle of the widest interior segment at `lat`, so never in a hole. */
function findInteriorPoint(shape: AreaShape, lat: number): Coordinates {
  const crossings = listEdgeCrossings(shape, lat);
  let widestSegment = { west: getBoundsCenter(shape.bounds).lng, width: 0 };
  for (let index = 0; index + 1 < crossings.length; index += 2) {
    const west = crossings[index]!;
    const width = crossings[index + 1]! - west;
    if (width > widestSegment.width) {
      widestSegment = { west, width };
    }
  }
  return {
    lat,
    lng: alignLongitude(widestSegment.west + widestSegment.width / 2, 0),
  };
}

/** The most central interior point that passes `isUnoccupied`, or undefined. */
export function findLabelPoint(
  shape: AreaShape,
  isUnoccupied: (point: Coordinates) => boolean,
): Coordinates | undefined {
  const { south, north } = shape.bounds;
  for (const fraction of LABEL_HEIGHT_FRACTIONS) {
    const point = findInteriorPoint(shape, south + (north - south) * fraction);
    if (isUnoccupied(point)) {
      return point;
    }
  }
}
