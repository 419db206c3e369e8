import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { CircuitType } from '@/constants/circuitTypes';
import { selectReadStatus } from '@/models/store/selectors';
import { setLastCalculator } from '@/models/store/settingsSlice';

import { useAppDispatch, useAppSelector } from './useStore';

/** Records `type` once the settings have been read. An earlier change would be replaced by the stored value. */
export function useRecordLastCalculator(type: CircuitType): void {
  const dispatch = useAppDispatch();
  const isLoading = useAppSelector((state) => selectReadStatus(state, 'settings') === 'loading');

  useFocusEffect(
    useCallback(() => {
      if (!isLoading && type !== 'array') dispatch(setLastCalculator(type));
    }, [dispatch, isLoading, type]),
  );
}
