import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { MapViewProps } from '../../../src/services/MapService';
import { getBoundsCenter } from '../../../src/utils/bounds';
import { Basemap } from './Basemap';
import { LeafletMarker } from './LeafletMarker';
import { LeafletShapes } from './LeafletShapes';
import './map.css';

const MIN_FRAME_HEIGHT = 40;

function createMap(container: HTMLElement, isInteractive: boolean): L.Map {
  const map = L.map(container, {
    attributionControl: false,
    zoomControl: false,
    boxZoom: false,
    // Basemap redraws on `move`, which a CSS zoom animation does not emit.
    zoomAnimation: false,
    trackResize: false,
    zoomSnap: 0,
    minZoom: 2,
    maxZoom: 18,
    dragging: isInteractive,
    touchZoom: isInteractive,
    scrollWheelZoom: isInteractive,
    doubleClickZoom: isInteractive,
    keyboard: isInteractive,
  });
  L.control.scale({ imperial: false, maxWidth: 80 }).addTo(map);
  return map;
}

/** The preview's MapView. It draws its own basemap and requests no tiles. */
export function LeafletMapView({
  frame,
  insets = { top: 0, bottom: 0 },
  markers,
  polygons,
  polylines,
  isInteractive,
  isDark,
  isAnimated,
  onViewportChange,
  onPress,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const [centerLng, setCenterLng] = useState(getBoundsCenter(frame).lng);

  const fitFrame = useEffectEvent((target: L.Map, canAnimate: boolean) => {
    const bounds = L.latLngBounds(
      [frame.south, frame.west],
      [frame.north, frame.east],
    );
    const bottomPadding = Math.min(
      insets.bottom,
      target.getSize().y - insets.top - MIN_FRAME_HEIGHT,
    );
    const padding: L.FitBoundsOptions = {
      paddingTopLeft: [0, insets.top],
      paddingBottomRight: [0, bottomPadding],
    };
    if (canAnimate && isAnimated && target.getBounds().intersects(bounds)) {
      target.flyToBounds(bounds, { ...padding, duration: 0.35 });
    } else {
      target.fitBounds(bounds, { ...padding, animate: false });
    }
  });

  const reportViewport = useEffectEvent((bounds: L.LatLngBounds) => {
    setCenterLng(bounds.getCenter().lng);
    onViewportChange?.({
      south: bounds.getSouth(),
      west: bounds.getWest(),
      north: bounds.getNorth(),
      east: bounds.getEast(),
    });
  });

  const reportPress = useEffectEvent(({ lat, lng }: L.LatLng) =>
    onPress?.({ lat, lng }),
  );

  useEffect(() => {
    const container = containerRef.current!;
    let createdMap: L.Map | undefined;
    const observer = new ResizeObserver(() => {
      // The navigator hides inactive screens, which then have no size.
      if (container.clientWidth === 0 || container.clientHeight === 0) {
        return;
      }
      if (createdMap) {
        createdMap.invalidateSize();
        return;
      }
      createdMap = createMap(container, isInteractive)
        .on('moveend', event => reportViewport(event.target.getBounds()))
        .on('click', event => reportPress(event.latlng.wrap()));
      fitFrame(createdMap, false);
      setMap(createdMap);
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      createdMap?.remove();
    };
  }, [isInteractive]);

  const animateToFrame = useEffectEvent(() => map && fitFrame(map, true));
  useEffect(() => {
    animateToFrame();
  }, [frame]);

  return (
    <div
      className="map"
      data-theme={isDark ? 'dark' : 'light'}
      inert={!isInteractive}
      style={{ '--bottom-inset': `${insets.bottom}px` } as CSSProperties}
    >
      {map && <Basemap map={map} isDark={isDark} />}
      <div ref={containerRef} className="map-layers" data-testid="map" />
      {map && (
        <LeafletShapes
          map={map}
          polygons={polygons}
          polylines={polylines}
          centerLng={centerLng}
        />
      )}
      {map &&
        markers.map(marker => (
          <LeafletMarker
            key={marker.key}
            map={map}
            marker={marker}
            centerLng={centerLng}
          />
        ))}
    </div>
  );
}
