import { useCallback } from 'react';

import type { Led } from '@/models/led/ledSchema';
import type { PickerTarget } from '@/models/led/pickerTarget';
import { pickLed } from '@/models/store/calculatorsSlice';
import { selectGraphInputs } from '@/models/store/graphSelectors';
import { setGraphLed } from '@/models/store/graphSlice';
import { selectResolvedForm } from '@/models/store/selectors';

import { useGoBack } from './useGoBack';
import { useAppDispatch, useAppSelector } from './useStore';

interface LedPick {
  pickedLedId: string | null;
  /** A null `led` clears a calculator's pick. The function is stable, so list rows stay memoised. */
  pickAndClose: (led: Led | null) => void;
}

export function useLedPick(target: PickerTarget): LedPick {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const pickedLedId = useAppSelector((state) =>
    target === 'graph'
      ? selectGraphInputs(state).led.id
      : (selectResolvedForm(state, target).led?.id ?? null),
  );

  const pickAndClose = useCallback(
    (led: Led | null) => {
      if (target !== 'graph') dispatch(pickLed({ type: target, led }));
      else if (led) dispatch(setGraphLed(led.id));
      goBack();
    },
    [dispatch, goBack, target],
  );
  return { pickedLedId, pickAndClose };
}
