import * as v from 'valibot';

import { STORAGE_FORMAT_VERSION, type StorageKey } from '@/constants/storageKeys';
import { parseJson } from '@/utils/schemas';

import type { Decoder } from './decoders';
import type { KeyValueStorage } from './keyValueStorage';
import type { ReadStatus } from './storageStatus';

interface ReadResult<State> {
  status: ReadStatus;
  /** Absent when the slice keeps its defaults. */
  state?: State;
}

/** Copies `text` to the first of `<key>.backup.1`, `<key>.backup.2`, ... that does not hold different text. */
async function writeBackup(storage: KeyValueStorage, key: StorageKey, text: string): Promise<void> {
  for (let backupIndex = 1; ; backupIndex += 1) {
    const backupKey = `${key}.backup.${backupIndex}`;
    const existingText = await storage.getItem(backupKey);
    if (existingText === text) return;
    if (existingText === null) return storage.setItem(backupKey, text);
  }
}

/** Reads `key` once and never rejects. There is no retry: on iOS a second read of a failed key returns null. */
export async function readStoredState<State>(
  storage: KeyValueStorage,
  key: StorageKey,
  decode: Decoder<State>,
): Promise<ReadResult<State>> {
  let text: string | null;
  try {
    text = await storage.getItem(key);
  } catch {
    return { status: 'failed' };
  }
  if (text === null) return { status: 'loaded' };

  const stored = parseJson(text, v.looseObject({})) ?? {};
  if (typeof stored.version === 'number' && stored.version > STORAGE_FORMAT_VERSION)
    return { status: 'newerVersion' };

  const { state, isComplete } = decode(stored);
  if (isComplete && stored.version === STORAGE_FORMAT_VERSION) return { status: 'loaded', state };

  try {
    await writeBackup(storage, key, text);
    return { status: 'recovered', state };
  } catch {
    return { status: 'failed', state };
  }
}
