import { calculateDistanceMeters } from '../../src/utils/distance';

test.each([
  ['a point and itself', { lat: 12, lng: 34 }, { lat: 12, lng: 34 }, 0],
  [
    'the equator and a pole',
    { lat: 0, lng: 20 },
    { lat: 90, lng: 0 },
    10_007_557,
  ],
  ['antipodes', { lat: 10, lng: 20 }, { lat: -10, lng: -160 }, 20_015_114],
  [
    'both sides of the antimeridian',
    { lat: 0, lng: 179.5 },
    { lat: 0, lng: -179.5 },
    111_195,
  ],
  ['both sides of a pole', { lat: 89, lng: 0 }, { lat: 89, lng: 180 }, 222_390],
])('calculates the distance between %s', (_name, from, to, expectedMeters) => {
  expect(calculateDistanceMeters(from, to)).toBeCloseTo(expectedMeters, -1);
});
