import type { StorageKey } from '@/constants/storageKeys';
import { isWritable } from '@/models/persistence/storageStatus';

import type { AppThunk } from './createAppStore';
import { selectReadStatus } from './selectors';

/** Writes the current state of `key` now, or retries its failed write. Resolves to whether the state is stored. */
export function saveStoredState(key: StorageKey): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { flushKey }) => {
    await flushKey(key);
    const state = getState();
    return isWritable(selectReadStatus(state, key)) && state.storageStatus[key].write === 'saved';
  };
}
