export const PERMISSION_NAMES = [
  'camera',
  'location',
  'backgroundLocation',
  'notifications',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `requestable` can still be prompted for; `blocked` changes only in the system settings. */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface PermissionService {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Request `location` first and `backgroundLocation` separately. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
