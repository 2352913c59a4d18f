import { listCities } from '../../../src/utils/cities';
import { COUNTRY_CODES } from '../../../src/utils/countryNames';
import { projectToWorld } from '../../../src/utils/mercator';
import { projectToCanvas, type BasemapView, type Point } from './basemapView';

const MIN_CITY_ZOOM = 10;
const LARGE_CITY_POPULATION = 1_000_000;
/** The minimum distance between two labels, in pixels. */
const LABEL_SPACING = { x: 100, y: 44 };

interface CityLabel {
  name: string;
  population: number;
  point: Point;
}

let cityLabels: CityLabel[] | undefined;

/** Largest first. */
function listCityLabels(): CityLabel[] {
  cityLabels ??= COUNTRY_CODES.flatMap(listCities)
    .map(city => ({
      name: city.name,
      population: city.population,
      point: projectToWorld(city),
    }))
    .sort((first, second) => second.population - first.population);
  return cityLabels;
}

function drawLabel(
  { context, palette, zoom }: BasemapView,
  city: CityLabel,
  [x, y]: Point,
): void {
  const isCityZoom = zoom >= MIN_CITY_ZOOM;
  const fontSize =
    (city.population >= LARGE_CITY_POPULATION ? 13 : 11) + (isCityZoom ? 3 : 0);
  // At city zoom the larger offset prevents an overlap with a pin on the city's centre.
  const textY = y + (isCityZoom ? 48 : 16);
  context.font = `600 ${fontSize}px 'Inter Variable', sans-serif`;
  context.textAlign = 'center';
  context.lineWidth = 4;
  context.strokeStyle = palette.land;
  context.fillStyle = palette.label;
  context.strokeText(city.name, x, textY);
  context.fillText(city.name, x, textY);
  if (!isCityZoom) {
    context.beginPath();
    context.arc(x, y, 2.5, 0, 2 * Math.PI);
    context.fill();
  }
}

export function drawCityLabels(view: BasemapView): void {
  const margin = LABEL_SPACING.x / view.worldSize;
  const minPopulation = 40_000_000 / 2.6 ** view.zoom;
  const centerX = (view.left + view.right) / 2;
  const drawnPoints: Point[] = [];
  for (const city of listCityLabels()) {
    if (city.population < minPopulation) {
      break;
    }
    const worldX = city.point[0] + Math.round(centerX - city.point[0]);
    const worldY = city.point[1];
    if (
      Math.max(
        view.left - worldX,
        worldX - view.right,
        view.top - worldY,
        worldY - view.bottom,
      ) > margin
    ) {
      continue;
    }
    const point = projectToCanvas(view, [worldX, worldY]);
    const isOverlapping = drawnPoints.some(
      ([x, y]) =>
        Math.abs(x - point[0]) < LABEL_SPACING.x &&
        Math.abs(y - point[1]) < LABEL_SPACING.y,
    );
    if (!isOverlapping) {
      drawnPoints.push(point);
      drawLabel(view, city, point);
    }
  }
}
