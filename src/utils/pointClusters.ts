import type { LocationPointRead } from '../api/generatedApi';
import { calculateDistanceMeters } from './distance';

const CLUSTER_RADIUS_METERS = 100;

/** Consecutive points at one location, with the same reason. */
export interface PointCluster {
  newestPoint: LocationPointRead;
  firstRecordedAt: string;
  pointCount: number;
}

/** Both `points` and the result are ordered newest first. */
export function clusterPoints(points: LocationPointRead[]): PointCluster[] {
  const clusters: PointCluster[] = [];
  for (const point of points) {
    const cluster = clusters.at(-1);
    if (
      cluster?.newestPoint.reason === point.reason &&
      calculateDistanceMeters(cluster.newestPoint, point) <=
        CLUSTER_RADIUS_METERS
    ) {
      cluster.firstRecordedAt = point.recordedAt;
      cluster.pointCount += 1;
    } else {
      clusters.push({
        newestPoint: point,
        firstRecordedAt: point.recordedAt,
        pointCount: 1,
      });
    }
  }
  return clusters;
}

/** The straight-line distance from cluster to cluster, which excludes a stationary phone's drift. */
export function calculatePathMeters(clusters: PointCluster[]): number {
  return clusters.reduce(
    (total, cluster, index) =>
      total +
      calculateDistanceMeters(
        cluster.newestPoint,
        (clusters[index + 1] ?? cluster).newestPoint,
      ),
    0,
  );
}
