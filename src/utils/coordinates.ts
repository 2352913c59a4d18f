export interface Coordinates {
  lat: number;
  lng: number;
}

export function areCoordinatesValid({ lat, lng }: Coordinates): boolean {
  return (
    Number.isFinite(lat) &&
    Number.isFinite(lng) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180
  );
}

/** Uses a decimal point in every locale, because maps apps and hotline operators expect one. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
