import { selectionAsync } from 'expo-haptics';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { listNewValues } from '@/models/inventory/listNewValues';
import { formatResistance } from '@/models/resistor/formatResistance';
import { STANDARD_OHMS } from '@/models/resistor/standardValues';
import { setInventory } from '@/models/store/settingsSlice';

import { useAppStore } from './useStore';

const MAX_NAMED_VALUE_COUNT = 4;

interface InventoryFeedback {
  message: string;
  isError?: boolean;
  /** The edit that Undo reverts. A delta, not a snapshot, so that Undo keeps edits made in another tab. */
  edit?: InventoryEdit;
}

interface InventoryEdit {
  addedOhms?: readonly number[];
  removedOhms?: readonly number[];
}

interface InventoryEditor {
  feedback: InventoryFeedback | null;
  /** Adds all of `valuesOhms`, or none when they exceed the limit. */
  addValues: (valuesOhms: readonly number[]) => void;
  removeValues: (valuesOhms: readonly number[]) => void;
  /** Its identity is stable, so that memoised grid cells skip rendering. */
  toggleValue: (ohms: number) => void;
  undoEdit: () => void;
  dismissFeedback: () => void;
}

function summarizeValues(valuesOhms: readonly number[]): string {
  if (valuesOhms.length > MAX_NAMED_VALUE_COUNT) return `${valuesOhms.length} values`;
  return valuesOhms.map(formatResistance).join(', ');
}

/** Edits `settings.inventoryOhms` and reports the outcome of the latest edit. */
export function useInventoryEditor(): InventoryEditor {
  const store = useAppStore();
  const [feedback, setFeedback] = useState<InventoryFeedback | null>(null);

  /** Returns the values that `edit` added, or null after reporting that they exceed the limit. */
  const applyEdit = useCallback(
    ({ addedOhms = [], removedOhms = [] }: InventoryEdit): number[] | null => {
      const keptOhms = store.getState().settings.inventoryOhms.filter((ohms) => !removedOhms.includes(ohms));
      const newValues = listNewValues(keptOhms, addedOhms);
      if (!newValues.isValid) {
        setFeedback({ message: newValues.message, isError: true });
        return null;
      }
      store.dispatch(setInventory([...keptOhms, ...newValues.value]));
      setFeedback(null);
      return newValues.value;
    },
    [store],
  );

  function addValues(valuesOhms: readonly number[]): void {
    const addedOhms = applyEdit({ addedOhms: valuesOhms });
    if (addedOhms === null) return;
    setFeedback(
      addedOhms.length > 0
        ? { message: `Added ${summarizeValues(addedOhms)}`, edit: { addedOhms } }
        : { message: `Already in stock: ${summarizeValues(valuesOhms)}` },
    );
  }

  const removeValues = useCallback(
    (removedOhms: readonly number[]) => {
      // The keyboard would cover Undo.
      Keyboard.dismiss();
      applyEdit({ removedOhms });
      setFeedback({ message: `Removed ${summarizeValues(removedOhms)}`, edit: { removedOhms } });
    },
    [applyEdit],
  );

  const toggleValue = useCallback(
    (ohms: number) => {
      void selectionAsync();
      if (!store.getState().settings.inventoryOhms.includes(ohms)) applyEdit({ addedOhms: [ohms] });
      else if (STANDARD_OHMS.E24.includes(ohms)) applyEdit({ removedOhms: [ohms] });
      // The cell of a value outside E24 disappears, so its removal offers Undo.
      else removeValues([ohms]);
    },
    [applyEdit, removeValues, store],
  );

  return {
    feedback,
    addValues,
    removeValues,
    toggleValue,
    undoEdit: () =>
      applyEdit({ addedOhms: feedback?.edit?.removedOhms, removedOhms: feedback?.edit?.addedOhms }),
    dismissFeedback: () => setFeedback(null),
  };
}
