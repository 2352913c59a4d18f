import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** "+442079460000" gives "+44 20 7946 0000". Any other spelling is returned unchanged. */
export function formatPhoneNumber(phoneNumber: string): string {
  const parsedNumber = parsePhoneNumberFromString(phoneNumber);
  return parsedNumber?.number === phoneNumber
    ? parsedNumber.formatInternational()
    : phoneNumber;
}
