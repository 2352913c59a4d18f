import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { RouteTarget } from '../../navigation/routes';
import type {
  AppNotification,
  NotificationChannel,
  NotificationService,
} from '../NotificationService';

const CHANNEL_IMPORTANCES: Record<NotificationChannel, AndroidImportance> = {
  critical: AndroidImportance.HIGH,
  warning: AndroidImportance.HIGH,
  info: AndroidImportance.DEFAULT,
  silent: AndroidImportance.LOW,
};

/** Notifee parses a title or body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

function buildNotification({
  id,
  title,
  body,
  channel,
  target,
}: AppNotification): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { target: JSON.stringify(target) },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      pressAction: { id: 'default' },
    },
    ios: {
      interruptionLevel: channel === 'critical' ? 'timeSensitive' : 'active',
      ...(channel !== 'silent' && { sound: 'default' }),
    },
  };
}

function createChannels(
  names: Record<NotificationChannel, string>,
): Promise<void> {
  const channels = Object.keys(names) as NotificationChannel[];
  return notifee.createChannels(
    channels.map(id => ({
      id,
      name: names[id],
      importance: CHANNEL_IMPORTANCES[id],
      vibration: id !== 'silent',
      ...(id !== 'silent' && { sound: 'default' }),
    })),
  );
}

async function createTrigger(
  notification: Notification,
  timestamp: number,
): Promise<string> {
  // Android drops an exact alarm unless the user allows those; an inexact one can be minutes late.
  const { android } = await notifee.getNotificationSettings();
  const type =
    android.alarm === AndroidNotificationSetting.DISABLED
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  return timestamp <= Date.now()
    ? notifee.displayNotification(notification)
    : notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: { type },
      });
}

/** Call it while the bundle loads: Notifee needs its background handler before the first event. */
export function createNativeNotifications(): NotificationService {
  let lastOperation: Promise<unknown> = Promise.resolve();
  let setPressListener: NotificationService['onPress'];
  const pressListener = new Promise<(target: RouteTarget) => void>(resolve => {
    setPressListener = resolve;
  });

  /** Operations run in call order, so that a cancellation cannot remove a later notification. */
  async function enqueueOperation(
    operation: () => Promise<unknown>,
  ): Promise<void> {
    // iOS rejects a request while the permission is denied, which the screens already show.
    lastOperation = lastOperation.then(operation).catch(() => undefined);
    await lastOperation;
  }

  async function reportPress(notification?: Notification): Promise<void> {
    const target = notification?.data?.target;
    if (typeof target === 'string') {
      (await pressListener)(JSON.parse(target));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      await reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => reportPress(initial?.notification));
  }

  return {
    setChannelNames: names => enqueueOperation(() => createChannels(names)),
    displayNotification: notification =>
      enqueueOperation(() =>
        notifee.displayNotification(buildNotification(notification)),
      ),
    scheduleNotification: (notification, displayTime) =>
      enqueueOperation(() =>
        createTrigger(buildNotification(notification), displayTime),
      ),
    cancelNotification: id =>
      enqueueOperation(() => notifee.cancelNotification(id)),
    cancelAllNotifications: () =>
      enqueueOperation(() => notifee.cancelAllNotifications()),
    onPress: listener => setPressListener(listener),
  };
}
