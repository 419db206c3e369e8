import { MAX_DESIGN_COUNT } from '@/constants/inputLimits';
import type { Design } from '@/models/design/designSchema';
import { isWritable } from '@/models/persistence/storageStatus';

import type { AppThunk } from './createAppStore';
import { upsertDesign } from './designsSlice';
import { saveStoredState } from './saveStoredState';
import { selectDesign, selectReadStatus } from './selectors';

/** `accepted`: the design is in memory, and the `designs` write status tells whether it is also stored. */
export type SaveOutcome = 'accepted' | 'unreadable' | 'limitReached';

/** Adds or replaces `design`. Waits for the stored designs to be read first, so that it never overwrites them. */
export function saveDesign(design: Design): AppThunk<Promise<SaveOutcome>> {
  return async (dispatch, getState, { waitForRead }) => {
    await waitForRead('designs');
    const state = getState();
    if (!isWritable(selectReadStatus(state, 'designs'))) return 'unreadable';
    if (state.designs.items.length >= MAX_DESIGN_COUNT && selectDesign(state, design.id) === null)
      return 'limitReached';

    dispatch(upsertDesign(design));
    await dispatch(saveStoredState('designs'));
    return 'accepted';
  };
}
