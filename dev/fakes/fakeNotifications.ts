import type {
  AppNotification,
  NotificationService,
} from '../../src/services/NotificationService';
import type { FakeDevice } from './FakeDevice';

const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export function createFakeNotifications(
  device: FakeDevice,
): NotificationService {
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function cancelNotification(id: string): Promise<void> {
    const { notifications, scheduledNotifications } = device.state;
    device.updateState({
      notifications: notifications.filter(entry => entry.id !== id),
      scheduledNotifications: scheduledNotifications.filter(
        entry => entry.id !== id,
      ),
    });
  }

  async function displayNotification(
    notification: AppNotification,
  ): Promise<void> {
    cancelNotification(notification.id);
    if (device.state.permissions.notifications === 'granted') {
      device.updateState({
        notifications: [notification, ...device.state.notifications],
        soundCount:
          device.state.soundCount + (notification.channel === 'silent' ? 0 : 1),
      });
    }
  }

  function restartTimer(): void {
    clearTimeout(timer);
    const [next] = device.state.scheduledNotifications;
    if (next && next.displayTime - Date.now() <= MAX_TIMEOUT_MS) {
      timer = setTimeout(
        () => displayNotification(next),
        next.displayTime - Date.now(),
      );
    }
  }
  device.observeField('scheduledNotifications', restartTimer);
  restartTimer();

  return {
    setChannelNames: async () => undefined,
    displayNotification,
    cancelNotification,
    async scheduleNotification(notification, displayTime) {
      const otherNotifications = device.state.scheduledNotifications.filter(
        entry => entry.id !== notification.id,
      );
      device.updateState({
        scheduledNotifications: [
          ...otherNotifications,
          { ...notification, displayTime },
        ].sort((first, second) => first.displayTime - second.displayTime),
      });
    },
    cancelAllNotifications: async () =>
      device.updateState({ notifications: [], scheduledNotifications: [] }),
    onPress(listener) {
      function consumePress(): void {
        const notification = device.state.pressedNotification;
        if (notification) {
          device.updateState({ pressedNotification: null });
          listener(notification.target);
        }
      }
      consumePress();
      device.observeField('pressedNotification', consumePress);
    },
  };
}
