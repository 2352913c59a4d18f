/** Writes the Welcome screen's globe from Natural Earth's land outlines (public domain). */
import { geoGraticule, geoOrthographic, geoPath } from 'd3-geo';
import { readFileSync, writeFileSync } from 'node:fs';
import { feature } from 'topojson-client';

const OUTPUT_PATH = 'src/assets/globe.json';
const RADIUS = 400;
const LONDON: [number, number] = [-0.13, 51.51];
const NAIROBI: [number, number] = [36.82, -1.29];

const topology = JSON.parse(
  readFileSync('node_modules/world-atlas/land-110m.json', 'utf8'),
);
const projection = geoOrthographic()
  .rotate([-25, -11])
  .scale(RADIUS)
  .translate([RADIUS, RADIUS]);
const formatPath = geoPath(projection).digits(0);

function projectPoint(point: [number, number]): { x: number; y: number } {
  const [x, y] = projection(point)!;
  return { x: Math.round(x), y: Math.round(y) };
}

const globe = {
  radius: RADIUS,
  landPath: formatPath(feature(topology, topology.objects.land)),
  graticulePath: formatPath(geoGraticule().step([20, 20]).precision(10)()),
  origin: projectPoint(LONDON),
  destination: projectPoint(NAIROBI),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(globe, null, 2)}\n`);
