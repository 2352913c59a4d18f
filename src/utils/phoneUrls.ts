import type { PhonePlatform } from '../services/LinkService';

/** In "030/123456" the slash follows an area code. In "999 / 112" it starts another number. */
const AREA_CODE_SLASH_PATTERN =
  /^(\(?[+0](?:[ ()-]*\d){1,7}[ )]*)\/(?=(?:[ -]*\d){4})/;

function getFirstNumber(phoneNumbers: string): string {
  return phoneNumbers
    .replace(AREA_CODE_SLASH_PATTERN, '$1')
    .replace(/[/;,].*/, '');
}

/** "+44 (0)20 7946-0000" gives "+442079460000": "(0)" is not dialled after a country code. */
function normalizeDialString(phoneNumber: string): string {
  return getFirstNumber(phoneNumber)
    .replace(/^(\s*\+\d+\s*)\(0\)/, '$1')
    .replace(/[^\d+]/g, '');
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
