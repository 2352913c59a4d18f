import type { RouteTarget } from '../navigation/routes';

/** Every channel but `silent` plays a sound. Only `critical` is time-sensitive on iOS. */
export type NotificationChannel = 'critical' | 'warning' | 'info' | 'silent';

export interface AppNotification {
  /** A notification replaces the displayed or scheduled one with the same `id`. */
  id: string;
  title: string;
  body: string;
  channel: NotificationChannel;
  /** The route that a press opens. */
  target: RouteTarget;
}

/** Local notifications. No method rejects; without the permission nothing is displayed. */
export interface NotificationService {
  /** Sets the names under which Android's settings list the channels. */
  setChannelNames(names: Record<NotificationChannel, string>): Promise<void>;
  displayNotification(notification: AppNotification): Promise<void>;
  /**
   * The system displays `notification` at `displayTime`, in milliseconds since the epoch, even if
   * the app is not running then. A `displayTime` in the past displays it now.
   */
  scheduleNotification(
    notification: AppNotification,
    displayTime: number,
  ): Promise<void>;
  /** Removes the notification `id`, whether displayed or scheduled. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Calls `listener` for each press, including the one that launched the app. */
  onPress(listener: (target: RouteTarget) => void): void;
}
