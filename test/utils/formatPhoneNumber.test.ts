import { formatPhoneNumber } from '../../src/utils/formatPhoneNumber';

it('groups the digits of an international number', () => {
  expect(formatPhoneNumber('+442079460000')).toBe('+44 20 7946 0000');
});

it.each(['999', '0800 123 456', '+44 (0)20 7946-0000'])(
  'keeps the spelling of %s',
  phoneNumber => {
    expect(formatPhoneNumber(phoneNumber)).toBe(phoneNumber);
  },
);
