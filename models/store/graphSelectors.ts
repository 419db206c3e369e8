import { createSelector } from '@reduxjs/toolkit';

import { DEFAULT_GRAPH_LED_ID } from '@/constants/graphTypes';
import { evaluateGraph, type GraphInputs } from '@/models/chart/evaluateGraph';
import { getCatalogPart } from '@/models/led/catalog';

import type { RootState } from './rootState';
import { selectLed } from './selectors';

export const selectGraphInputs = createSelector(
  [
    (state: RootState) => state.graph.type,
    (state: RootState) => selectLed(state, state.graph.ledId) ?? getCatalogPart(DEFAULT_GRAPH_LED_ID),
    (state: RootState) => state.graph.texts,
    (state: RootState) => state.settings.defaultESeries,
  ],
  (type, led, texts, eSeries): GraphInputs => ({ type, led, texts, eSeries }),
);

export const selectGraph = createSelector([selectGraphInputs], evaluateGraph);

/** Changes on "Reset view" and with every input, including an edit to the LED, which can move the curve. */
export const selectGraphViewKey = createSelector(
  [selectGraphInputs, (state: RootState) => state.graph.viewResetCount],
  (inputs, viewResetCount) => JSON.stringify([inputs, viewResetCount]),
);
