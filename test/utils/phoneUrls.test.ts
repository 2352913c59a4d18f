import { buildCallUrl } from '../../src/utils/phoneUrls';

test.each([
  ['999 / 112', 'tel:999'],
  ['000/112', 'tel:000'],
  ['1669/1554', 'tel:1669'],
  ['020 3662000/1', 'tel:0203662000'],
  ['020 3662000 / 0711 092000', 'tel:0203662000'],
  ['030/123456', 'tel:030123456'],
  ['+49 (0)30 / 123 456', 'tel:+4930123456'],
])('%s is dialled as %s', (phoneNumber, expectedUrl) => {
  expect(buildCallUrl(phoneNumber)).toBe(expectedUrl);
});
