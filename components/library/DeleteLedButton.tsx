import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { CustomLed } from '@/models/led/ledSchema';
import { isWritable } from '@/models/persistence/storageStatus';
import { deleteCustomLed } from '@/models/store/customLedsSlice';
import { selectReadStatus } from '@/models/store/selectors';

function describeConsequence(designCount: number): string {
  if (designCount === 0) return 'This cannot be undone.';
  return designCount === 1
    ? 'The saved design that uses it keeps its values. This cannot be undone.'
    : `The ${designCount} saved designs that use it keep their values. This cannot be undone.`;
}

function DeleteLedDialog({ led, onClose }: { led: CustomLed; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const designCount = useAppSelector(
    (state) => state.designs.items.filter(({ ledRef }) => ledRef === led.id).length,
  );

  function deleteLed(): void {
    onClose();
    void notificationAsync(NotificationFeedbackType.Warning);
    dispatch(deleteCustomLed(led.id));
  }

  return (
    <Dialog
      title={`Delete “${led.name}”?`}
      message={describeConsequence(designCount)}
      confirmTitle="Delete"
      isDestructive
      onConfirm={deleteLed}
      onCancel={onClose}
    />
  );
}

/** Deletes `led` after a confirmation. */
export function DeleteLedButton({ led }: { led: CustomLed }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const canWrite = useAppSelector((state) => isWritable(selectReadStatus(state, 'customLeds')));

  function openDialog(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        title="Delete LED"
        icon={Trash}
        variant="dangerSecondary"
        disabled={!canWrite}
        onPress={openDialog}
      />
      {isConfirming && <DeleteLedDialog led={led} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
