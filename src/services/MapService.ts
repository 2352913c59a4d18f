import type { ComponentType, ReactElement } from 'react';
import type { Bounds } from '../utils/bounds';
import type { Coordinates } from '../utils/coordinates';

export interface MapMarker {
  /** Android renders `content` to a bitmap once, so different content needs a different key. */
  key: string;
  coordinates: Coordinates;
  /** Centred on `coordinates`. */
  content: ReactElement;
  accessibilityLabel: string;
  zIndex: number;
  onPress?(): void;
}

export interface MapPolygon {
  key: string;
  outerRing: Coordinates[];
  holes: Coordinates[][];
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

export interface MapPolyline {
  key: string;
  points: Coordinates[];
  color: string;
  isDotted: boolean;
}

/** The heights of the views that cover the map's edges. */
export interface MapInsets {
  top: number;
  bottom: number;
}

/** All coordinates are valid. Rings and lines have unwrapped longitudes. */
export interface MapViewProps {
  /** The map fits these bounds on mount, and again whenever it gets a different object. */
  frame: Bounds;
  /** `frame` and the provider's attribution stay inside these. */
  insets?: MapInsets;
  markers: MapMarker[];
  polygons: MapPolygon[];
  polylines: MapPolyline[];
  isInteractive: boolean;
  isDark: boolean;
  isAnimated: boolean;
  /** Called with the visible bounds after the first layout and after each pan or zoom. */
  onViewportChange?(viewport: Bounds): void;
  /** Called for a press that is not on a marker with its own `onPress`. */
  onPress?(coordinates: Coordinates): void;
}

export interface MapService {
  /** False on Android without a Google Maps key, where mounting `MapView` would crash. */
  isAvailable(): boolean;
  /** Fills its parent, and draws everything it gets: callers cull and cluster. */
  MapView: ComponentType<MapViewProps>;
}
