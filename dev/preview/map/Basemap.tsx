import type * as L from 'leaflet';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { projectToWorld } from '../../../src/utils/mercator';
import { DARK_PALETTE, LIGHT_PALETTE, type BasemapView } from './basemapView';
import { drawCityLabels } from './cityLabels';
import { buildLandPath, fetchLand, type Land } from './land';
import { drawStreetTexture } from './streetTexture';

const TILE_SIZE = 256;

let landRequest: Promise<Land> | undefined;

/** Returns null until the atlas has loaded from the preview's own server. */
function useLand(): Land | null {
  const [land, setLand] = useState<Land | null>(null);
  useEffect(() => {
    landRequest ??= fetchLand();
    landRequest.then(setLand, () => {
      // The browser is offline. The next map that mounts repeats the request.
      landRequest = undefined;
    });
  }, []);
  return land;
}

/** Resizes and clears `canvas`. */
function prepareView(
  canvas: HTMLCanvasElement,
  map: L.Map,
  isDark: boolean,
): BasemapView {
  const { x: width, y: height } = map.getSize();
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  const context = canvas.getContext('2d')!;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineJoin = 'round';

  const [centerX, centerY] = projectToWorld(map.getCenter().wrap());
  const worldSize = TILE_SIZE * 2 ** map.getZoom();
  return {
    context,
    palette: isDark ? DARK_PALETTE : LIGHT_PALETTE,
    zoom: map.getZoom(),
    worldSize,
    left: centerX - width / 2 / worldSize,
    top: centerY - height / 2 / worldSize,
    right: centerX + width / 2 / worldSize,
    bottom: centerY + height / 2 / worldSize,
  };
}

function drawTerrain(view: BasemapView, land: Land | null): void {
  const { context, palette } = view;
  context.fillStyle = land ? palette.water : palette.land;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  if (!land) {
    drawStreetTexture(view);
    return;
  }
  const landPath = buildLandPath(view, land);
  context.fillStyle = palette.land;
  context.fill(landPath);
  context.save();
  context.clip(landPath);
  drawStreetTexture(view);
  context.restore();
  context.strokeStyle = palette.border;
  context.lineWidth = 0.75;
  context.stroke(landPath);
}

interface BasemapProps {
  map: L.Map;
  isDark: boolean;
}

export function Basemap({ map, isDark }: BasemapProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const land = useLand();

  useEffect(() => {
    const canvas = canvasRef.current!;
    const redrawCanvas = (): void => {
      const view = prepareView(canvas, map, isDark);
      drawTerrain(view, land);
      drawCityLabels(view);
    };
    redrawCanvas();
    map.on('move resize', redrawCanvas);
    return () => {
      map.off('move resize', redrawCanvas);
    };
  }, [map, isDark, land]);

  return (
    <canvas
      ref={canvasRef}
      className="map-basemap"
      data-loaded={land !== null}
    />
  );
}
