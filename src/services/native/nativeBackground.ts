import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import BackgroundGeolocation from 'react-native-background-geolocation';
import type { BackgroundService } from '../BackgroundService';
import { acquireForegroundService } from './foregroundService';

const WAKE_INTERVAL_MINUTES = 15;

let wakeTask: (() => Promise<void>) | undefined;

/** iOS grants about 30 seconds. During an alert, location tracking keeps the app running after that. */
function beginIosBackgroundTask(): () => void {
  const taskId = BackgroundGeolocation.startBackgroundTask().catch(() => null);
  return async () => {
    const id = await taskId;
    if (id !== null) {
      await BackgroundGeolocation.stopBackgroundTask(id);
    }
  };
}

async function runWakeTask(taskId: string): Promise<void> {
  try {
    await wakeTask?.();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const nativeBackground: BackgroundService = {
  keepRunning: notice =>
    Platform.OS === 'android'
      ? acquireForegroundService(notice)
      : beginIosBackgroundTask(),

  onWake(task) {
    wakeTask = task;
    BackgroundFetch.configure(
      {
        minimumFetchInterval: WAKE_INTERVAL_MINUTES,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      runWakeTask,
      taskId => BackgroundFetch.finish(taskId),
      // It rejects when the user has turned background refresh off, which the app cannot change.
    ).catch(() => undefined);
  },
};

/** Android calls this task when the app has no activity. `storeReady` resolves after `onWake`. */
export function registerHeadlessWakeTask(storeReady: Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
      return;
    }
    await storeReady;
    await runWakeTask(taskId);
  });
}
