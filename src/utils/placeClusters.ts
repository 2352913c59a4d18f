import type { PlaceRead } from '../api/generatedApi';
import { calculateDistanceMeters } from './distance';
import { projectToWorld, type WorldPoint } from './mercator';

const COLOCATION_RADIUS_METERS = 60;

export interface PlaceCluster {
  /** The first of `places`. The cluster is drawn at its coordinates. */
  anchor: PlaceRead;
  places: PlaceRead[];
}

interface ProjectedCluster extends PlaceCluster {
  point: WorldPoint;
}

/**
 * Adds each place to a cluster whose anchor is within `radius`, a fraction of the world's width, so
 * no two anchors are closer than that. A grid of `radius`-sized cells keeps the time linear.
 */
export function clusterPlaces(
  places: PlaceRead[],
  radius: number,
): PlaceCluster[] {
  const columnCount = Math.ceil(1 / radius) + 2;
  const neighbourOffsets = [0, -1, 1].flatMap(row =>
    [0, -1, 1].map(column => row * columnCount + column),
  );
  const clustersByCell = new Map<number, ProjectedCluster[]>();

  function findCluster(
    [x, y]: WorldPoint,
    cellIndex: number,
  ): ProjectedCluster | undefined {
    for (const offset of neighbourOffsets) {
      const cluster = clustersByCell
        .get(cellIndex + offset)
        ?.find(({ point }) => Math.hypot(point[0] - x, point[1] - y) < radius);
      if (cluster) {
        return cluster;
      }
    }
  }

  for (const place of places) {
    const point = projectToWorld(place);
    const cellIndex =
      Math.floor(point[1] / radius) * columnCount +
      Math.floor(point[0] / radius);
    const cluster = findCluster(point, cellIndex);
    if (cluster) {
      cluster.places.push(place);
    } else {
      const cellClusters = clustersByCell.get(cellIndex) ?? [];
      clustersByCell.set(cellIndex, [
        ...cellClusters,
        { anchor: place, places: [place], point },
      ]);
    }
  }
  return [...clustersByCell.values()].flat();
}

/** Whether `places` can stay one cluster at the highest zoom level. */
export function arePlacesColocated(places: PlaceRead[]): boolean {
  return places.every(
    place =>
      calculateDistanceMeters(places[0]!, place) < COLOCATION_RADIUS_METERS,
  );
}
