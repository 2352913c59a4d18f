import * as L from 'leaflet';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../src/services/MapService';
import { alignLongitude } from '../../../src/utils/bounds';

/** Leaflet adds a marker's y coordinate, in pixels, to its z-index. */
const Z_INDEX_STEP = 10_000;

interface LeafletMarkerProps {
  map: L.Map;
  marker: MapMarker;
  /** Selects the copy of the world in which the marker is drawn. */
  centerLng: number;
}

export function LeafletMarker({
  map,
  marker,
  centerLng,
}: LeafletMarkerProps): ReactElement {
  const { coordinates, content, accessibilityLabel, zIndex, onPress } = marker;
  const [element] = useState(() => document.createElement('div'));
  const lat = coordinates.lat;
  const lng = alignLongitude(coordinates.lng, centerLng);
  const isInteractive = onPress !== undefined;
  const reportPress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    const layer = L.marker([lat, lng], {
      icon: L.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      interactive: isInteractive,
      keyboard: false,
      zIndexOffset: zIndex * Z_INDEX_STEP,
    })
      .on('click', () => reportPress())
      .addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, element, lat, lng, zIndex, isInteractive]);

  return createPortal(
    isInteractive ? (
      <button className="map-marker" aria-label={accessibilityLabel}>
        {content}
      </button>
    ) : (
      <div className="map-marker" role="img" aria-label={accessibilityLabel}>
        {content}
      </div>
    ),
    element,
  );
}
