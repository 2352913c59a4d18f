import { listCities } from '../../src/utils/cities';
import { findCity, searchCities } from '../../src/utils/citySearch';
import { areCoordinatesValid } from '../../src/utils/coordinates';
import { COUNTRY_CODES } from '../../src/utils/countryNames';
import { buildStayWrite } from '../../src/utils/stayForm';
import { buildStay } from '../support/stays';

it('has a name and valid coordinates for every city', () => {
  const cities = COUNTRY_CODES.flatMap(listCities);

  expect(cities.length).toBeGreaterThan(9_000);
  expect(
    cities.filter(city => !city.name || !areCoordinatesValid(city)),
  ).toEqual([]);
});

it.each([
  ['BR', 'sao p', 'São Paulo'],
  ['PL', 'LODZ', 'Łódź'],
  ['BR', 'janeiro', 'Rio de Janeiro'],
  ['US', 'portland', 'Portland, OR'],
  ['KE', '', 'Nairobi'],
])('in %s, "%s" suggests %s first', (countryCode, text, expectedName) => {
  expect(searchCities(countryCode, text)[0].name).toBe(expectedName);
});

it('does not find a city of another country', () => {
  expect(findCity('MX', 'Nairobi')).toBeUndefined();
});

describe('the coordinates of an edited stay', () => {
  it.each([
    ['are kept for the same city', 'KE', 'Nairobi', -1.2815],
    ['follow a new listed city', 'KE', 'mombasa', -4.055],
    ['are removed for an unlisted city', 'KE', 'Camp 4', null],
    ['are removed for another country', 'MX', 'Nairobi', null],
  ])('%s', (_description, countryCode, city, expectedLat) => {
    expect(buildStayWrite({ countryCode, city }, buildStay()).lat).toBe(
      expectedLat,
    );
  });
});
