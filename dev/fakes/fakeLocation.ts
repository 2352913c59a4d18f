import type {
  LocationService,
  Position,
  TrackedPositionListener,
  TrackingOptions,
} from '../../src/services/LocationService';
import type { Coordinates } from '../../src/utils/coordinates';
import { calculateDistanceMeters } from '../../src/utils/distance';
import type { FakeDevice } from './FakeDevice';

const APPROXIMATE_GRID_DEGREES = 0.02;

function roundToGrid(degrees: number): number {
  return (
    Math.round(degrees / APPROXIMATE_GRID_DEGREES) * APPROXIMATE_GRID_DEGREES
  );
}

function readPosition({ state }: FakeDevice): Position | null {
  const { position, permissions, isLocationEnabled, isLocationPrecise } = state;
  if (!position || !isLocationEnabled || permissions.location !== 'granted') {
    return null;
  }
  const recordedAt = Date.now();
  return isLocationPrecise
    ? { ...position, accuracyM: 12, recordedAt }
    : {
        lat: roundToGrid(position.lat),
        lng: roundToGrid(position.lng),
        accuracyM: 2000,
        recordedAt,
      };
}

export function createFakeLocation(device: FakeDevice): LocationService {
  let trackingListener: TrackedPositionListener | undefined;
  let stopTracker: (() => void) | undefined;

  /** Returns the function that stops the tracker. */
  function startTracker({
    intervalSeconds,
    distanceMeters,
  }: TrackingOptions): () => void {
    let lastReportedPosition: Coordinates | null = device.state.position;

    function reportPosition(): void {
      const position = readPosition(device);
      if (position) {
        lastReportedPosition = position;
        trackingListener?.(position);
      }
    }

    const timer = setInterval(reportPosition, intervalSeconds * 1000);
    const removeObserver = device.observeField('position', position => {
      if (
        position &&
        (!lastReportedPosition ||
          calculateDistanceMeters(lastReportedPosition, position) >
            distanceMeters)
      ) {
        reportPosition();
      }
    });
    return () => {
      clearInterval(timer);
      removeObserver();
    };
  }

  return {
    getCurrentPosition: () =>
      device.state.position
        ? Promise.resolve(readPosition(device))
        : new Promise(() => undefined),
    getProviderStatus: async () => ({
      isEnabled: device.state.isLocationEnabled,
      isPrecise: device.state.isLocationPrecise,
    }),
    onProviderChange(listener) {
      device.observeField('isLocationEnabled', listener);
      device.observeField('isLocationPrecise', listener);
    },
    openProviderSettings: async () =>
      device.updateState({ lastOpenedUrl: 'location-settings:' }),
    async startTracking(options) {
      stopTracker?.();
      stopTracker = startTracker(options);
      device.updateState({ isTrackerRunning: true });
    },
    async stopTracking() {
      stopTracker?.();
      device.updateState({ isTrackerRunning: false });
    },
    onTrackedPosition(listener) {
      trackingListener = listener;
    },
  };
}
