import { PERMISSION_NAMES } from '../../src/services/PermissionService';
import { FakeDevice } from '../fakes/FakeDevice';

const STORAGE_KEY = 'device';
const FRESH_INSTALL_SETTINGS = {
  permissions: Object.fromEntries(
    PERMISSION_NAMES.map(name => [name, 'requestable']),
  ),
};

/** A test login skips the setup screens, which is where a traveller grants permissions. */
export function grantRequestablePermissions(device: FakeDevice): void {
  PERMISSION_NAMES.filter(
    name => device.state.permissions[name] === 'requestable',
  ).forEach(name => device.setPermission(name, 'granted'));
}

/** A fake device whose settings persist across a reload, which simulates a restart of the app. */
export function createBrowserDevice(): FakeDevice {
  const storedSettings = localStorage.getItem(STORAGE_KEY);
  const device = new FakeDevice({
    languageCode: navigator.language.slice(0, 2),
    ...(storedSettings ? JSON.parse(storedSettings) : FRESH_INSTALL_SETTINGS),
  });
  device.addListener(() => {
    const { platform, languageCode, isAirplaneMode, position, permissions } =
      device.state;
    const settings = {
      platform,
      languageCode,
      isAirplaneMode,
      position,
      permissions,
    };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  });
  window.addEventListener('offline', () =>
    device.updateState({ isAirplaneMode: true }),
  );
  window.addEventListener('online', () =>
    device.updateState({ isAirplaneMode: false }),
  );
  return device;
}
