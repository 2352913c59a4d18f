import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import type { KeyValueStorage } from '../KeyValueStorage';

const LOCKED_RETRY_INTERVAL_MS = 1_000;

/**
 * iOS can start the app in the background before the first unlock, when its files are unreadable.
 * redux-persist treats a failed read as an empty entry, and would later overwrite the stored one.
 */
async function retryWhileLocked<Result>(
  read: () => Promise<Result>,
): Promise<Result> {
  while (Platform.OS === 'ios' && AppState.currentState !== 'active') {
    try {
      return await read();
    } catch {
      await new Promise<void>(resolve =>
        setTimeout(resolve, LOCKED_RETRY_INTERVAL_MS),
      );
    }
  }
  return read();
}

export function createNativeStorage(): KeyValueStorage {
  const storage = createAsyncStorage('havenline');
  return {
    getItem: key => retryWhileLocked(() => storage.getItem(key)),
    getAllKeys: () => retryWhileLocked(() => storage.getAllKeys()),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
  };
}
