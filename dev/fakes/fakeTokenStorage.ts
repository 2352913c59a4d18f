import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import type { TokenStorage } from '../../src/services/TokenStorage';
import type { FakeDevice } from './FakeDevice';

export function createFakeTokenStorage(
  device: FakeDevice,
  keychain: KeyValueStorage,
): TokenStorage {
  return {
    async readToken() {
      if (device.state.isKeychainLocked) {
        throw new Error('The keychain is locked.');
      }
      return keychain.getItem('token');
    },
    writeToken: token => keychain.setItem('token', token),
    deleteToken: () => keychain.removeItem('token'),
  };
}
