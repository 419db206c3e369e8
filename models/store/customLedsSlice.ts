import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CustomLed } from '@/models/led/ledSchema';
import { upsertById } from '@/utils/upsertById';

const initialState: { items: CustomLed[] } = { items: [] };

export const customLedsSlice = createSlice({
  name: 'customLeds',
  initialState,
  reducers: {
    upsertCustomLed(state, { payload: led }: PayloadAction<CustomLed>) {
      upsertById(state.items, led);
    },
    /** The designs and calculators slices also handle this action, to clear their references. */
    deleteCustomLed(state, { payload: ledId }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== ledId);
    },
  },
});

export const { upsertCustomLed, deleteCustomLed } = customLedsSlice.actions;
