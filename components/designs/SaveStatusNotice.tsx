import type { ReactNode } from 'react';

import { StorageNotice } from '@/components/storage/StorageNotice';
import { Notice } from '@/components/ui/Notice';
import { MAX_DESIGN_COUNT } from '@/constants/inputLimits';
import type { SaveStatus } from '@/hooks/useSaveDesign';

const NOTICES: Record<SaveStatus, ReactNode> = {
  idle: null,
  saving: <Notice tone="info" title="Saving…" />,
  saved: <Notice testID="saved-notice" tone="success" title="Saved" />,
  storageProblem: <StorageNotice storageKey="designs" />,
  limitReached: (
    <Notice
      tone="danger"
      title="No room for another design"
      message={`Ohmlight keeps up to ${MAX_DESIGN_COUNT} designs. Delete one in Saved, then try again.`}
    />
  ),
};

export function SaveStatusNotice({ status }: { status: SaveStatus }): ReactNode {
  return NOTICES[status];
}
