import { findCountryCode } from '../../src/utils/countryLookup';

test.each([
  ['Nairobi', 'KE', -1.2864, 36.8172],
  ['Hong Kong', 'HK', 22.28, 114.16],
  ['San Juan', 'PR', 18.47, -66.11],
  ['Cayenne', 'GF', 4.93, -52.33],
  ['Las Palmas', 'ES', 28.1, -15.41],
  ['Longyearbyen', 'SJ', 78.22, 15.63],
  ['Malé', 'MV', 4.175, 73.51],
  ['Lakeba, east of the antimeridian,', 'FJ', -18.21, -178.79],
  ['Maseru', 'LS', -29.32, 27.5],
  ['Vatican City', 'VA', 41.9029, 12.4534],
  ['Pristina', 'XK', 42.67, 21.17],
  ['Nicosia', 'CY', 35.17531, 33.3642],
  ['Akrotiri', 'CY', 34.6, 32.98],
  ['Simferopol', 'UA', 44.96, 34.11],
  ['Laayoune', 'EH', 27.14, -13.19],
  ['Tarfaya', 'MA', 27.94, -12.92],
  ['the Atlantic', null, 30, -40],
])('%s gives %s', (_name, expected, lat, lng) => {
  expect(findCountryCode({ lat, lng })).toBe(expected);
});
