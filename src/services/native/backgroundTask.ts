import BackgroundGeolocation from 'react-native-background-geolocation';

/** Delays the app's suspension, by about 30 s on iOS. Returns the function that ends the task. */
export function beginBackgroundTask(): () => Promise<void> {
  const pendingTaskId = BackgroundGeolocation.startBackgroundTask().catch(
    () => null,
  );
  return async () => {
    const taskId = await pendingTaskId;
    if (taskId !== null) {
      await BackgroundGeolocation.stopBackgroundTask(taskId);
    }
  };
}
