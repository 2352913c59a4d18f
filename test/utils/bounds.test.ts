import { calculateFrame, doBoundsIntersect } from '../../src/utils/bounds';

test('a frame takes the short way across the antimeridian', () => {
  const frame = calculateFrame(
    [
      { lat: -17, lng: 179 },
      { lat: -16, lng: -179 },
    ],
    { scale: 1 },
  );

  expect(frame).toEqual({ south: -17, west: 179, north: -16, east: 181 });
});

test('bounds intersect across the antimeridian', () => {
  const eastern = { south: 0, west: 179, north: 1, east: 181 };
  const western = { south: 0, west: -179.5, north: 1, east: -178 };

  expect(doBoundsIntersect(eastern, western)).toBe(true);
});
