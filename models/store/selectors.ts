import { createSelector } from '@reduxjs/toolkit';

import type { CircuitType } from '@/constants/circuitTypes';
import type { StorageKey } from '@/constants/storageKeys';
import { resolveForm } from '@/models/calculator/evaluateForm';
import type { Design } from '@/models/design/designSchema';
import { findLed } from '@/models/led/catalog';
import { isLedCompatible } from '@/models/led/ledCompatibility';
import type { Led } from '@/models/led/ledSchema';
import type { ReadStatus } from '@/models/persistence/storageStatus';

import type { RootState } from './rootState';

/** Stays `loading` until the slice holds the stored state. */
export function selectReadStatus(state: RootState, key: StorageKey): ReadStatus {
  return state[key]._persist?.rehydrated ? state.storageStatus[key].read : 'loading';
}

export function selectLed(state: RootState, ledId: string | null): Led | null {
  return findLed(ledId, state.customLeds.items);
}

export function selectDesign(state: RootState, designId: string | null): Design | null {
  if (designId === null) return null;
  return state.designs.items.find(({ id }) => id === designId) ?? null;
}

// Editing a custom LED can make it incompatible with a calculator or design that refers to it.
function selectPickedLed(state: RootState, type: CircuitType): Led | null {
  const led = selectLed(state, state.calculators[type].ledId);
  return led && isLedCompatible(led, type) ? led : null;
}

export const selectResolvedForm = createSelector(
  [
    (state: RootState, type: CircuitType) => state.calculators[type],
    selectPickedLed,
    (state: RootState) => state.settings.defaultESeries,
  ],
  resolveForm,
);

/** Lists the `ledRef` values that name no LED. Empty unless `customLeds` was read in full. */
export function selectDanglingLedIds(state: RootState): string[] {
  if (selectReadStatus(state, 'customLeds') !== 'loaded') return [];
  const referencedIds = new Set(state.designs.items.flatMap(({ ledRef }) => ledRef ?? []));
  return [...referencedIds].filter((ledId) => selectLed(state, ledId) === null);
}

export function selectHasFailedRead(state: RootState): boolean {
  return Object.values(state.storageStatus).some(({ read }) => read === 'failed');
}
