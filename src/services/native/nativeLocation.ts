import { AppState, Linking, Platform } from 'react-native';
import BackgroundGeolocation, {
  type Location,
} from 'react-native-background-geolocation';
import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
} from 'react-native-permissions';
import type {
  LocationService,
  Position,
  TrackedPositionListener,
} from '../LocationService';
import { beginBackgroundTask } from './backgroundTask';
import { buildTrackingConfig } from './trackingConfig';

const FIX_TIMEOUT_MS = 15_000;
const MAX_CACHED_FIX_AGE_MS = 10_000;

/** iOS ignores the interval of continuous tracking, and delivers about one fix a second. */
const MIN_CONTINUOUS_FIX_INTERVAL_MS = 50_000;

let positionListener: TrackedPositionListener | undefined;
let isContinuous = false;
let lastFixTime = 0;
let lastOperation: Promise<unknown> = Promise.resolve();

function buildPosition(
  coords: { latitude: number; longitude: number; accuracy: number },
  recordedAt: number,
): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    recordedAt: Math.min(Math.round(recordedAt), Date.now()),
  };
}

/** `timestamp` can be satellite time, so it is limited to the age that the request allows. */
function convertRequestedFix(
  { coords, timestamp }: GeoPosition,
  requestedAt: number,
): Position {
  return buildPosition(
    coords,
    Math.max(timestamp, requestedAt - MAX_CACHED_FIX_AGE_MS),
  );
}

/** `recorded_at` is when the library received the fix, which was then `age` seconds old. */
function convertTrackedFix(location: Location): Position {
  const receivedAt = new Date(location.recorded_at).getTime();
  return buildPosition(location.coords, receivedAt - location.age * 1000);
}

/** Keeps the system from suspending the app before `task` has uploaded its point. */
async function runBackgroundTask(task: () => Promise<void>): Promise<void> {
  const endBackgroundTask = beginBackgroundTask();
  await task().finally(endBackgroundTask);
}

async function reportLocation(location: Location): Promise<void> {
  const isTooSoon =
    isContinuous &&
    Math.abs(Date.now() - lastFixTime) < MIN_CONTINUOUS_FIX_INTERVAL_MS;
  // Samples are the intermediate fixes of one request.
  if (location.sample || isTooSoon) {
    return;
  }
  lastFixTime = Date.now();
  await runBackgroundTask(async () =>
    positionListener?.(convertTrackedFix(location)),
  );
}

/** A heartbeat event carries only the last known position, so this requests a new one. */
async function reportStationaryPosition(): Promise<void> {
  const location = await BackgroundGeolocation.getCurrentPosition({
    samples: 1,
    persist: false,
    timeout: FIX_TIMEOUT_MS / 1000,
  }).catch(() => null);
  if (location) {
    await reportLocation(location);
  }
}

/** Runs operations in call order, so that a slow start cannot complete after a later stop. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  const completion = lastOperation.then(operation);
  lastOperation = completion.catch(() => undefined);
  return completion;
}

/** On Android, the tracking library's `accuracyAuthorization` is always Full. */
async function checkIsPrecise(): Promise<boolean> {
  if (Platform.OS === 'android') {
    return (
      (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === 'granted'
    );
  }
  // It rejects while the app has no location permission.
  return (await checkLocationAccuracy().catch(() => 'full')) === 'full';
}

export const nativeLocation: LocationService = {
  getCurrentPosition() {
    const requestedAt = Date.now();
    return new Promise(resolve =>
      Geolocation.getCurrentPosition(
        position => resolve(convertRequestedFix(position, requestedAt)),
        () => resolve(null),
        {
          enableHighAccuracy: true,
          timeout: FIX_TIMEOUT_MS,
          maximumAge: MAX_CACHED_FIX_AGE_MS,
          showLocationDialog: false,
          // Without it, Android refuses a fix when only GPS is switched on.
          forceRequestLocation: true,
        },
      ),
    );
  },

  getProviderStatus: async () => ({
    isEnabled: (await BackgroundGeolocation.getProviderState()).enabled,
    isPrecise: await checkIsPrecise(),
  }),

  onProviderChange(listener) {
    BackgroundGeolocation.onProviderChange(() => listener());
    // That event starts with the tracker. Android's quick settings change no app state but `focus`.
    if (Platform.OS === 'android') {
      AppState.addEventListener('focus', () => listener());
    }
  },

  openProviderSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  startTracking: options =>
    enqueueOperation(async () => {
      // A repeated `ready` acts as `setConfig`. After Android recreates the activity, it also
      // registers the library's events again.
      await BackgroundGeolocation.ready(buildTrackingConfig(options));
      await BackgroundGeolocation.start();
      if (options.isContinuous || isContinuous) {
        await BackgroundGeolocation.changePace(options.isContinuous);
      }
      isContinuous = options.isContinuous;
    }),

  stopTracking: () =>
    enqueueOperation(async () => {
      await BackgroundGeolocation.stop();
      isContinuous = false;
      lastFixTime = 0;
      await BackgroundGeolocation.destroyLocations();
      await BackgroundGeolocation.logger.destroyLog();
    }),

  onTrackedPosition(listener) {
    positionListener = listener;
    BackgroundGeolocation.onLocation(
      reportLocation,
      // Without an error callback, the library passes errors to the location callback.
      () => undefined,
    );
    BackgroundGeolocation.onHeartbeat(() =>
      runBackgroundTask(reportStationaryPosition),
    );
  },
};

/** Android calls this task when the app has no activity. */
export function registerHeadlessLocationTask(storeReady: Promise<void>): void {
  BackgroundGeolocation.registerHeadlessTask(async event => {
    await storeReady;
    if (event.name === 'location') {
      await reportLocation(event.params as Location);
    } else if (event.name === 'heartbeat') {
      await reportStationaryPosition();
    }
  });
}
