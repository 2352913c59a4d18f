import { AppState, Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import Geolocation from 'react-native-geolocation-service';
import { check, checkLocationAccuracy } from 'react-native-permissions';
import {
  nativeLocation,
  registerHeadlessLocationTask,
} from '../../../src/services/native/nativeLocation';
import { HOUR_MS } from '../../../src/utils/time';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  check: jest.fn(),
  checkLocationAccuracy: jest.fn(),
  PERMISSIONS: { ANDROID: {} },
}));
jest.mock('react-native-background-geolocation', () => ({
  DesiredAccuracy: { High: -1 },
  LocationFilterPolicy: { PassThrough: 0 },
  PersistMode: { None: 0 },
  ready: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  changePace: jest.fn(),
  destroyLocations: jest.fn(),
  logger: { destroyLog: jest.fn() },
  getCurrentPosition: jest.fn(),
  getProviderState: async () => ({ enabled: true }),
  onLocation: jest.fn(),
  onHeartbeat: jest.fn(),
  onProviderChange: jest.fn(),
  registerHeadlessTask: jest.fn(),
  startBackgroundTask: async () => 7,
  stopBackgroundTask: jest.fn(),
}));

const OPTIONS = {
  intervalSeconds: 900,
  distanceMeters: 500,
  isContinuous: false,
  hasBackgroundPermission: true,
  notice: { title: 'Title', body: 'Body' },
};
const CONTINUOUS_OPTIONS = {
  ...OPTIONS,
  intervalSeconds: 60,
  isContinuous: true,
};
const COORDS = { latitude: 1, longitude: 2, accuracy: 3 };

function buildLocation(overrides = {}) {
  return {
    coords: COORDS,
    recorded_at: new Date().toISOString(),
    age: 0,
    ...overrides,
  };
}

function createListener() {
  const listener = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, 1000)),
  );
  nativeLocation.onTrackedPosition(listener);
  return listener;
}

async function emitLocation(location) {
  BackgroundGeolocation.onLocation.mock.lastCall[0](location);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  await nativeLocation.stopTracking();
  jest.clearAllMocks();
});

test('the configuration overrides the defaults that would lose or keep points', async () => {
  await nativeLocation.startTracking(OPTIONS);

  expect(BackgroundGeolocation.ready.mock.lastCall[0]).toMatchObject({
    geolocation: {
      distanceFilter: 500,
      disableElasticity: true,
      filter: { trackingAccuracyThreshold: 0 },
    },
    app: {
      stopOnTerminate: false,
      startOnBoot: true,
      heartbeatInterval: 900,
    },
    persistence: { persistMode: 0 },
  });
});

test('continuous tracking requests timed fixes from a stationary phone', async () => {
  await nativeLocation.startTracking(CONTINUOUS_OPTIONS);

  expect(BackgroundGeolocation.ready.mock.lastCall[0]).toMatchObject({
    geolocation: {
      distanceFilter: 0,
      locationUpdateInterval: 60_000,
      allowIdenticalLocations: true,
      pausesLocationUpdatesAutomatically: false,
    },
    activity: { disableStopDetection: true },
  });
  expect(BackgroundGeolocation.changePace).toHaveBeenCalledWith(true);
});

test('continuous tracking prompts for no permission', async () => {
  await nativeLocation.startTracking({
    ...CONTINUOUS_OPTIONS,
    hasBackgroundPermission: false,
  });

  expect(BackgroundGeolocation.ready.mock.lastCall[0]).toMatchObject({
    geolocation: { locationAuthorizationRequest: 'WhenInUse' },
    activity: { disableMotionActivityUpdates: true },
  });
});

test('continuous tracking reports one of a burst of fixes', async () => {
  const listener = createListener();
  await nativeLocation.startTracking(CONTINUOUS_OPTIONS);

  await emitLocation(buildLocation());
  await jest.advanceTimersByTimeAsync(1000);
  await emitLocation(buildLocation());

  expect(listener).toHaveBeenCalledTimes(1);
});

test('continuous tracking reports the fix of the next minute', async () => {
  const listener = createListener();
  await nativeLocation.startTracking(CONTINUOUS_OPTIONS);

  await emitLocation(buildLocation());
  await jest.advanceTimersByTimeAsync(60_000);
  await emitLocation(buildLocation());

  expect(listener).toHaveBeenCalledTimes(2);
});

test('the end of continuous tracking turns the GPS off', async () => {
  await nativeLocation.startTracking(CONTINUOUS_OPTIONS);

  await nativeLocation.startTracking(OPTIONS);

  expect(BackgroundGeolocation.changePace).toHaveBeenLastCalledWith(false);
});

test("closing Android's quick settings counts as a provider change", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listener = jest.fn();
  nativeLocation.onProviderChange(listener);

  Object.fromEntries(AppState.addEventListener.mock.calls).focus();

  expect(listener).toHaveBeenCalled();
});

test('a stop waits for a slow start', async () => {
  BackgroundGeolocation.ready.mockReturnValueOnce(
    new Promise(resolve => setTimeout(resolve, 1000)),
  );

  nativeLocation.startTracking(OPTIONS);
  nativeLocation.stopTracking();
  await jest.advanceTimersByTimeAsync(1000);

  const { start, stop } = BackgroundGeolocation;
  expect(stop.mock.invocationCallOrder[0]).toBeGreaterThan(
    start.mock.invocationCallOrder[0],
  );
});

test('a stop clears the library store, also after a failed start', async () => {
  BackgroundGeolocation.start.mockRejectedValueOnce(
    new Error('Permission denied.'),
  );
  await expect(nativeLocation.startTracking(OPTIONS)).rejects.toThrow();

  await nativeLocation.stopTracking();

  expect(BackgroundGeolocation.destroyLocations).toHaveBeenCalled();
});

test('a tracked fix is timed by its age', async () => {
  const listener = createListener();

  await emitLocation(
    buildLocation({ age: 2.5, timestamp: '2001-01-01T00:00:00Z' }),
  );

  expect(listener).toHaveBeenCalledWith({
    lat: 1,
    lng: 2,
    accuracyM: 3,
    recordedAt: Date.now() - 2500,
  });
});

test('samples are ignored', async () => {
  const listener = createListener();

  await emitLocation(buildLocation({ sample: true }));

  expect(listener).not.toHaveBeenCalled();
});

test('the background task lasts until the listener has finished', async () => {
  createListener();
  await emitLocation(buildLocation());
  expect(BackgroundGeolocation.stopBackgroundTask).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1000);

  expect(BackgroundGeolocation.stopBackgroundTask).toHaveBeenCalledWith(7);
});

test('a headless heartbeat reports a new fix and waits for the listener', async () => {
  const listener = createListener();
  const onFinished = jest.fn();
  BackgroundGeolocation.getCurrentPosition.mockResolvedValue(buildLocation());
  registerHeadlessLocationTask(Promise.resolve());

  BackgroundGeolocation.registerHeadlessTask.mock.lastCall[0]({
    name: 'heartbeat',
  }).then(onFinished);
  await jest.advanceTimersByTimeAsync(999);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(onFinished).not.toHaveBeenCalled();
});

test.each([
  [HOUR_MS, 0],
  [-HOUR_MS, 10_000],
])(
  'a requested fix whose clock differs by %i ms is %i ms old',
  async (offsetMs, expectedAgeMs) => {
    Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
      onSuccess({ coords: COORDS, timestamp: Date.now() + offsetMs }),
    );

    const position = await nativeLocation.getCurrentPosition();

    expect(Date.now() - position.recordedAt).toBe(expectedAgeMs);
  },
);

test('a failed request resolves to null', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3 }),
  );

  expect(await nativeLocation.getCurrentPosition()).toBeNull();
});

test.each([
  ['ios', 'granted', 'reduced'],
  ['android', 'denied', 'full'],
])(
  'an approximate permission is detected on %s',
  async (platform, fineStatus, accuracy) => {
    jest.replaceProperty(Platform, 'OS', platform);
    check.mockResolvedValue(fineStatus);
    checkLocationAccuracy.mockResolvedValue(accuracy);

    expect(await nativeLocation.getProviderStatus()).toEqual({
      isEnabled: true,
      isPrecise: false,
    });
  },
);
