import type { PermissionService } from '../../src/services/PermissionService';
import type { FakeDevice } from './FakeDevice';

export function createFakePermissions(device: FakeDevice): PermissionService {
  return {
    checkPermission: async name => device.state.permissions[name],
    async requestPermission(name) {
      if (device.state.permissions[name] === 'requestable') {
        device.setPermission(name, device.state.promptAnswer);
      }
      return device.state.permissions[name];
    },
    openSystemSettings: async () =>
      device.updateState({ lastOpenedUrl: 'app-settings:' }),
  };
}
