import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundService } from '../BackgroundService';
import { beginBackgroundTask } from './backgroundTask';
import { acquireForegroundService } from './foregroundService';

const WAKE_INTERVAL_MINUTES = 15;

let wakeTask: (() => Promise<void>) | undefined;

async function runWakeTask(taskId: string): Promise<void> {
  try {
    await wakeTask?.();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** An iOS task that has expired grants no more time, so each return to the app begins a new one. */
function beginRenewedBackgroundTask(): () => Promise<void> {
  let endTask = beginBackgroundTask();
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      endTask();
      endTask = beginBackgroundTask();
    }
  });
  return () => {
    subscription.remove();
    return endTask();
  };
}

export const nativeBackground: BackgroundService = {
  // On iOS, location tracking keeps the app running during an alert once the task has expired.
  keepRunning: notice =>
    Platform.OS === 'android'
      ? acquireForegroundService(notice)
      : beginRenewedBackgroundTask(),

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
