import { listEdgeCrossings, type AreaShape } from './areaGeometry';
import { alignLongitude, getBoundsCenter } from './bounds';
import type { Coordinates } from './coordinates';

/** Smaller rings are drawn unchanged. */
const MIN_SIMPLIFIED_VERTEX_COUNT = 16;

const simplifiedShapes = new WeakMap<
  AreaShape,
  { tolerance: number; shape: AreaShape }
>();

/** Drops each vertex that is within `tolerance` degrees of the last retained one. */
function simplifyRing(ring: Coordinates[], tolerance: number): Coordinates[] {
  if (ring.length < MIN_SIMPLIFIED_VERTEX_COUNT) {
    return ring;
  }
  // Retaining every `maxStep`th vertex keeps a ring that is smaller than `tolerance` a polygon.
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

/** The middle of the widest interior segment at the central latitude. It is never in a hole. */
export function findLabelPoint(shape: AreaShape): Coordinates {
  const center = getBoundsCenter(shape.bounds);
  const crossings = listEdgeCrossings(shape, center.lat);
  let widestSegment = { west: center.lng, width: 0 };
  for (let index = 0; index + 1 < crossings.length; index += 2) {
    const west = crossings[index]!;
    const width = crossings[index + 1]! - west;
    if (width > widestSegment.width) {
      widestSegment = { west, width };
    }
  }
  return {
    lat: center.lat,
    lng: alignLongitude(widestSegment.west + widestSegment.width / 2, 0),
  };
}
