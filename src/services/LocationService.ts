import type { Coordinates } from '../utils/coordinates';
import type { OngoingNotice } from './BackgroundService';

export interface Position extends Coordinates {
  accuracyM: number;
  /** Milliseconds since the epoch, by the device clock. */
  recordedAt: number;
}

export interface TrackingOptions {
  intervalSeconds: number;
  distanceMeters: number;
  /** Keeps the app and the GPS running while the phone is stationary, at a cost in battery. */
  isContinuous: boolean;
  /** Without it, only continuous tracking works, and only if it starts in the foreground. */
  hasBackgroundPermission: boolean;
  notice: OngoingNotice;
}

export interface LocationProviderStatus {
  /** The phone's own location switch. */
  isEnabled: boolean;
  /** False when the user granted only an approximate position. */
  isPrecise: boolean;
}

export type TrackedPositionListener = (position: Position) => Promise<void>;

export interface LocationService {
  /** Call only with location permission. Resolves to null without a fix, and may never settle. */
  getCurrentPosition(): Promise<Position | null>;
  getProviderStatus(): Promise<LocationProviderStatus>;
  onProviderChange(listener: () => void): void;
  /** Opens the system screen that has the phone's location switch. */
  openProviderSettings(): Promise<void>;
  /** Tracks in the background, also after a reboot. Calling it again replaces the options. */
  startTracking(options: TrackingOptions): Promise<void>;
  /** Also deletes every position that the tracking library has stored. */
  stopTracking(): Promise<void>;
  /** A background task lasts until the promise of `listener` settles. */
  onTrackedPosition(listener: TrackedPositionListener): void;
}
