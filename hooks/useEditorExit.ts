import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { useLinkBlocker } from './useLinkBlocker';

// iOS cannot dismiss a modal screen until a Dialog above it has finished fading out.
const DIALOG_DISMISSAL_MS = Platform.OS === 'ios' ? 450 : 0;

interface EditorStatus {
  hasUnsavedChanges: boolean;
  isSaved: boolean;
  isDeleted: boolean;
}

interface EditorExit {
  isClosing: boolean;
  isConfirmingDiscard: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

/** Calls `onClose` after a save, a delete or a confirmed discard. Close and Android back ask before discarding. */
export function useEditorExit(
  { hasUnsavedChanges, isSaved, isDeleted }: EditorStatus,
  onClose: () => void,
): EditorExit {
  const [discardStep, setDiscardStep] = useState<'none' | 'confirming' | 'confirmed'>('none');
  const isClosing = isSaved || isDeleted || discardStep === 'confirmed';

  useLinkBlocker(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges && !isClosing, () => {
    Keyboard.dismiss();
    setDiscardStep('confirming');
  });

  const closeEditor = useEffectEvent(onClose);
  useEffect(() => {
    if (!isClosing) return;
    const timeoutId = setTimeout(() => closeEditor(), isSaved ? 0 : DIALOG_DISMISSAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isClosing, isSaved]);

  return {
    isClosing,
    isConfirmingDiscard: discardStep === 'confirming',
    confirmDiscard: () => setDiscardStep('confirmed'),
    cancelDiscard: () => setDiscardStep('none'),
  };
}
