import { startAlertListeners } from './alertListeners';
import { startAreaWarningListeners } from './areaWarningListeners';
import { startCheckInListeners } from './checkInListeners';
import { startContentListeners } from './contentListeners';
import { startDeviceListeners } from './deviceListeners';
import type { ListenerContext } from './listenerSupport';
import { startMessageListeners } from './messageListeners';
import { startNotificationListeners } from './notificationListeners';
import { startPersistenceListeners } from './persistenceListeners';
import { startRealtimeListeners } from './realtimeListeners';
import { startSessionListeners } from './sessionListeners';
import { startSyncListeners } from './syncListeners';
import { startTrackingListeners } from './trackingListeners';
import { startUnregistrationListeners } from './unregistrationListeners';

/** Starts everything that runs without a screen. Call it once, after the stored state has loaded. */
export function startListeners(context: ListenerContext): void {
  startPersistenceListeners(context);
  startSessionListeners(context);
  startDeviceListeners(context);
  startNotificationListeners(context);
  startAlertListeners(context);
  startCheckInListeners(context);
  startSyncListeners(context);
  startContentListeners(context);
  startMessageListeners(context);
  startRealtimeListeners(context);
  startTrackingListeners(context);
  startUnregistrationListeners(context);
  startAreaWarningListeners(context);
}
