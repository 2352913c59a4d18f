import type { Services } from '../../src/services/Services';
import { createFakeBackground } from './fakeBackground';
import { FakeDatePicker } from './FakeDatePicker';
import type { FakeDevice } from './FakeDevice';
import { createFakeLinks } from './fakeLinks';
import { createFakeLocation } from './fakeLocation';
import { createFakeNetwork, type Transport } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePermissions } from './fakePermissions';
import { createFakePush } from './fakePush';
import { createFakeTokenStorage } from './fakeTokenStorage';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

/** The implementations that differ between the browser preview and Jest. */
export interface FakeHost {
  transport: Transport;
  storage: KeyValueStorage;
  keychain: KeyValueStorage;
  CodeScanner: Services['CodeScanner'];
  MapView: Services['map']['MapView'];
}

export function createFakeServices(
  device: FakeDevice,
  { transport, keychain, MapView, ...hostServices }: FakeHost,
): Services {
  return {
    ...hostServices,
    background: createFakeBackground(device),
    clipboard: {
      readText: async () => device.state.clipboardText,
      writeText: clipboardText => device.updateState({ clipboardText }),
    },
    datePicker: { DatePicker: FakeDatePicker },
    haptics: { playPattern: () => undefined },
    lifecycle: {
      isForeground: () => device.state.isForeground,
      onForegroundChange: listener =>
        device.observeField('isForeground', listener),
    },
    links: createFakeLinks(device),
    locale: {
      getLocale: () => ({
        languageCodes: [device.state.languageCode],
        regionCode: 'GB',
        uses24HourClock: true,
        usesMetricSystem: true,
      }),
    },
    location: createFakeLocation(device),
    map: { isAvailable: () => device.state.hasMapsKey, MapView },
    network: createFakeNetwork(device, transport),
    notifications: createFakeNotifications(device),
    permissions: createFakePermissions(device),
    push: createFakePush(device),
    tokenStorage: createFakeTokenStorage(device, keychain),
  };
}
