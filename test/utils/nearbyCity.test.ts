import { findNearbyCity } from '../../src/utils/nearbyCity';

test('a position in a city gives that city', () => {
  expect(findNearbyCity({ lat: -4.05, lng: 39.67 }, 'KE').name).toBe('Mombasa');
});

test('a position far from any city gives null', () => {
  expect(findNearbyCity({ lat: 3.6, lng: 37.3 }, 'KE')).toBeNull();
});
