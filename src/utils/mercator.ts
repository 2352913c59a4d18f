import type { Coordinates } from './coordinates';

const MAX_MAP_LATITUDE = 85;

/** Web Mercator coordinates: 0 to 1 from west to east, and from north to south. */
export type WorldPoint = [x: number, y: number];

export function clampMapLatitude(lat: number): number {
  return Math.max(-MAX_MAP_LATITUDE, Math.min(MAX_MAP_LATITUDE, lat));
}

export function projectToWorld({ lat, lng }: Coordinates): WorldPoint {
  const sine = Math.sin((clampMapLatitude(lat) * Math.PI) / 180);
  return [lng / 360 + 0.5, 0.5 - Math.atanh(sine) / (2 * Math.PI)];
}
