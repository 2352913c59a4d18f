/** Land and borders from Natural Earth (public domain). */
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import detailedAtlasUrl from 'world-atlas/countries-10m.json?url';
import overviewAtlasUrl from 'world-atlas/countries-110m.json?url';
import { calculateBounds, unwrapLongitudes } from '../../../src/utils/bounds';
import type { Coordinates } from '../../../src/utils/coordinates';
import { projectToWorld } from '../../../src/utils/mercator';
import { projectToCanvas, type BasemapView, type Point } from './basemapView';

const MIN_DETAILED_ZOOM = 4.5;

interface LandRing {
  vertices: Coordinates[];
  topLeft: Point;
  bottomRight: Point;
}

export interface Land {
  overviewRings: LandRing[];
  detailedRings: LandRing[];
}

function convertPosition([lng = 0, lat = 0]: number[]): Coordinates {
  return { lat, lng };
}

/** The atlas has half a million vertices, so a ring is projected when it first becomes visible. */
const projectVertices = weakMapMemoize((vertices: Coordinates[]) =>
  vertices.map(projectToWorld),
);

function createRing(positions: number[][]): LandRing {
  const vertices = unwrapLongitudes(positions.map(convertPosition));
  const { south, west, north, east } = calculateBounds(vertices);
  return {
    vertices,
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
    .map(createRing);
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
    vertices,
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
      projectVertices(vertices).forEach(([x, y]) =>
        ringPath.lineTo(...projectToCanvas(view, [x + offset, y])),
      );
      path.addPath(ringPath);
    }
  }
  return path;
}
