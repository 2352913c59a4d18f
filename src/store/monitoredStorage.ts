import type { KeyValueStorage } from '../services/KeyValueStorage';

/**
 * Wraps `storage` for redux-persist, which ignores failed writes and treats a failed read as an
 * empty entry. `onUnsavedKeysChange` gets the keys whose latest write failed.
 */
export function createMonitoredStorage(
  storage: KeyValueStorage,
  onUnsavedKeysChange: (keys: string[]) => void,
): KeyValueStorage {
  const unsavedKeys = new Set<string>();
  return {
    getItem: key => storage.getItem(key).catch(() => storage.getItem(key)),
    removeItem: key => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
    async setItem(key, value) {
      try {
        await storage.setItem(key, value);
        if (unsavedKeys.delete(key)) {
          onUnsavedKeysChange([...unsavedKeys]);
        }
      } catch {
        onUnsavedKeysChange([...unsavedKeys.add(key)]);
      }
    },
  };
}
