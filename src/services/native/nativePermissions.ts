import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../PermissionService';

/** Before Android 10, the foreground permission also covers the background. */
const BACKGROUND_LOCATION_API_LEVEL = 29;

function getPlatformPermissions(
  name: Exclude<PermissionName, 'notifications'>,
): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  const ios = {
    camera: [IOS.CAMERA],
    location: [IOS.LOCATION_WHEN_IN_USE],
    backgroundLocation: [IOS.LOCATION_ALWAYS],
  };
  const androidLocation = [
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ];
  const android = {
    camera: [ANDROID.CAMERA],
    location: androidLocation,
    backgroundLocation:
      Number(Platform.Version) < BACKGROUND_LOCATION_API_LEVEL
        ? androidLocation
        : [ANDROID.ACCESS_BACKGROUND_LOCATION],
  };
  return (Platform.OS === 'ios' ? ios : android)[name];
}

/** One grant is enough: an approximate position is still a position. */
function combineStatuses(statuses: LibraryStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  if (statuses.includes('denied')) {
    return 'requestable';
  }
  return statuses.includes('blocked') ? 'blocked' : 'unavailable';
}

/** Android reports `blocked` only in answer to a request, and `requestable` to a later check. */
const blockedNames = new Set<PermissionName>();

export const nativePermissions: PermissionService = {
  async checkPermission(name) {
    const status = combineStatuses(
      name === 'notifications'
        ? [(await checkNotifications()).status]
        : Object.values(await checkMultiple(getPlatformPermissions(name))),
    );
    if (status === 'granted') {
      blockedNames.delete(name);
    }
    return blockedNames.has(name) ? 'blocked' : status;
  },
  async requestPermission(name) {
    const status = combineStatuses(
      name === 'notifications'
        ? [(await requestNotifications(['alert', 'badge', 'sound'])).status]
        : Object.values(await requestMultiple(getPlatformPermissions(name))),
    );
    if (status === 'blocked' && Platform.OS === 'android') {
      blockedNames.add(name);
    }
    return status;
  },
  openSystemSettings: () => openSettings(),
};
