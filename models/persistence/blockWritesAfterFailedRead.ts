import type { KeyValueStorage } from './keyValueStorage';

/**
 * Rejects every write once the read of any key has been rejected. On iOS, AsyncStorage removes an unreadable key from
 * its in-memory manifest, and a write to another key stores that manifest, which makes the first key permanently absent.
 */
export function blockWritesAfterFailedRead(storage: KeyValueStorage): KeyValueStorage {
  const readsByKey = new Map<string, Promise<unknown>>();

  return {
    getItem(key) {
      const read = storage.getItem(key);
      readsByKey.set(key, read);
      return read;
    },
    async setItem(key, value) {
      await Promise.all(readsByKey.values());
      await storage.setItem(key, value);
    },
    async removeItem(key) {
      await Promise.all(readsByKey.values());
      await storage.removeItem(key);
    },
  };
}
