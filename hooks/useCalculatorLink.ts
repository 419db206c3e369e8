import { useRoute } from 'expo-router';
import { useLayoutEffect, useRef } from 'react';

import type { CircuitType } from '@/constants/circuitTypes';
import { hasLinkParams, parseLinkParams, type LinkParams } from '@/models/calculator/parseLinkParams';
import { findLed } from '@/models/led/catalog';
import { loadForm } from '@/models/store/calculatorsSlice';
import { selectReadStatus } from '@/models/store/selectors';

import { useAppSelector, useAppStore } from './useStore';

/** Replaces the calculator's inputs with those in the route's parameters, once for each navigation. */
export function useCalculatorLink(type: CircuitType): void {
  const store = useAppStore();
  // Each navigation creates a new `params` object, so opening the same link again applies it again.
  const params: LinkParams | undefined = useRoute().params;
  const appliedParams = useRef<LinkParams>(undefined);

  const mayNameCustomLed = typeof params?.ledRef === 'string' && findLed(params.ledRef, []) === null;
  const isWaitingForLed = useAppSelector(
    (state) => mayNameCustomLed && selectReadStatus(state, 'customLeds') === 'loading',
  );

  useLayoutEffect(() => {
    if (!params || params === appliedParams.current || !hasLinkParams(params) || isWaitingForLed) return;
    appliedParams.current = params;
    store.dispatch(loadForm(parseLinkParams(type, params, store.getState().customLeds.items)));
  }, [isWaitingForLed, params, store, type]);
}
