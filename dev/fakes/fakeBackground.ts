import type { BackgroundService } from '../../src/services/BackgroundService';
import type { FakeDevice } from './FakeDevice';

export function createFakeBackground(device: FakeDevice): BackgroundService {
  function changeKeepRunningCount(change: number): void {
    device.updateState({
      keepRunningCount: device.state.keepRunningCount + change,
    });
  }
  return {
    keepRunning() {
      changeKeepRunningCount(1);
      return () => changeKeepRunningCount(-1);
    },
    onWake: task => device.observeField('backgroundWakeCount', task),
  };
}
