import type { PhonePlatform } from '../services/LinkService';

const MAX_SHORT_CODE_LENGTH = 4;
/** More digits than any country code and area code have together. */
const MIN_FULL_NUMBER_LENGTH = 8;

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

/** A slash groups the digits of "030/123456", but starts another number in "999 / 112". */
function getFirstNumber(text: string): string {
  const parts = text.split('/');
  const [firstPart = text] = parts;
  const areShortCodes =
    !text.includes('+') &&
    parts.every(part => countDigits(part) <= MAX_SHORT_CODE_LENGTH);
  return areShortCodes || countDigits(firstPart) >= MIN_FULL_NUMBER_LENGTH
    ? firstPart
    : text;
}

/** "+44 (0)20 7946-0000" gives "+442079460000": "(0)" is not dialled after a country code. */
function normalizeDialString(phoneNumber: string): string {
  const text = phoneNumber
    .replace(/^(\s*\+\d+\s*)\(0\)/, '$1')
    .replace(/[;,].*/, '');
  return getFirstNumber(text).replace(/[^\d+]/g, '');
}

export function buildCallUrl(phoneNumber: string): string {
  return `tel:${normalizeDialString(phoneNumber)}`;
}

export function buildSmsUrl(
  platform: PhonePlatform,
  phoneNumber: string,
  body: string,
): string {
  const separator = platform === 'ios' ? '&' : '?';
  return `sms:${normalizeDialString(phoneNumber)}${separator}body=${encodeURIComponent(body)}`;
}
