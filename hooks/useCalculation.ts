import { useIsFocused } from 'expo-router';
import debounce from 'lodash/debounce';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';

import type { CircuitType } from '@/constants/circuitTypes';
import { evaluateForm, type Calculation, type ResolvedForm } from '@/models/calculator/evaluateForm';
import { selectResolvedForm } from '@/models/store/selectors';

import { useAppSelector } from './useStore';

const RECALCULATION_WAIT_MS = 50;

/** Returns the current form and its calculation. A keystroke recalculates at once; only bursts coalesce. */
export function useCalculation(type: CircuitType): { resolvedForm: ResolvedForm; calculation: Calculation } {
  // The same calculator can be open in two tabs. The hidden one keeps its last form until it regains focus.
  const isFocused = useIsFocused();
  const resolvedForm = useAppSelector(
    (state) => selectResolvedForm(state, type),
    (previous, next) => previous === next || !isFocused,
  );

  const [debouncedForm, setDebouncedForm] = useState(resolvedForm);
  const scheduleRecalculation = useMemo(
    () =>
      debounce(setDebouncedForm, RECALCULATION_WAIT_MS, {
        leading: true,
        trailing: true,
        maxWait: RECALCULATION_WAIT_MS,
      }),
    [],
  );
  useLayoutEffect(() => {
    scheduleRecalculation(resolvedForm);
  }, [resolvedForm, scheduleRecalculation]);
  useEffect(() => () => scheduleRecalculation.cancel(), [scheduleRecalculation]);

  const calculation = useMemo(() => evaluateForm(debouncedForm), [debouncedForm]);
  return { resolvedForm, calculation };
}
