import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { GraphType } from '@/constants/graphTypes';
import { EXAMPLE_GRAPH_TEXTS, type GraphField, type GraphTexts } from '@/models/chart/graphForm';

interface GraphState {
  type: GraphType;
  /** Null, or the ID of a deleted LED, selects the default part. */
  ledId: string | null;
  texts: GraphTexts;
  /** The chart returns to its default view whenever this count changes. */
  viewResetCount: number;
}

const initialState: GraphState = {
  type: 'currentVoltage',
  ledId: null,
  texts: EXAMPLE_GRAPH_TEXTS,
  viewResetCount: 0,
};

export const graphSlice = createSlice({
  name: 'graph',
  initialState,
  reducers: {
    setGraphType(state, { payload: type }: PayloadAction<GraphType>) {
      state.type = type;
    },
    setGraphLed(state, { payload: ledId }: PayloadAction<string>) {
      state.ledId = ledId;
    },
    setGraphText(state, { payload: { field, text } }: PayloadAction<{ field: GraphField; text: string }>) {
      state.texts[field] = text;
    },
    resetGraphView(state) {
      state.viewResetCount += 1;
    },
    /** "View I–V graph". */
    showLedCurve(state, { payload: ledId }: PayloadAction<string>) {
      state.type = 'currentVoltage';
      state.ledId = ledId;
      state.viewResetCount += 1;
    },
  },
});

export const { setGraphType, setGraphLed, setGraphText, resetGraphView, showLedCurve } = graphSlice.actions;
