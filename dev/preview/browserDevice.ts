import { FakeDevice } from '../fakes/FakeDevice';

const STORAGE_KEY = 'device';

/** A fake device whose settings survive a reload, which stands for a restart of the app. */
export function createBrowserDevice(): FakeDevice {
  const device = new FakeDevice({
    languageCode: navigator.language.slice(0, 2),
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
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
