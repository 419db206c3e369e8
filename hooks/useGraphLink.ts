import { useRoute } from 'expo-router';
import { useLayoutEffect, useRef } from 'react';

import { showLedCurve } from '@/models/store/graphSlice';

import { useAppDispatch } from './useStore';

/** Shows the I–V curve of the part that the route's `ledRef` names, once for each navigation. */
export function useGraphLink(): void {
  const dispatch = useAppDispatch();
  // Each navigation creates a new `params` object, whereas a tab switch keeps it.
  const params: { ledRef?: unknown } | undefined = useRoute().params;
  const appliedParams = useRef<typeof params>(undefined);

  useLayoutEffect(() => {
    if (typeof params?.ledRef !== 'string' || params === appliedParams.current) return;
    appliedParams.current = params;
    dispatch(showLedCurve(params.ledRef));
  }, [dispatch, params]);
}
