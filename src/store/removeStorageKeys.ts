import type { KeyValueStorage } from '../services/KeyValueStorage';

/** Removes each entry whose key `isObsolete` accepts. The promise never rejects. */
export async function removeStorageKeys(
  storage: KeyValueStorage,
  isObsolete: (key: string) => boolean,
): Promise<void> {
  const keys = await storage.getAllKeys().catch(() => []);
  await Promise.allSettled(
    keys.filter(isObsolete).map(key => storage.removeItem(key)),
  );
}
