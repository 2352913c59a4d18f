import { resolveDistanceOrigin } from '../../src/utils/distanceOrigin';
import { MINUTE_MS } from '../../src/utils/time';

const STAYS = {
  located: { lat: 1, lng: 2 },
  unlocated: { lat: null, lng: null },
  missing: undefined,
};

test.each([
  [1, 'located', 'position'],
  [30, 'located', 'stalePosition'],
  [90, 'located', 'stay'],
  [90, 'unlocated', 'stalePosition'],
  [1_500, 'missing', undefined],
])(
  'a fix of %d minutes and a %s stay give the source %s',
  (ageMinutes, stayName, expectedSource) => {
    const position = { lat: 3, lng: 4, accuracyM: 10, recordedAt: 0 };

    expect(
      resolveDistanceOrigin(position, STAYS[stayName], ageMinutes * MINUTE_MS)
        ?.source,
    ).toBe(expectedSource);
  },
);

test('an old fix from another country than the stay is no origin', () => {
  const newYork = { lat: 40.64, lng: -73.78, accuracyM: 10, recordedAt: 0 };
  const stay = { ...STAYS.unlocated, countryCode: 'KE' };

  expect(resolveDistanceOrigin(newYork, stay, 90 * MINUTE_MS)).toBeNull();
});
