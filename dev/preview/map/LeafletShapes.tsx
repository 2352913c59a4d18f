import * as L from 'leaflet';
import { useEffect } from 'react';
import type { MapViewProps } from '../../../src/services/MapService';
import { alignLongitude } from '../../../src/utils/bounds';
import type { Coordinates } from '../../../src/utils/coordinates';

interface LeafletShapesProps extends Pick<
  MapViewProps,
  'polygons' | 'polylines'
> {
  map: L.Map;
  centerLng: number;
}

/** Moves `lines` together to the copy of the world that is closest to `centerLng`. */
function alignLines(
  lines: Coordinates[][],
  centerLng: number,
): Coordinates[][] {
  const firstLng = lines[0]?.[0]?.lng ?? centerLng;
  const offset = alignLongitude(firstLng, centerLng) - firstLng;
  return lines.map(line =>
    line.map(({ lat, lng }) => ({ lat, lng: lng + offset })),
  );
}

export function LeafletShapes({
  map,
  polygons,
  polylines,
  centerLng,
}: LeafletShapesProps): null {
  useEffect(() => {
    const group = L.layerGroup([
      ...polygons.map(polygon =>
        L.polygon(
          alignLines([polygon.outerRing, ...polygon.holes], centerLng),
          {
            className: 'map-polygon',
            color: polygon.strokeColor,
            weight: polygon.strokeWidth,
            fillColor: polygon.fillColor,
            fillOpacity: 1,
            interactive: false,
          },
        ),
      ),
      ...polylines.map(polyline =>
        L.polyline(alignLines([polyline.points], centerLng), {
          className: 'map-polyline',
          color: polyline.color,
          weight: 3.5,
          dashArray: polyline.isDotted ? '1 8' : undefined,
          interactive: false,
        }),
      ),
    ]).addTo(map);
    return () => {
      group.remove();
    };
  }, [map, polygons, polylines, centerLng]);

  return null;
}
