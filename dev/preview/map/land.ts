/** Land and borders from Natural Earth (public domain). */
import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import detailedAtlasUrl from 'world-atlas/countries-10m.json?url';
import overviewAtlasUrl from 'world-atlas/countries-110m.json?url';
import { calculateBounds, unwrapLongitudes } from '../../../src/utils/bounds';
import { projectToWorld } from '../../../src/utils/mercator';
import { projectToCanvas, type BasemapView, type Point } from './basemapView';

const MIN_DETAILED_ZOOM = 4.5;

interface LandRing {
  points: Point[];
  topLeft: Point;
  bottomRight: Point;
}

export interface Land {
  overviewRings: LandRing[];
  detailedRings: LandRing[];
}

function projectRing(positions: number[][]): LandRing {
  const ring = unwrapLongitudes(
    positions.map(([lng = 0, lat = 0]) => ({ lat, lng })),
  );
  const { south, west, north, east } = calculateBounds(ring);
  return {
    points: ring.map(projectToWorld),
    topLeft: projectToWorld({ lat: north, lng: west }),
    bottomRight: projectToWorld({ lat: south, lng: east }),
  };
}

async function fetchRings(url: string): Promise<LandRing[]> {
  const atlas: Topology<{ countries: GeometryCollection }> = await (
    await fetch(url)
  ).json();
  return feature(atlas, atlas.objects.countries)
    .features.map(country => country.geometry as Polygon | MultiPolygon)
    .flatMap(({ type, coordinates }) =>
      type === 'Polygon' ? coordinates : coordinates.flat(),
    )
    .map(projectRing);
}

export async function fetchLand(): Promise<Land> {
  const [overviewRings, detailedRings] = await Promise.all([
    fetchRings(overviewAtlasUrl),
    fetchRings(detailedAtlasUrl),
  ]);
  return { overviewRings, detailedRings };
}

/** The outlines of the visible countries, in every visible copy of the world. */
export function buildLandPath(view: BasemapView, land: Land): Path2D {
  const path = new Path2D();
  const rings =
    view.zoom < MIN_DETAILED_ZOOM ? land.overviewRings : land.detailedRings;
  for (const {
    points,
    topLeft: [left, top],
    bottomRight: [right, bottom],
  } of rings) {
    if (bottom < view.top || top > view.bottom) {
      continue;
    }
    for (
      let offset = Math.ceil(view.left - right);
      left + offset <= view.right;
      offset++
    ) {
      const ringPath = new Path2D();
      points.forEach(([x, y]) =>
        ringPath.lineTo(...projectToCanvas(view, [x + offset, y])),
      );
      path.addPath(ringPath);
    }
  }
  return path;
}
