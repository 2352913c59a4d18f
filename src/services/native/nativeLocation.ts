import BackgroundGeolocation, {
  type Config,
  type Location,
} from 'react-native-background-geolocation';
import Geolocation from 'react-native-geolocation-service';
import type {
  LocationService,
  Position,
  TrackingOptions,
} from '../LocationService';

interface LibraryPosition {
  coords: { latitude: number; longitude: number; accuracy: number };
  timestamp: string | number;
}

let positionListener: ((position: Position) => void) | undefined;

function convertPosition({ coords, timestamp }: LibraryPosition): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    recordedAt: new Date(timestamp).getTime(),
  };
}

function buildTrackingConfig(options: TrackingOptions): Config {
  return {
    geolocation: {
      distanceFilter: options.distanceMeters,
      disableElasticity: true,
      disableLocationAuthorizationAlert: true,
      locationAuthorizationRequest: 'Any',
    },
    app: {
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      heartbeatInterval: options.intervalSeconds,
      notification: { title: options.notice.title, text: options.notice.body },
    },
    persistence: { maxRecordsToPersist: 0 },
  };
}

async function reportStationaryPosition(): Promise<void> {
  const location = await BackgroundGeolocation.getCurrentPosition({
    samples: 1,
    persist: false,
  }).catch(() => null);
  if (location) {
    positionListener?.(convertPosition(location));
  }
}

export const nativeLocation: LocationService = {
  getCurrentPosition: () =>
    new Promise(resolve =>
      Geolocation.getCurrentPosition(
        position => resolve(convertPosition(position)),
        () => resolve(null),
        {
          enableHighAccuracy: true,
          timeout: 15_000,
          maximumAge: 10_000,
          showLocationDialog: false,
        },
      ),
    ),
  async startTracking(options) {
    const config = buildTrackingConfig(options);
    await BackgroundGeolocation.ready(config);
    await BackgroundGeolocation.setConfig(config);
    await BackgroundGeolocation.start();
  },
  async stopTracking() {
    await BackgroundGeolocation.stop();
  },
  onTrackedPosition(listener) {
    positionListener = listener;
    BackgroundGeolocation.onLocation(location =>
      listener(convertPosition(location)),
    );
    BackgroundGeolocation.onHeartbeat(reportStationaryPosition);
  },
};

/** Android calls this task when the app has no activity. */
export function registerHeadlessLocationTask(storeReady: Promise<void>): void {
  BackgroundGeolocation.registerHeadlessTask(async event => {
    await storeReady;
    if (event.name === 'location') {
      positionListener?.(convertPosition(event.params as Location));
    } else if (event.name === 'heartbeat') {
      await reportStationaryPosition();
    }
  });
}
