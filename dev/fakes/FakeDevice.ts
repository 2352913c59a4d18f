import type { MessageRead } from '../../src/api/generatedApi';
import type { PhonePlatform } from '../../src/services/LinkService';
import type { AppNotification } from '../../src/services/NotificationService';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/services/PermissionService';
import type { Coordinates } from '../../src/utils/coordinates';
import { ObservableState } from './ObservableState';

/** The phone that the fake services simulate. The Device panel and the tests change it. */
export interface FakeDeviceState {
  platform: PhonePlatform;
  languageCode: string;
  isAirplaneMode: boolean;
  isForeground: boolean;
  /** null simulates a location provider that never answers. */
  position: Coordinates | null;
  isLocationEnabled: boolean;
  isLocationPrecise: boolean;
  isTrackerRunning: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** What the user answers to a permission prompt. */
  promptAnswer: 'granted' | 'blocked';
  canOpenLinks: boolean;
  hasMapsKey: boolean;
  lastOpenedUrl: string | null;
  incomingLink: { url: string } | null;
  clipboardText: string;
  isKeychainLocked: boolean;
  backgroundWakeCount: number;
  keepRunningCount: number;
  /** The displayed notifications, newest first. */
  notifications: AppNotification[];
  /** Earliest first. */
  scheduledNotifications: (AppNotification & { displayTime: number })[];
  /** A press that the app has not handled yet. */
  pressedNotification: AppNotification | null;
  soundCount: number;
  /** Setting it makes the push gateway deliver a scripted message. */
  pushedMessage: MessageRead | null;
}

export const DEFAULT_DEVICE_STATE: FakeDeviceState = {
  platform: 'ios',
  languageCode: 'en',
  isAirplaneMode: false,
  isForeground: true,
  position: { lat: -1.2864, lng: 36.8172 },
  isLocationEnabled: true,
  isLocationPrecise: true,
  isTrackerRunning: false,
  permissions: {
    camera: 'requestable',
    location: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
  },
  promptAnswer: 'granted',
  canOpenLinks: true,
  hasMapsKey: true,
  lastOpenedUrl: null,
  incomingLink: null,
  clipboardText: '',
  isKeychainLocked: false,
  backgroundWakeCount: 0,
  keepRunningCount: 0,
  notifications: [],
  scheduledNotifications: [],
  pressedNotification: null,
  soundCount: 0,
  pushedMessage: null,
};

export class FakeDevice extends ObservableState<FakeDeviceState> {
  constructor(overrides: Partial<FakeDeviceState> = {}) {
    const permissions = {
      ...DEFAULT_DEVICE_STATE.permissions,
      ...overrides.permissions,
    };
    super({ ...DEFAULT_DEVICE_STATE, ...overrides, permissions });
  }

  setPermission(name: PermissionName, status: PermissionStatus): void {
    this.updateState({
      permissions: { ...this.state.permissions, [name]: status },
    });
  }

  pressNotification(notification: AppNotification): void {
    this.updateState({
      isForeground: true,
      pressedNotification: notification,
      notifications: this.state.notifications.filter(
        ({ id }) => id !== notification.id,
      ),
    });
  }

  wakeApp(): void {
    this.updateState({
      backgroundWakeCount: this.state.backgroundWakeCount + 1,
    });
  }
}
