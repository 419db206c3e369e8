import { useMemo } from 'react';

import type { CircuitType } from '@/constants/circuitTypes';
import type { SupplyPreset } from '@/constants/supplyPresets';
import { evaluateForm, type Calculation } from '@/models/calculator/evaluateForm';
import type { FieldName } from '@/models/calculator/fields';
import {
  setFieldText,
  setFormOptions,
  setSupplyPreset,
  type FormOptions,
} from '@/models/store/calculatorsSlice';
import { selectResolvedForm } from '@/models/store/selectors';

import { useAppStore } from './useStore';

interface FormActions {
  setText: (field: FieldName, text: string) => void;
  setOptions: (options: FormOptions) => void;
  setPreset: (preset: SupplyPreset | null) => void;
  /** Bypasses the debounce, for Save and Share. */
  calculateCurrentForm: () => Calculation;
}

export function useFormActions(type: CircuitType): FormActions {
  const store = useAppStore();
  return useMemo(
    () => ({
      setText: (field, text) => store.dispatch(setFieldText({ type, field, text })),
      setOptions: (options) => store.dispatch(setFormOptions({ type, options })),
      setPreset: (preset) => store.dispatch(setSupplyPreset({ type, preset })),
      calculateCurrentForm: () => evaluateForm(selectResolvedForm(store.getState(), type)),
    }),
    [store, type],
  );
}
