import type {
  LocationService,
  Position,
} from '../../src/services/LocationService';
import type { FakeDevice } from './FakeDevice';

export function createFakeLocation(device: FakeDevice): LocationService {
  let trackingTimer: ReturnType<typeof setInterval> | undefined;
  let trackingListener: ((position: Position) => void) | undefined;

  function reportPosition(listener: typeof trackingListener): void {
    if (
      device.state.position &&
      device.state.permissions.location === 'granted'
    ) {
      listener?.({
        ...device.state.position,
        accuracyM: 12,
        recordedAt: Date.now(),
      });
    }
  }

  device.observeField(
    'position',
    () => trackingTimer && reportPosition(trackingListener),
  );

  return {
    getCurrentPosition: () => new Promise(reportPosition),
    async startTracking({ intervalSeconds }) {
      clearInterval(trackingTimer);
      trackingTimer = setInterval(
        () => reportPosition(trackingListener),
        intervalSeconds * 1000,
      );
    },
    async stopTracking() {
      clearInterval(trackingTimer);
      trackingTimer = undefined;
    },
    onTrackedPosition(listener) {
      trackingListener = listener;
    },
  };
}
