import type { TFunction } from 'i18next';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js';
import { object, string, type ObjectSchema } from 'yup';
import type { ProfileValues } from './profile';

/** A number without a country code is read as a number of `countryCode`. */
function parseValidPhoneNumber(
  text: string,
  countryCode: string,
): PhoneNumber | undefined {
  const country = isSupportedCountry(countryCode) ? countryCode : undefined;
  // People write "00" for "+" even if their home country has another international prefix.
  return [text, text.replace(/^\s*00/, '+')]
    .map(candidate => parsePhoneNumberFromString(candidate, country))
    .find(phoneNumber => phoneNumber?.isValid());
}

/** An invalid number stays as it was typed. */
export function formatProfileNumbers(
  values: ProfileValues,
  format: 'E.164' | 'INTERNATIONAL',
): ProfileValues {
  const formatNumber = (text: string): string =>
    parseValidPhoneNumber(text, values.homeCountry)?.format(format) ?? text;
  return {
    ...values,
    mobile: formatNumber(values.mobile),
    emergencyContactPhone: formatNumber(values.emergencyContactPhone),
  };
}

export function createProfileSchema(t: TFunction): ObjectSchema<ProfileValues> {
  const phoneNumberSchema = string()
    .defined()
    .test('phone-number', (text, { parent, createError }) => {
      const phoneNumber = parseValidPhoneNumber(text, parent.homeCountry);
      if (!phoneNumber) {
        return createError({ message: t('registration.profile.invalidPhone') });
      }
      // E.164 has no extensions, so saving would drop it.
      return (
        !phoneNumber.ext ||
        createError({ message: t('registration.profile.phoneHasExtension') })
      );
    });
  return object({
    name: string().trim().required(t('registration.profile.nameRequired')),
    homeCountry: string().required(t('registration.profile.countryRequired')),
    mobile: phoneNumberSchema,
    emergencyContactName: string()
      .trim()
      .required(t('registration.profile.contactRequired')),
    emergencyContactPhone: phoneNumberSchema,
  });
}
