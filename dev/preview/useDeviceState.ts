import { useSyncExternalStore } from 'react';
import type { FakeDevice, FakeDeviceState } from '../fakes/FakeDevice';

export function useDeviceState(device: FakeDevice): FakeDeviceState {
  return useSyncExternalStore(device.addListener, () => device.state);
}
