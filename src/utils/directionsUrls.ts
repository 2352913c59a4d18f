import type { PhonePlatform } from '../services/LinkService';
import type { Coordinates } from './coordinates';

export interface DirectionsTarget extends Coordinates {
  name: string;
  addressText: string;
}

/** Uses a decimal point in every locale, and never an exponent. */
function formatDegrees(degrees: number): string {
  return degrees.toFixed(6).replace(/\.?0+$/, '');
}

/** The URLs that open directions to `target`, in the order in which to try them. */
export function buildDirectionsUrls(
  platform: PhonePlatform,
  target: DirectionsTarget,
): string[] {
  const point = `${formatDegrees(target.lat)},${formatDegrees(target.lng)}`;
  if (platform === 'ios') {
    return [`maps://?daddr=${point}`, `comgooglemaps://?daddr=${point}`];
  }
  // Parentheses delimit the label of a geo: query, and encodeURIComponent keeps them.
  const label = encodeURIComponent(target.name.replace(/[()]/g, ''));
  return [`google.navigation:q=${point}`, `geo:${point}?q=${point}(${label})`];
}
