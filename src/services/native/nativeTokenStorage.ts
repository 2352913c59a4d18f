import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../TokenStorage';

const KEYCHAIN_ITEM = { service: 'com.havenline.app.session' };

export const nativeTokenStorage: TokenStorage = {
  async readToken() {
    const credentials = await getGenericPassword(KEYCHAIN_ITEM);
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    // Background alert delivery reads the token while the phone is locked.
    await setGenericPassword('session', token, {
      ...KEYCHAIN_ITEM,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteToken() {
    await resetGenericPassword(KEYCHAIN_ITEM);
  },
};
