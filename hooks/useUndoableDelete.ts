import { impactAsync } from 'expo-haptics';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Design } from '@/models/design/designSchema';
import { deleteDesign, upsertDesign } from '@/models/store/designsSlice';

import { useAppDispatch } from './useStore';

interface UndoableDelete {
  deletedCount: number;
  deleteWithUndo: (design: Design) => void;
  undoLastDelete: () => void;
  clearUndoHistory: () => void;
}

/** Deletes designs at once, and can restore them, latest first, until the screen loses focus. */
export function useUndoableDelete(): UndoableDelete {
  const dispatch = useAppDispatch();
  const [deletedDesigns, setDeletedDesigns] = useState<Design[]>([]);
  const clearUndoHistory = useCallback(() => setDeletedDesigns([]), []);
  useFocusEffect(useCallback(() => clearUndoHistory, [clearUndoHistory]));

  const deleteWithUndo = useCallback(
    (design: Design) => {
      void impactAsync();
      // The keyboard would cover Undo.
      Keyboard.dismiss();
      dispatch(deleteDesign(design.id));
      setDeletedDesigns((designs) => [...designs, design]);
    },
    [dispatch],
  );

  function undoLastDelete(): void {
    const design = deletedDesigns.at(-1);
    if (design) dispatch(upsertDesign(design));
    setDeletedDesigns(deletedDesigns.slice(0, -1));
  }

  return { deletedCount: deletedDesigns.length, deleteWithUndo, undoLastDelete, clearUndoHistory };
}
