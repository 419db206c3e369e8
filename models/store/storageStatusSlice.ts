import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StorageKey } from '@/constants/storageKeys';
import type { StorageStatus } from '@/models/persistence/storageStatus';

const INITIAL_STATUS: StorageStatus = { read: 'loading', write: 'saved' };

const initialState: Record<StorageKey, StorageStatus> = {
  designs: INITIAL_STATUS,
  customLeds: INITIAL_STATUS,
  progress: INITIAL_STATUS,
  settings: INITIAL_STATUS,
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    setStorageStatus(state, { payload }: PayloadAction<{ key: StorageKey; status: Partial<StorageStatus> }>) {
      Object.assign(state[payload.key], payload.status);
    },
  },
});

export const { setStorageStatus } = storageStatusSlice.actions;
