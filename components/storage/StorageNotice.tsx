import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice, type NoticeProps } from '@/components/ui/Notice';
import type { StorageKey } from '@/constants/storageKeys';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { describeStorageProblem } from '@/models/persistence/describeStorageProblem';
import { saveStoredState } from '@/models/store/saveStoredState';
import { selectHasFailedRead, selectReadStatus } from '@/models/store/selectors';

/** Reports a failed read or write of `storageKey`, with Retry for a write. Renders nothing otherwise. */
export function StorageNotice({
  storageKey,
  style,
}: {
  storageKey: StorageKey;
  style?: NoticeProps['style'];
}): ReactNode {
  const dispatch = useAppDispatch();
  const read = useAppSelector((state) => selectReadStatus(state, storageKey));
  const write = useAppSelector((state) => state.storageStatus[storageKey].write);
  const hasFailedRead = useAppSelector(selectHasFailedRead);
  const problem = describeStorageProblem(storageKey, { read, write }, hasFailedRead);
  if (problem === null) return null;

  return (
    <Notice tone={problem.tone} title={problem.title} message={problem.message} style={style}>
      {problem.canRetry && (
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
