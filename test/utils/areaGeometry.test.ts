import {
  calculateEdgeDistanceMeters,
  findAreasAtPoint,
  getAreaShape,
  isPointInArea,
} from '../../src/utils/areaGeometry';
import { findLabelPoint, simplifyShape } from '../../src/utils/areaOutline';
import { buildArea, buildSquareRing } from '../support/places';

const CENTER = { lat: 0, lng: 0 };
const AREA_WITH_HOLE = buildArea({
  polygon: buildSquareRing(CENTER, 0.1),
  holes: [buildSquareRing(CENTER, 0.01)],
});
const ANTIMERIDIAN_AREA = buildArea({
  polygon: [
    [-17, 179],
    [-17, -179],
    [-16, -179],
    [-16, 179],
  ],
});

describe('isPointInArea', () => {
  test.each([
    ['between the rings', { lat: 0.05, lng: 0 }, true],
    ['in the hole', CENTER, false],
    ['beyond the outer ring', { lat: 0, lng: 0.2 }, false],
  ])('for a point %s', (_name, point, expected) => {
    expect(isPointInArea(point, AREA_WITH_HOLE)).toBe(expected);
  });

  test.each([
    [179.5, true],
    [-179.5, true],
    [180, true],
    [0, false],
    [-178, false],
  ])(
    'for longitude %d and an area across the antimeridian',
    (lng, expected) => {
      expect(isPointInArea({ lat: -16.5, lng }, ANTIMERIDIAN_AREA)).toBe(
        expected,
      );
    },
  );

  test('ignores a malformed hole', () => {
    expect(
      isPointInArea(CENTER, { ...AREA_WITH_HOLE, holes: [[[0, 0]]] }),
    ).toBe(true);
  });
});

test.each([
  [
    'two vertices',
    [
      [0, 0],
      [1, 1],
    ],
  ],
  ['a missing longitude', [[0, 0], [1], [1, 0]]],
  ['a null vertex', [[0, 0], null, [1, 0]]],
  [
    'a latitude over 90',
    [
      [0, 0],
      [91, 1],
      [1, 0],
    ],
  ],
])('a ring with %s has no shape', (_name, polygon) => {
  expect(getAreaShape(buildArea({ polygon }))).toBeNull();
});

describe('calculateEdgeDistanceMeters', () => {
  test('measures to the edge of a hole', () => {
    expect(calculateEdgeDistanceMeters(CENTER, AREA_WITH_HOLE)).toBeCloseTo(
      1_112,
      0,
    );
  });

  test('measures across the antimeridian', () => {
    expect(
      calculateEdgeDistanceMeters(
        { lat: -16.5, lng: -178.9 },
        ANTIMERIDIAN_AREA,
      ),
    ).toBeCloseTo(10_662, -1);
  });
});

describe('findAreasAtPoint', () => {
  const polygon = buildSquareRing(CENTER, 1);

  test('lists the highest level first', () => {
    const areas = [2, 5, 3].map(level => buildArea({ polygon, level }));

    expect(findAreasAtPoint(CENTER, areas, 0).map(area => area.level)).toEqual([
      5, 3, 2,
    ]);
  });

  test('omits an area from the instant of its expiry', () => {
    const validUntil = '2027-01-01T12:00:00+03:00';

    expect(
      findAreasAtPoint(
        CENTER,
        [buildArea({ polygon, validUntil })],
        Date.parse(validUntil),
      ),
    ).toEqual([]);
  });
});

test('a label point is never in a hole', () => {
  const point = findLabelPoint(getAreaShape(AREA_WITH_HOLE), () => true);

  expect(isPointInArea(point, AREA_WITH_HOLE)).toBe(true);
});

test('a ring that is smaller than the tolerance is simplified to four vertices', () => {
  const polygon = Array.from({ length: 1_000 }, (_value, index) => [
    Math.sin((index * Math.PI) / 500),
    Math.cos((index * Math.PI) / 500),
  ]);

  expect(
    simplifyShape(getAreaShape(buildArea({ polygon })), 10).outerRing,
  ).toHaveLength(4);
});
