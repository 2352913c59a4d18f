import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

const DATABASE_NAMES = ['app', 'keychain'] as const;

/** The library's web build uses IndexedDB. Cached content can exceed localStorage's 5 MB. */
export function createBrowserStorage(
  databaseName: (typeof DATABASE_NAMES)[number],
): KeyValueStorage {
  return createAsyncStorage(databaseName);
}

/** Removes the app's data, the keychain and the fake device's settings. */
export async function clearBrowserStorage(): Promise<void> {
  await Promise.all(
    DATABASE_NAMES.map(name => createAsyncStorage(name).clear()),
  );
  localStorage.clear();
}
