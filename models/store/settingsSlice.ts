import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CalculatorType } from '@/constants/circuitTypes';
import type { ESeries } from '@/constants/eSeries';
import { DEFAULT_SETTINGS } from '@/models/settings/settingsSchema';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    setDefaultESeries(state, { payload }: PayloadAction<ESeries>) {
      state.defaultESeries = payload;
    },
    setLastCalculator(state, { payload }: PayloadAction<CalculatorType>) {
      state.lastCalculator = payload;
    },
    setInventory(state, { payload }: PayloadAction<readonly number[]>) {
      state.inventoryOhms = [...new Set(payload)].sort((first, second) => first - second);
    },
  },
});

export const { setDefaultESeries, setLastCalculator, setInventory } = settingsSlice.actions;
