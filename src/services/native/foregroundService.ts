/** Android's one Notifee foreground service, shared by everything that needs it. */
import notifee, { AndroidImportance } from '@notifee/react-native';
import type { OngoingNotice } from '../BackgroundService';

const NOTIFICATION_ID = 'foreground-service';

let activeNotices: OngoingNotice[] = [];
let lastUpdate = Promise.resolve();

async function applyActiveNotices(): Promise<void> {
  const notice = activeNotices.at(-1);
  if (!notice) {
    await notifee.stopForegroundService();
    return;
  }
  const channelId = await notifee.createChannel({
    id: 'background',
    name: 'Havenline',
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    ...notice,
    android: {
      channelId,
      asForegroundService: true,
      ongoing: true,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
}

function setActiveNotices(notices: OngoingNotice[]): void {
  activeNotices = notices;
  // Android can refuse to start the service from the background. The next update tries again.
  lastUpdate = lastUpdate.then(applyActiveNotices).catch(() => undefined);
}

/**
 * The service runs until every caller has called the function that it got back. A notice of low
 * `priority` is shown only while there is no other.
 */
export function acquireForegroundService(
  notice: OngoingNotice,
  priority: 'low' | 'high' = 'high',
): () => void {
  const ownNotice = { ...notice };
  setActiveNotices(
    priority === 'high'
      ? [...activeNotices, ownNotice]
      : [ownNotice, ...activeNotices],
  );
  return () =>
    setActiveNotices(activeNotices.filter(other => other !== ownNotice));
}

export function registerForegroundService(): void {
  // The task has no work of its own: while it is pending, Android keeps JavaScript timers running.
  notifee.registerForegroundService(() => new Promise(() => undefined));
}
