import type { KeyValueStorage } from '@/models/persistence/keyValueStorage';

import { waitForDelay } from './waitForDelay';

interface StorageFaults {
  readDelayMs: number;
  shouldRejectRead: (key: string) => boolean;
  shouldRejectWrite: (key: string) => boolean;
}

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Mutable, so that a test can start or end a fault while the app runs. */
  faults: Partial<StorageFaults>;
}

export function createMemoryStorage(
  initialValues: Record<string, string> = {},
  faults: Partial<StorageFaults> = {},
): MemoryStorage {
  const storage: MemoryStorage = {
    values: new Map(Object.entries(initialValues)),
    faults,
    async getItem(key) {
      if (storage.faults.readDelayMs) await waitForDelay(storage.faults.readDelayMs);
      if (storage.faults.shouldRejectRead?.(key)) throw new Error(`getItem rejected for key ${key}`);
      return storage.values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.faults.shouldRejectWrite?.(key)) throw new Error(`setItem rejected for key ${key}`);
      storage.values.set(key, value);
    },
    async removeItem(key) {
      storage.values.delete(key);
    },
  };
  return storage;
}
