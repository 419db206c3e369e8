import { useRouter } from 'expo-router';

import { CIRCUIT_ROUTES, type CircuitType } from '@/constants/circuitTypes';
import { setFormOptions } from '@/models/store/calculatorsSlice';

import { useAppDispatch } from './useStore';

/** Opens a calculator with its last inputs but no reopened design, so that Save cannot overwrite one. */
export function useOpenFromHub(): (type: CircuitType) => void {
  const dispatch = useAppDispatch();
  const router = useRouter();
  return (type) => {
    dispatch(setFormOptions({ type, options: { designId: null } }));
    router.navigate(CIRCUIT_ROUTES[type]);
  };
}
