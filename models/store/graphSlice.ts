import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A null `ledId` selects the default part. */
const initialState: { ledId: string | null } = { ledId: null };

export const graphSlice = createSlice({
  name: 'graph',
  initialState,
  reducers: {
    setGraphLed(state, { payload: ledId }: PayloadAction<string>) {
      state.ledId = ledId;
    },
  },
});

export const { setGraphLed } = graphSlice.actions;
