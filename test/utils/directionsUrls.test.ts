import { buildDirectionsUrls } from '../../src/utils/directionsUrls';

const TARGET = { name: 'Office', addressText: '', lat: -1.29, lng: 36.8293 };

test('iOS tries Apple Maps, then Google Maps', () => {
  expect(buildDirectionsUrls('ios', TARGET)).toEqual([
    'maps://?daddr=-1.29,36.8293',
    'comgooglemaps://?daddr=-1.29,36.8293',
  ]);
});

test('Android tries navigation, then any maps app', () => {
  expect(buildDirectionsUrls('android', TARGET)).toEqual([
    'google.navigation:q=-1.29,36.8293',
    'geo:-1.29,36.8293?q=-1.29,36.8293(Office)',
  ]);
});

test('a name cannot add parameters to the URL', () => {
  const [, geoUrl] = buildDirectionsUrls('android', {
    ...TARGET,
    name: 'A)&q=0,0#',
  });

  expect(geoUrl).toBe('geo:-1.29,36.8293?q=-1.29,36.8293(A%26q%3D0%2C0%23)');
});

test('tiny and whole coordinates are plain decimals', () => {
  const [url] = buildDirectionsUrls('ios', { ...TARGET, lat: 1e-7, lng: 100 });

  expect(url).toBe('maps://?daddr=0,100');
});
