import {
  calculatePathMeters,
  clusterPoints,
} from '../../src/utils/pointClusters';

function buildPoint(lat, recordedAt, reason = 'tracking') {
  return { lat, lng: 0, recordedAt, reason };
}

function summarizeClusters(points) {
  return clusterPoints(points).map(cluster => [
    cluster.firstRecordedAt,
    cluster.pointCount,
  ]);
}

test('consecutive nearby points form one cluster', () => {
  const points = [
    buildPoint(0, '12:00'),
    buildPoint(0.0005, '11:00'),
    buildPoint(1, '10:00'),
  ];

  expect(summarizeClusters(points)).toEqual([
    ['11:00', 2],
    ['10:00', 1],
  ]);
});

test('a return to a location forms a new cluster', () => {
  const points = [
    buildPoint(0, '12:00'),
    buildPoint(1, '10:00'),
    buildPoint(0, '09:00'),
  ];

  expect(summarizeClusters(points)).toEqual([
    ['12:00', 1],
    ['10:00', 1],
    ['09:00', 1],
  ]);
});

test('emergency points form their own cluster', () => {
  expect(
    clusterPoints([
      buildPoint(0, '12:00', 'emergency'),
      buildPoint(0, '11:00'),
    ]),
  ).toHaveLength(2);
});

test('the path length excludes drift', () => {
  const clusters = clusterPoints(
    [0, 0.0005, -0.0005, 0.01].map(lat => buildPoint(lat, '12:00')),
  );

  expect(calculatePathMeters(clusters)).toBeCloseTo(1112, 0);
});
