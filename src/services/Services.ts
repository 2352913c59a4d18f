import type { BackgroundService } from './BackgroundService';
import type { ClipboardService } from './ClipboardService';
import type { CodeScanner } from './CodeScanner';
import type { DatePickerService } from './DatePickerService';
import type { HapticsService } from './HapticsService';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LifecycleService } from './LifecycleService';
import type { LinkService } from './LinkService';
import type { LocaleService } from './LocaleService';
import type { LocationService } from './LocationService';
import type { MapService } from './MapService';
import type { NetworkService } from './NetworkService';
import type { NotificationService } from './NotificationService';
import type { PermissionService } from './PermissionService';
import type { PushGateway } from './PushGateway';
import type { TokenStorage } from './TokenStorage';

/** Every device capability that the app uses. The entry point provides the implementations. */
export interface Services {
  background: BackgroundService;
  clipboard: ClipboardService;
  CodeScanner: CodeScanner;
  datePicker: DatePickerService;
  haptics: HapticsService;
  lifecycle: LifecycleService;
  links: LinkService;
  locale: LocaleService;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  notifications: NotificationService;
  permissions: PermissionService;
  push: PushGateway;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
}
