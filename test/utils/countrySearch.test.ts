import { COUNTRY_CODES, getCountryName } from '../../src/utils/countryNames';
import { searchCountries } from '../../src/utils/countrySearch';

test.each([
  ['  KENYA ', 'KE'],
  ['UK', 'GB'],
  ['u.s.a.', 'US'],
  ['Ivory Coast', 'CI'],
  ["cote d'ivoire", 'CI'],
  ['Turkey', 'TR'],
  ['TÜRKİYE', 'TR'],
  ['turkiye', 'TR'],
  ['sao tome', 'ST'],
  ['St. Lucia', 'LC'],
  ['trinidad & tobago', 'TT'],
  ['guinea bissau', 'GW'],
  ['Niger', 'NE'],
  ['Burma', 'MM'],
  ['Deutschland', 'DE'],
  ['nz', 'NZ'],
])('"%s" finds %s first', (query, expected) => {
  expect(searchCountries(query, 'en')[0]).toBe(expected);
});

test.each(['en', 'de'])(
  'every country is the first result for its name in %s',
  language => {
    const firstResults = COUNTRY_CODES.map(
      code => searchCountries(getCountryName(code, language), language)[0],
    );

    expect(firstResults).toEqual(COUNTRY_CODES);
  },
);

test('a blank query lists the 249 ISO countries and Kosovo', () => {
  expect(searchCountries(' ', 'en')).toHaveLength(250);
});

test('an accent does not affect the order', () => {
  expect(searchCountries('', 'de').slice(0, 3)).toEqual(['AF', 'EG', 'AX']);
});

test('an unknown name finds nothing', () => {
  expect(searchCountries('Atlantis', 'en')).toEqual([]);
});

test.each([
  ['CN', 'China'],
  ['IR', 'Iran'],
  ['LA', 'Laos'],
  ['TW', 'Taiwan'],
])('%s has the short name %s', (countryCode, expected) => {
  expect(getCountryName(countryCode, 'en')).toBe(expected);
});
