import type { AppConfig } from '../../AppConfig';
import type { Services } from '../Services';
import { nativeBackground } from './nativeBackground';
import { nativeClipboard } from './nativeClipboard';
import { NativeCodeScanner } from './NativeCodeScanner';
import { nativeDatePicker } from './nativeDatePicker';
import { nativeHaptics } from './nativeHaptics';
import { nativeLifecycle } from './nativeLifecycle';
import { nativeLinks } from './nativeLinks';
import { nativeLocale } from './nativeLocale';
import { nativeLocation } from './nativeLocation';
import { nativeMap } from './nativeMap';
import { createNativeNetwork } from './nativeNetwork';
import { createNativeNotifications } from './nativeNotifications';
import { nativePermissions } from './nativePermissions';
import { createNativePush } from './nativePush';
import { createNativeStorage } from './nativeStorage';
import { nativeTokenStorage } from './nativeTokenStorage';

export function createNativeServices(config: AppConfig): Services {
  return {
    background: nativeBackground,
    clipboard: nativeClipboard,
    CodeScanner: NativeCodeScanner,
    datePicker: nativeDatePicker,
    haptics: nativeHaptics,
    lifecycle: nativeLifecycle,
    links: nativeLinks,
    locale: nativeLocale,
    location: nativeLocation,
    map: nativeMap,
    network: createNativeNetwork(config.apiUrl),
    notifications: createNativeNotifications(),
    permissions: nativePermissions,
    push: createNativePush(),
    storage: createNativeStorage(),
    tokenStorage: nativeTokenStorage,
  };
}
