import type { PhonePlatform } from '../services/LinkService';

/** "+44 (0)20 7946-0000" gives "+442079460000": "(0)" is not dialled after a country code. */
function normalizeDialString(phoneNumber: string): string {
  return phoneNumber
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
