const MAX_ENTRY_BYTES = 2 * 1024 * 1024;

/** Refuses entries over 2 MB, as Android's storage does. */
export class MemoryStorage {
  entries = new Map<string, string>();
  isWriteFailing = false;
  unreadableKeys = [];

  async getItem(key) {
    if (this.unreadableKeys.includes(key)) {
      throw new Error(`The read of key ${key} failed.`);
    }
    return this.entries.get(key) ?? null;
  }

  async setItem(key, value) {
    if (this.isWriteFailing || Buffer.byteLength(value) > MAX_ENTRY_BYTES) {
      throw new Error(`The write of key ${key} failed.`);
    }
    this.entries.set(key, value);
  }

  async removeItem(key) {
    this.entries.delete(key);
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }
}
