import type { Storage } from 'redux-persist';
import type { Services } from '../services/Services';
import { waitForDelay } from '../utils/promises';

const READ_RETRY_DELAY_MS = 1_000;
const WRITE_RETRY_DELAY_MS = 10_000;

/**
 * Wraps the storage for redux-persist, which ignores a failed write and overwrites an entry that it
 * failed to read. `onUnsavedKeysChange` gets the keys whose latest write failed.
 */
export function createMonitoredStorage(
  { storage, lifecycle }: Services,
  onUnsavedKeysChange: (keys: string[]) => void,
): Storage {
  const latestValues = new Map<string, string>();
  const unsavedKeys = new Set<string>();
  const unreadKeys = new Set<string>();

  /**
   * A locked phone can refuse reads during a background start. In the foreground one retry is the
   * limit, because an unreadable entry must not block the start of the app.
   */
  async function getItem(key: string): Promise<string | null> {
    try {
      return await storage.getItem(key);
    } catch {
      if (lifecycle.isForeground()) {
        return storage.getItem(key).catch(error => {
          unreadKeys.add(key);
          throw error;
        });
      }
      await waitForDelay(READ_RETRY_DELAY_MS);
      return getItem(key);
    }
  }

  async function setItem(key: string, value: string): Promise<void> {
    // The first write after a failed read holds the initial state. The next start reads again.
    if (unreadKeys.delete(key)) {
      return;
    }
    latestValues.set(key, value);
    try {
      await storage.setItem(key, value);
      if (unsavedKeys.delete(key)) {
        onUnsavedKeysChange([...unsavedKeys]);
      }
    } catch {
      onUnsavedKeysChange([...unsavedKeys.add(key)]);
      setTimeout(() => {
        if (latestValues.get(key) === value) {
          setItem(key, value);
        }
      }, WRITE_RETRY_DELAY_MS);
    }
  }

  return { getItem, setItem, removeItem: key => storage.removeItem(key) };
}
