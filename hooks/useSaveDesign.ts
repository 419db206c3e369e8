import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';

import type { Design } from '@/models/design/designSchema';
import { saveDesign, type SaveOutcome } from '@/models/store/saveDesign';

import { useAppDispatch, useAppSelector } from './useStore';

const CONFIRMATION_DURATION_MS = 4000;

export type SaveStatus = 'idle' | 'saving' | 'saved' | 'storageProblem' | 'limitReached';

function getSaveStatus(progress: SaveOutcome | 'idle' | 'saving', isWritten: boolean): SaveStatus {
  if (progress === 'accepted') return isWritten ? 'saved' : 'storageProblem';
  return progress === 'unreadable' ? 'storageProblem' : progress;
}

/** Saves a design. The status is `saved` only after the write, or a later Retry, has succeeded. */
export function useSaveDesign(): { saveStatus: SaveStatus; submitDesign: (design: Design) => void } {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<SaveOutcome | 'idle' | 'saving'>('idle');
  const isWritten = useAppSelector((state) => state.storageStatus.designs.write === 'saved');
  const saveStatus = getSaveStatus(progress, isWritten);

  useEffect(() => {
    if (saveStatus !== 'saved') return;
    void notificationAsync(NotificationFeedbackType.Success);
    const timeoutId = setTimeout(() => setProgress('idle'), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [saveStatus]);

  function submitDesign(design: Design): void {
    setProgress('saving');
    void dispatch(saveDesign(design)).then(setProgress);
  }

  return { saveStatus, submitDesign };
}
