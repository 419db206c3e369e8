import { useIsFocused } from 'expo-router';
import debounce from 'lodash/debounce';
import { useLayoutEffect, useMemo, useState } from 'react';

import type { CircuitType } from '@/constants/circuitTypes';
import { evaluateForm, type Calculation, type ResolvedForm } from '@/models/calculator/evaluateForm';
import { selectResolvedForm } from '@/models/store/selectors';

import { useAppStore } from './useStore';

const RECALCULATION_WAIT_MS = 50;
const DEBOUNCE_OPTIONS = { leading: true, trailing: true, maxWait: RECALCULATION_WAIT_MS };

/** Returns the current form and its calculation. A keystroke updates both in one commit; only bursts coalesce. */
export function useCalculation(type: CircuitType): { resolvedForm: ResolvedForm; calculation: Calculation } {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [resolvedForm, setResolvedForm] = useState(() => selectResolvedForm(store.getState(), type));
  const [debouncedForm, setDebouncedForm] = useState(resolvedForm);

  useLayoutEffect(() => {
    const scheduleRecalculation = debounce(setDebouncedForm, RECALCULATION_WAIT_MS, DEBOUNCE_OPTIONS);
    let previousForm: ResolvedForm | null = null;

    function readForm(): void {
      const form = selectResolvedForm(store.getState(), type);
      if (form === previousForm) return;
      previousForm = form;
      setResolvedForm(form);
      scheduleRecalculation(form);
    }

    readForm();
    // The same calculator can be open in two tabs. The hidden one reads the form when it regains focus.
    const unsubscribe = isFocused ? store.subscribe(readForm) : null;
    return () => {
      unsubscribe?.();
      scheduleRecalculation.cancel();
    };
  }, [isFocused, store, type]);

  const calculation = useMemo(() => evaluateForm(debouncedForm), [debouncedForm]);
  return { resolvedForm, calculation };
}
