import type { Coordinates } from '../utils/coordinates';
import type { OngoingNotice } from './BackgroundService';

export interface Position extends Coordinates {
  accuracyM: number;
  /** Milliseconds since the epoch. */
  recordedAt: number;
}

export interface TrackingOptions {
  intervalSeconds: number;
  distanceMeters: number;
  notice: OngoingNotice;
}

export interface LocationService {
  /** Call only with location permission. Resolves to null without a fix, and may never settle. */
  getCurrentPosition(): Promise<Position | null>;
  /** Calling it again replaces the options. */
  startTracking(options: TrackingOptions): Promise<void>;
  stopTracking(): Promise<void>;
  onTrackedPosition(listener: (position: Position) => void): void;
}
