import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { StorageKey } from '@/constants/storageKeys';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { describeStorageProblem } from '@/models/persistence/describeStorageProblem';
import { saveStoredState } from '@/models/store/saveStoredState';
import { selectReadStatus } from '@/models/store/selectors';

/** Reports a failed read or write of `storageKey`, with Retry for a write. Renders nothing otherwise. */
export function StorageNotice({ storageKey }: { storageKey: StorageKey }): ReactNode {
  const dispatch = useAppDispatch();
  const read = useAppSelector((state) => selectReadStatus(state, storageKey));
  const write = useAppSelector((state) => state.storageStatus[storageKey].write);
  const problem = describeStorageProblem(storageKey, { read, write });
  if (problem === null) return null;

  return (
    <Notice tone={problem.tone} title={problem.title} message={problem.message}>
      {write === 'failed' && (
        <Button
          title="Retry"
          icon={RotateCw}
          variant="danger"
          size="pill"
          onPress={() => void dispatch(saveStoredState(storageKey))}
        />
      )}
    </Notice>
  );
}
