/** Writes src/assets/countryOutlines.json from Natural Earth (public domain): an SVG path per country. */
import { writeFileSync } from 'node:fs';
import {
  geoArea,
  geoAzimuthalEqualArea,
  geoCentroid,
  geoContains,
  geoDistance,
} from 'd3-geo';
import type { MultiPolygon, Polygon } from 'geojson';
import { numericToAlpha2 } from 'i18n-iso-countries';
import { feature, merge } from 'topojson-client';
import type {
  GeometryCollection,
  MultiPolygon as AtlasMultiPolygon,
  Polygon as AtlasPolygon,
  Topology,
} from 'topojson-specification';

type Point = [x: number, y: number];
type Atlas = Topology<{ countries: GeometryCollection }>;
type AtlasCountry =
  AtlasPolygon<{ name: string }> | AtlasMultiPolygon<{ name: string }>;

const OUTPUT_PATH = 'src/assets/countryOutlines.json';
/** CountryOutline.tsx uses the same size. */
const VIEW_BOX_SIZE = 120;
const SIMPLIFICATION_TOLERANCE = 0.8;
const MIN_RING_POINT_COUNT = 5;
/** A microstate with fewer vertices is a placeholder shape, not its outline. */
const MIN_SOURCE_VERTEX_COUNT = 20;
/** Regions to which the atlas gives no ISO 3166-1 number. */
const CODES_BY_NAME: Record<string, string> = {
  Akrotiri: 'CY',
  Baikonur: 'KZ',
  'Cyprus U.N. Buffer Zone': 'CY',
  Dhekelia: 'CY',
  Kosovo: 'XK',
  'N. Cyprus': 'CY',
  Somaliland: 'SO',
};
/** The atlas draws the line of control between these two, not the border that the app uses. */
const OMITTED_COUNTRY_CODES = ['EH', 'MA'];
const SIMFEROPOL: Point = [34.11, 44.96];

function measureDistanceToLine(
  [x, y]: Point,
  [startX, startY]: Point,
  [endX, endY]: Point,
): number {
  const length = Math.hypot(endX - startX, endY - startY);
  return length === 0
    ? Math.hypot(x - startX, y - startY)
    : Math.abs(
        (endX - startX) * (startY - y) - (startX - x) * (endY - startY),
      ) / length;
}

/** The Ramer-Douglas-Peucker algorithm. */
function simplifyLine(points: Point[]): Point[] {
  const start = points[0]!;
  const end = points.at(-1)!;
  const distances = points.map(point =>
    measureDistanceToLine(point, start, end),
  );
  const maxDistance = Math.max(...distances);
  if (maxDistance <= SIMPLIFICATION_TOLERANCE) {
    return [start, end];
  }
  const index = distances.indexOf(maxDistance);
  return [
    ...simplifyLine(points.slice(0, index + 1)).slice(0, -1),
    ...simplifyLine(points.slice(index)),
  ];
}

function formatRing(ring: Point[]): string {
  const points = ring
    .slice(0, -1)
    .map(([x, y]): Point => [Math.round(x), Math.round(y)]);
  const [start, ...offsets] = points.map(([x, y], index) => {
    const [previousX, previousY] = points[index - 1] ?? [0, 0];
    return `${x - previousX} ${y - previousY}`;
  });
  return `M${start}l${offsets.join(' ')}z`.replaceAll(' -', '-');
}

/** How far from the mainland a part may lie, in mainland widths. Larger parts may lie farther. */
function getMaxRelativeDistance(areaRatio: number): number {
  if (areaRatio > 0.2) {
    return 6;
  }
  return areaRatio > 0.02 ? 2.5 : 1.4;
}

/** Drops overseas parts and remote islets, which would shrink the mainland in the view box. */
function selectMainland(geometry: MultiPolygon): MultiPolygon {
  const parts = geometry.coordinates
    .map(coordinates => {
      const polygon: Polygon = { type: 'Polygon', coordinates };
      return {
        coordinates,
        area: geoArea(polygon),
        centroid: geoCentroid(polygon),
      };
    })
    // A ring with reversed winding covers the rest of the globe.
    .filter(part => part.area < Math.PI)
    .sort((first, second) => second.area - first.area);
  const nearbyParts = parts.filter(part => {
    const largest = parts[0]!;
    return (
      geoDistance(part.centroid, largest.centroid) <
      Math.sqrt(largest.area) * getMaxRelativeDistance(part.area / largest.area)
    );
  });
  return {
    type: 'MultiPolygon',
    coordinates: nearbyParts.map(part => part.coordinates),
  };
}

function createOutline(mainland: MultiPolygon): string {
  const [lng, lat] = geoCentroid(mainland);
  const project = geoAzimuthalEqualArea()
    .rotate([-lng, -lat])
    .fitSize([VIEW_BOX_SIZE, VIEW_BOX_SIZE], mainland);
  return mainland.coordinates
    .flat()
    .map(ring =>
      simplifyLine(ring.map(position => project(position as Point)!)),
    )
    .filter(ring => ring.length >= MIN_RING_POINT_COUNT)
    .map(formatRing)
    .join('');
}

/** The polygons of each country, assigned as ISO 3166 does where the atlas differs. */
function groupPolygonsByCountry(atlas: Atlas): Record<string, AtlasPolygon[]> {
  const groups: Record<string, AtlasPolygon[]> = {};
  for (const geometry of atlas.objects.countries.geometries as AtlasCountry[]) {
    const { id, properties } = geometry;
    const atlasCode =
      id === undefined ? CODES_BY_NAME[properties!.name] : numericToAlpha2(id);
    for (const arcs of geometry.type === 'Polygon'
      ? [geometry.arcs]
      : geometry.arcs) {
      const polygon: AtlasPolygon = { type: 'Polygon', arcs };
      const isCrimea =
        atlasCode === 'RU' && geoContains(feature(atlas, polygon), SIMFEROPOL);
      const countryCode = isCrimea ? 'UA' : atlasCode;
      if (countryCode && !OMITTED_COUNTRY_CODES.includes(countryCode)) {
        (groups[countryCode] ??= []).push(polygon);
      }
    }
  }
  return groups;
}

function writeOutlines(atlas: Atlas): void {
  const outlines: Record<string, string> = {};
  for (const [countryCode, polygons] of Object.entries(
    groupPolygonsByCountry(atlas),
  )) {
    const mainland = selectMainland(merge(atlas, polygons));
    if (mainland.coordinates.flat(2).length >= MIN_SOURCE_VERTEX_COUNT) {
      outlines[countryCode] = createOutline(mainland);
    }
  }
  writeFileSync(
    OUTPUT_PATH,
    `${JSON.stringify(outlines, Object.keys(outlines).sort(), 2)}\n`,
  );
}

writeOutlines(require('world-atlas/countries-10m.json'));
