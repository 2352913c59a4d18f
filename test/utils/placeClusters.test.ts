import fc from 'fast-check';
import { projectToWorld } from '../../src/utils/mercator';
import { clusterPlaces } from '../../src/utils/placeClusters';

const RADIUS = 0.001;
const OPTIONS = { seed: 5, numRuns: 50 };
const degrees = fc
  .integer({ min: -2_000, max: 2_000 })
  .map(value => value / 1_000);
const placeLists = fc.array(fc.record({ lat: degrees, lng: degrees }), {
  maxLength: 80,
  size: 'max',
});

test('every place is in exactly one cluster', () => {
  fc.assert(
    fc.property(placeLists, places => {
      const clusteredPlaces = clusterPlaces(places, RADIUS).flatMap(
        cluster => cluster.places,
      );

      expect(clusteredPlaces).toHaveLength(places.length);
      expect(new Set(clusteredPlaces).size).toBe(places.length);
    }),
    OPTIONS,
  );
});

test('no two clusters are closer than the radius', () => {
  fc.assert(
    fc.property(placeLists, places => {
      const points = clusterPlaces(places, RADIUS).map(cluster =>
        projectToWorld(cluster.anchor),
      );
      const distances = points.flatMap(([x, y], index) =>
        points
          .slice(0, index)
          .map(([otherX, otherY]) => Math.hypot(x - otherX, y - otherY)),
      );

      expect(Math.min(...distances)).toBeGreaterThanOrEqual(RADIUS);
    }),
    OPTIONS,
  );
});
