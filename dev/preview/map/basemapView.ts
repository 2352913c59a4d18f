export type Point = [x: number, y: number];

export const LIGHT_PALETTE = {
  water: '#BFDCF2',
  land: '#ECEFE9',
  border: '#AEB6C2',
  park: '#D2E7CB',
  building: '#E1E4DE',
  street: '#FAFBF9',
  road: '#FFFFFF',
  roadCasing: '#DFE3DC',
  label: '#55657B',
};

export const DARK_PALETTE: typeof LIGHT_PALETTE = {
  water: '#0B2647',
  land: '#172133',
  border: '#4B5B75',
  park: '#16332F',
  building: '#1C283C',
  street: '#222F45',
  road: '#2E3D57',
  roadCasing: '#141D2E',
  label: '#A3B1C6',
};

/** One frame of the basemap. World coordinates are Web Mercator, from 0 to 1 on both axes. */
export interface BasemapView {
  context: CanvasRenderingContext2D;
  palette: typeof LIGHT_PALETTE;
  zoom: number;
  /** The width of the world in pixels. */
  worldSize: number;
  /** The visible rectangle in world coordinates. */
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function projectToCanvas(view: BasemapView, [x, y]: Point): Point {
  return [(x - view.left) * view.worldSize, (y - view.top) * view.worldSize];
}
