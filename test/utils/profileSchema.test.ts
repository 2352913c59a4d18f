import { createI18n } from '../../src/locales/createI18n';
import {
  createProfileSchema,
  formatProfileNumbers,
} from '../../src/utils/profileSchema';
import { buildSession } from '../support/TestPhone';

const schema = createProfileSchema(createI18n().t);
const { user } = buildSession();

test.each([
  ['070-174 06 12', 'SE', '+46701740612'],
  ['+46 (0)70 174 06 12', 'DE', '+46701740612'],
  ['0046 70 174 06 12', 'US', '+46701740612'],
  ['(202) 555.0143', 'US', '+12025550143'],
  ['030 / 23125 000', 'DE', '+493023125000'],
  ['\u202a+46 70 174 06 12\u202c', 'AQ', '+46701740612'],
])(
  '%s with home country %s is saved as %s',
  (mobile, homeCountry, expectedNumber) => {
    const values = schema.validateSync({ ...user, mobile, homeCountry });

    expect(formatProfileNumbers(values, 'E.164').mobile).toBe(expectedNumber);
  },
);

test.each(['', '123', 'call me', '+46 70 174'])(
  '%j is not a valid number',
  mobile => {
    expect(() => schema.validateSync({ ...user, mobile })).toThrow(
      'Enter a valid number.',
    );
  },
);

test('an extension is refused instead of dropped', () => {
  const emergencyContactPhone = '+1 202 555 0143 ext. 12';

  expect(() => schema.validateSync({ ...user, emergencyContactPhone })).toThrow(
    'without an extension',
  );
});
