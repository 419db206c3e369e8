import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Design } from '@/models/design/designSchema';
import { upsertById } from '@/utils/upsertById';

import { deleteCustomLed } from './customLedsSlice';

const initialState: { items: Design[] } = { items: [] };

function clearReferences(designs: Design[], ledIds: string[]): void {
  for (const design of designs) {
    if (design.ledRef !== null && ledIds.includes(design.ledRef)) design.ledRef = null;
  }
}

export const designsSlice = createSlice({
  name: 'designs',
  initialState,
  reducers: {
    upsertDesign(state, { payload: design }: PayloadAction<Design>) {
      upsertById(state.items, design);
    },
    deleteDesign(state, { payload: designId }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== designId);
    },
    clearLedReferences(state, { payload: ledIds }: PayloadAction<string[]>) {
      clearReferences(state.items, ledIds);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(deleteCustomLed, (state, { payload: ledId }) => clearReferences(state.items, [ledId]));
  },
});

export const { upsertDesign, deleteDesign, clearLedReferences } = designsSlice.actions;
