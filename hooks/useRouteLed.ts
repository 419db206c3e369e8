import { useState } from 'react';

import type { Led } from '@/models/led/ledSchema';
import { selectLed } from '@/models/store/selectors';

import { useAppSelector } from './useStore';

/** Looks `ledId` up, and keeps returning a deleted LED so that its screen can close without changing. */
export function useRouteLed(ledId: string | null): { led: Led | null; isDeleted: boolean } {
  const storedLed = useAppSelector((state) => selectLed(state, ledId));
  const [lastLed, setLastLed] = useState(storedLed);
  if (storedLed !== null && storedLed !== lastLed) setLastLed(storedLed);
  return { led: storedLed ?? lastLed, isDeleted: storedLed === null && lastLed !== null };
}
