import {
  combineReducers,
  configureStore,
  type Reducer,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import type { StorageKey } from '@/constants/storageKeys';
import { createGuardedStorage } from '@/models/persistence/createGuardedStorage';
import {
  decodeCustomLeds,
  decodeDesigns,
  decodeProgress,
  decodeSettings,
  type Decoder,
} from '@/models/persistence/decoders';
import type { KeyValueStorage } from '@/models/persistence/keyValueStorage';

import { calculatorsSlice } from './calculatorsSlice';
import { customLedsSlice } from './customLedsSlice';
import { clearLedReferences, designsSlice } from './designsSlice';
import { graphSlice } from './graphSlice';
import { progressSlice } from './progressSlice';
import type { Persisted, RootState } from './rootState';
import { selectDanglingLedIds, selectReadStatus } from './selectors';
import { settingsSlice } from './settingsSlice';
import { setStorageStatus, storageStatusSlice } from './storageStatusSlice';

interface ThunkDependencies {
  /** Resolves after an attempt to write the current state of `key`. */
  flushKey: (key: StorageKey) => Promise<void>;
  /** Resolves once the read of `key` has succeeded or failed. */
  waitForRead: (key: StorageKey) => Promise<void>;
}

export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

interface PersistableSlice<State> {
  name: StorageKey;
  reducer: Reducer<State>;
  getInitialState: () => State;
}

/** Creates the store and starts reading the four keys from `storage`. The store is usable at once. */
export function createAppStore(storage: KeyValueStorage): AppStore {
  const enginesByKey = new Map<StorageKey, { flush: () => Promise<void> }>();

  function persistSlice<State extends object>(
    slice: PersistableSlice<State>,
    decode: Decoder<State>,
  ): Reducer<Persisted<State>> {
    const key = slice.name;
    const engine = createGuardedStorage({
      storage,
      key,
      decode,
      defaultState: slice.getInitialState(),
      onStatusChange: (status) => store.dispatch(setStorageStatus({ key, status })),
    });
    enginesByKey.set(key, engine);
    // With the default 5 s timeout, a slow read would rehydrate the slice with its initial state.
    const config = { key, keyPrefix: '', timeout: 0, serialize: false, deserialize: false, storage: engine };
    return persistReducer(config, slice.reducer);
  }

  async function flushKey(key: StorageKey): Promise<void> {
    // persistor.flush passes each changed slice to its engine synchronously. Its promise also waits for other keys.
    void persistor.flush();
    await enginesByKey.get(key)?.flush();
  }

  function waitForRead(key: StorageKey): Promise<void> {
    return new Promise((resolve) => {
      const resolveWhenRead = (): void => {
        if (selectReadStatus(store.getState(), key) === 'loading') return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = store.subscribe(resolveWhenRead);
      resolveWhenRead();
    });
  }

  const store: AppStore = configureStore({
    reducer: combineReducers({
      calculators: calculatorsSlice.reducer,
      graph: graphSlice.reducer,
      storageStatus: storageStatusSlice.reducer,
      designs: persistSlice(designsSlice, decodeDesigns),
      customLeds: persistSlice(customLedsSlice, decodeCustomLeds),
      progress: persistSlice(progressSlice, decodeProgress),
      settings: persistSlice(settingsSlice, decodeSettings),
    }),
    // The development checks traverse up to 2,000 designs on each keystroke.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { flushKey, waitForRead } },
        serializableCheck: false,
        immutableCheck: false,
      }),
  });

  // Deleting a custom LED writes two keys, and the app can stop between the writes.
  const persistor = persistStore(store, null, () => {
    const danglingLedIds = selectDanglingLedIds(store.getState());
    if (danglingLedIds.length > 0) store.dispatch(clearLedReferences(danglingLedIds));
  });

  return store;
}
