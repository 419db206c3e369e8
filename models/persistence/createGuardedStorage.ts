import { MAX_STORED_VALUE_BYTES, STORAGE_FORMAT_VERSION, type StorageKey } from '@/constants/storageKeys';

import type { Decoder } from './decoders';
import type { KeyValueStorage } from './keyValueStorage';
import { readStoredState } from './readStoredState';
import { isWritable, type ReadStatus, type StorageStatus, type WriteStatus } from './storageStatus';

interface GuardedStorageOptions<State> {
  storage: KeyValueStorage;
  key: StorageKey;
  defaultState: State;
  decode: Decoder<State>;
  onStatusChange: (status: Partial<StorageStatus>) => void;
}

/** A redux-persist engine for one key, used with `serialize: false` and `deserialize: false`. */
interface GuardedStorage<State> {
  getItem(): Promise<State | undefined>;
  setItem(key: string, state: State): Promise<void>;
  removeItem(): Promise<void>;
  /** Writes the latest state unless the device already holds it. This also retries a failed write. */
  flush(): Promise<void>;
}

function encodeState(state: object): string {
  // JSON.stringify omits redux-persist's `_persist` entry once it is undefined.
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, ...state, _persist: undefined });
}

/**
 * redux-persist writes the slice after every rehydration, including a failed one. This adapter allows writes only
 * after the stored value was parsed, found absent or copied to a backup key. It reports failures and never rejects.
 */
export function createGuardedStorage<State extends object>(
  options: GuardedStorageOptions<State>,
): GuardedStorage<State> {
  const { storage, key, defaultState, decode, onStatusChange } = options;
  let readStatus: ReadStatus = 'loading';
  let latestState = defaultState;
  /** The encoded state that the device is known to hold, or null when unknown. */
  let savedText: string | null = null;
  let writeQueue = Promise.resolve();
  let isWriteQueued = false;

  async function writeLatestState(): Promise<WriteStatus> {
    const text = encodeState(latestState);
    if (text === savedText) return 'saved';
    if (new TextEncoder().encode(text).length > MAX_STORED_VALUE_BYTES) return 'tooLarge';
    try {
      await storage.setItem(key, text);
      savedText = text;
      return 'saved';
    } catch {
      savedText = null;
      return 'failed';
    }
  }

  // Writes run in order. Changes made before a queued write starts share that write.
  function flush(): Promise<void> {
    if (isWriteQueued || !isWritable(readStatus)) return writeQueue;
    isWriteQueued = true;
    writeQueue = writeQueue.then(async () => {
      isWriteQueued = false;
      onStatusChange({ write: await writeLatestState() });
    });
    return writeQueue;
  }

  return {
    flush,

    async getItem() {
      const { status, state } = await readStoredState(storage, key, decode);
      readStatus = status;
      latestState = state ?? defaultState;
      if (status === 'loaded') savedText = encodeState(latestState);
      onStatusChange({ read: status });
      return state;
    },

    setItem(_key, state) {
      // redux-persist mutates `state` between writes.
      latestState = { ...state };
      return flush();
    },

    removeItem: () => storage.removeItem(key),
  };
}
