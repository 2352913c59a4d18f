import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import BackgroundGeolocation from 'react-native-background-geolocation';
import {
  nativeBackground,
  registerHeadlessWakeTask,
} from '../../../src/services/native/nativeBackground';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => undefined),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-background-geolocation', () => ({
  startBackgroundTask: jest.fn(async () => 7),
  stopBackgroundTask: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function runHeadlessTask(storeReady, event) {
  registerHeadlessWakeTask(storeReady);
  return BackgroundFetch.registerHeadlessTask.mock.lastCall[0](event);
}

test('ends the iOS background task that it began', async () => {
  const endTask = nativeBackground.keepRunning({ title: 'A', body: 'B' });

  await endTask();

  expect(BackgroundGeolocation.stopBackgroundTask).toHaveBeenCalledWith(7);
});

test('begins a new iOS background task on return to the app', () => {
  nativeBackground.keepRunning({ title: 'A', body: 'B' });

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(BackgroundGeolocation.startBackgroundTask).toHaveBeenCalledTimes(2);
});

test('finishes a background refresh whose task fails', async () => {
  nativeBackground.onWake(() => Promise.reject(new Error('Failed.')));

  await BackgroundFetch.configure.mock.lastCall[1]('refresh').catch(() => {});

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('refresh');
});

test('a headless cold start waits for the task to be registered', async () => {
  const task = jest.fn();
  const storeReady = Promise.resolve().then(() =>
    nativeBackground.onWake(task),
  );

  await runHeadlessTask(storeReady, { taskId: 'refresh' });

  expect(task).toHaveBeenCalledTimes(1);
});

test('a headless timeout finishes without waiting for the store', async () => {
  const storeReady = new Promise(() => undefined);

  await runHeadlessTask(storeReady, { taskId: 'refresh', timeout: true });

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('refresh');
});
