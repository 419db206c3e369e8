import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CircuitType } from '@/constants/circuitTypes';
import type { SupplyPreset } from '@/constants/supplyPresets';
import {
  applyFieldText,
  applyLed,
  applySupplyPreset,
  createExampleForm,
  startFormWithLed,
  type CalculatorForm,
} from '@/models/calculator/calculatorForm';
import type { FieldName } from '@/models/calculator/fields';
import { isLedCompatible } from '@/models/led/ledCompatibility';
import type { Led } from '@/models/led/ledSchema';

import { deleteCustomLed } from './customLedsSlice';

type FormAction<Payload> = PayloadAction<{ type: CircuitType } & Payload>;

export type FormOptions = Partial<
  Pick<CalculatorForm, 'parallelMode' | 'rgbConfig' | 'eSeries' | 'layoutSeriesCount' | 'designId'>
>;

const initialState: Record<CircuitType, CalculatorForm> = {
  single: createExampleForm('single'),
  series: createExampleForm('series'),
  parallel: createExampleForm('parallel'),
  matrix: createExampleForm('matrix'),
  rgb: createExampleForm('rgb'),
  array: createExampleForm('array'),
};

export const calculatorsSlice = createSlice({
  name: 'calculators',
  initialState,
  reducers: {
    setFieldText(state, { payload: { type, field, text } }: FormAction<{ field: FieldName; text: string }>) {
      state[type] = applyFieldText(state[type], field, text);
    },
    setFormOptions(state, { payload: { type, options } }: FormAction<{ options: FormOptions }>) {
      Object.assign(state[type], options);
    },
    /** A null `preset` clears the preset and keeps the voltage. */
    setSupplyPreset(state, { payload: { type, preset } }: FormAction<{ preset: SupplyPreset | null }>) {
      if (preset) state[type] = applySupplyPreset(state[type], preset);
      else state[type].supplyPresetId = null;
    },
    /** "Pick LED". A null `led` clears the pick. */
    pickLed(state, { payload: { type, led } }: FormAction<{ led: Led | null }>) {
      if (led === null || isLedCompatible(led, type)) state[type] = applyLed(state[type], led);
    },
    /** "Use in calculator". */
    startWithLed(state, { payload: { type, led } }: FormAction<{ led: Led }>) {
      if (isLedCompatible(led, type)) state[type] = startFormWithLed(state[type], led);
    },
    /** Replaces all inputs of one calculator, for a link or a saved design. */
    loadForm(state, { payload: form }: PayloadAction<CalculatorForm>) {
      state[form.type] = form;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(deleteCustomLed, (state, { payload: ledId }) => {
      for (const form of Object.values(state)) {
        if (form.ledId === ledId) form.ledId = null;
      }
    });
  },
});

export const { setFieldText, setFormOptions, setSupplyPreset, pickLed, startWithLed, loadForm } =
  calculatorsSlice.actions;
