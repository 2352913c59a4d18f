/**
 * Decorative roads, streets, buildings and parks. They are generated on a warped grid of
 * districts, are the same on every draw, and match no real street.
 */
import { projectToCanvas, type BasemapView, type Point } from './basemapView';

/** A district is about 2.4 km wide at the equator. */
const DISTRICTS_PER_WORLD = 2 ** 14;
const DISTRICTS_PER_HIGHWAY = 3;
const BLOCK_SIZE = 1 / 7;
/** The number of blocks from a district's centre that covers it at any rotation. */
const BLOCK_RADIUS = 5;
const LOTS_PER_BLOCK = 4;
const GRID_ANGLE = -0.22;
const MIN_ZOOMS = { highways: 9, roads: 10.5, streets: 11.5, buildings: 14.5 };

function rotatePoint([x, y]: Point, angle: number): Point {
  return [
    x * Math.cos(angle) - y * Math.sin(angle),
    x * Math.sin(angle) + y * Math.cos(angle),
  ];
}

/** A pseudo-random number in [0, 1) that depends only on `seeds`. */
function hashSeeds(...seeds: number[]): number {
  return seeds.reduce(
    (hash, seed) =>
      Math.abs(Math.sin(hash * 311.7 + seed * 12.9898) * 43_758.5453) % 1,
    0.5,
  );
}

function listIntegers(min: number, max: number): number[] {
  const first = Math.floor(min);
  return Array.from(
    { length: Math.floor(max) - first + 1 },
    (_value, index) => first + index,
  );
}

function projectGridPoint(view: BasemapView, [column, row]: Point): Point {
  const [x, y] = rotatePoint(
    [
      column +
        0.2 * Math.sin(row * 0.9 + column * 0.7) +
        0.04 * Math.sin(row * 3.1),
      row +
        0.2 * Math.sin(column * 0.8 - row * 0.6) +
        0.04 * Math.sin(column * 2.7),
    ],
    GRID_ANGLE,
  );
  return projectToCanvas(view, [
    x / DISTRICTS_PER_WORLD,
    y / DISTRICTS_PER_WORLD,
  ]);
}

/** A line through `gridPoints`, subdivided so that it follows the warp. */
function buildGridPath(view: BasemapView, gridPoints: Point[]): Path2D {
  const path = new Path2D();
  const stepsPerDistrict = Math.min(
    28,
    view.worldSize / DISTRICTS_PER_WORLD / 12,
  );
  gridPoints.slice(1).forEach(([endX, endY], index) => {
    const [x, y] = gridPoints[index]!;
    const stepCount = Math.ceil(
      Math.hypot(endX - x, endY - y) * stepsPerDistrict,
    );
    for (let step = 0; step <= stepCount; step++) {
      const fraction = step / stepCount;
      path.lineTo(
        ...projectGridPoint(view, [
          x + (endX - x) * fraction,
          y + (endY - y) * fraction,
        ]),
      );
    }
  });
  return path;
}

function listRectanglePoints(
  x: number,
  y: number,
  width: number,
  height: number,
): Point[] {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
    [x, y],
  ];
}

function strokePaths(
  { context }: BasemapView,
  paths: Path2D[],
  color: string,
  width: number,
): void {
  const combinedPath = new Path2D();
  paths.forEach(path => combinedPath.addPath(path));
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke(combinedPath);
}

/** Fades a layer in over one zoom level from `minZoom`, and skips it below that. */
function drawLayer(view: BasemapView, minZoom: number, draw: () => void): void {
  if (view.zoom > minZoom) {
    view.context.save();
    view.context.globalAlpha = Math.min(1, view.zoom - minZoom);
    draw();
    view.context.restore();
  }
}

function getLineScale(view: BasemapView): number {
  return 1.55 ** (view.zoom - 13);
}

type BlockTransform = (blockPoint: Point) => Point;

function drawBuildings(view: BasemapView, convertToGrid: BlockTransform): void {
  const { context } = view;
  const blockPixels = (view.worldSize / DISTRICTS_PER_WORLD) * BLOCK_SIZE;
  const { clientWidth, clientHeight } = context.canvas;
  const lotIndexes = listIntegers(
    -BLOCK_RADIUS * LOTS_PER_BLOCK,
    BLOCK_RADIUS * LOTS_PER_BLOCK,
  );
  context.fillStyle = view.palette.building;
  for (const lotX of lotIndexes) {
    for (const lotY of lotIndexes) {
      const corner: Point = [
        lotX / LOTS_PER_BLOCK + 0.03,
        lotY / LOTS_PER_BLOCK + 0.03,
      ];
      const [x, y] = projectGridPoint(view, convertToGrid(corner));
      const distanceOutside = Math.max(
        -x,
        -y,
        x - clientWidth,
        y - clientHeight,
      );
      if (distanceOutside < blockPixels / 2 && hashSeeds(lotX, lotY) > 0.2) {
        const width = 0.11 + 0.09 * hashSeeds(lotX, lotY, 1);
        const height = 0.11 + 0.09 * hashSeeds(lotX, lotY, 2);
        context.fill(
          buildGridPath(
            view,
            listRectanglePoints(...corner, width, height).map(convertToGrid),
          ),
        );
      }
    }
  }
}

function drawDistrict(view: BasemapView, column: number, row: number): void {
  const { context, palette } = view;
  const getRandom = (...seeds: number[]): number =>
    hashSeeds(column, row, ...seeds);
  const getRandomInteger = (seed: number, min: number, max: number): number =>
    min + Math.floor(getRandom(seed) * (max - min + 1));
  const angle = getRandom(0) < 0.55 ? 0 : getRandom(1) - 0.5;
  const convertToGrid: BlockTransform = blockPoint => {
    const [x, y] = rotatePoint(blockPoint, angle);
    return [
      column + 0.5 + (x + 0.5) * BLOCK_SIZE,
      row + 0.5 + (y + 0.5) * BLOCK_SIZE,
    ];
  };
  const buildBlockPath = (points: Point[]): Path2D =>
    buildGridPath(view, points.map(convertToGrid));

  context.save();
  context.clip(buildGridPath(view, listRectanglePoints(column, row, 1, 1)));
  drawLayer(view, MIN_ZOOMS.buildings, () =>
    drawBuildings(view, convertToGrid),
  );
  if (getRandom(2) < 0.6) {
    const park = listRectanglePoints(
      getRandomInteger(3, -4, 1),
      getRandomInteger(4, -4, 1),
      getRandomInteger(5, 2, 4),
      getRandomInteger(6, 1, 3),
    );
    context.fillStyle = palette.park;
    context.fill(buildBlockPath(park));
  }
  const extent = BLOCK_RADIUS + 1;
  const streets = listIntegers(-extent, extent).flatMap(index => {
    // Some streets end early, which makes blocks of different sizes.
    const getEnd = (axis: number): number =>
      Math.min(extent, Math.floor(getRandom(index, axis) * 16) - 3);
    return [
      buildBlockPath([
        [index, -extent],
        [index, getEnd(0)],
      ]),
      buildBlockPath([
        [extent, index],
        [-getEnd(1), index],
      ]),
    ];
  });
  strokePaths(view, streets, palette.street, 1.6 * getLineScale(view));
  context.restore();
}

export function drawStreetTexture(view: BasemapView): void {
  if (view.zoom <= MIN_ZOOMS.highways) {
    return;
  }
  const corners = listRectanglePoints(
    view.left,
    view.top,
    view.right - view.left,
    view.bottom - view.top,
  ).map(([x, y]) =>
    rotatePoint(
      [x * DISTRICTS_PER_WORLD, y * DISTRICTS_PER_WORLD],
      -GRID_ANGLE,
    ),
  );
  // The margin of 0.25 districts covers the warp.
  const minColumn = Math.min(...corners.map(([x]) => x)) - 0.25;
  const maxColumn = Math.max(...corners.map(([x]) => x)) + 0.25;
  const minRow = Math.min(...corners.map(([, y]) => y)) - 0.25;
  const maxRow = Math.max(...corners.map(([, y]) => y)) + 0.25;
  const columns = listIntegers(minColumn, maxColumn);
  const rows = listIntegers(minRow, maxRow);

  function drawRoads(districtInterval: number, width: number): void {
    const isRoad = (index: number): boolean => index % districtInterval === 0;
    const roads = [
      ...columns.filter(isRoad).map(column =>
        buildGridPath(view, [
          [column, minRow],
          [column, maxRow],
        ]),
      ),
      ...rows.filter(isRoad).map(row =>
        buildGridPath(view, [
          [minColumn, row],
          [maxColumn, row],
        ]),
      ),
    ];
    strokePaths(
      view,
      roads,
      view.palette.roadCasing,
      width * getLineScale(view) + 1.5,
    );
    strokePaths(view, roads, view.palette.road, width * getLineScale(view));
  }

  drawLayer(view, MIN_ZOOMS.streets, () =>
    columns.forEach(column =>
      rows.forEach(row => drawDistrict(view, column, row)),
    ),
  );
  drawLayer(view, MIN_ZOOMS.roads, () => drawRoads(1, 3.5));
  drawLayer(view, MIN_ZOOMS.highways, () =>
    drawRoads(DISTRICTS_PER_HIGHWAY, 8),
  );
}
