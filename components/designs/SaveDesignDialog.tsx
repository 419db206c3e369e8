import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { MAX_DESIGN_COUNT } from '@/constants/inputLimits';
import { useAppSelector } from '@/hooks/useStore';
import type { Calculation } from '@/models/calculator/evaluateForm';
import { createDesign } from '@/models/design/designConversion';
import type { Design } from '@/models/design/designSchema';
import { suggestDesignName } from '@/models/design/suggestDesignName';
import { isUnreadable } from '@/models/persistence/storageStatus';
import { selectReadStatus } from '@/models/store/selectors';

import { NameDialog, type NameAction } from './NameDialog';
import { SaveStatusNotice } from './SaveStatusNotice';

interface SaveDesignDialogProps {
  calculation: Calculation;
  /** The reopened design, which Update replaces. */
  openDesign: Design | null;
  onSave: (design: Design) => void;
  onCancel: () => void;
}

export function SaveDesignDialog({
  calculation,
  openDesign,
  onSave,
  onCancel,
}: SaveDesignDialogProps): ReactNode {
  const isReadOnly = useAppSelector((state) => isUnreadable(selectReadStatus(state, 'designs')));
  const isFull = useAppSelector((state) => state.designs.items.length >= MAX_DESIGN_COUNT);

  function submitDesign(name: string, replacedDesign: Design | null): void {
    const updatedAt = new Date().toISOString();
    const { id, createdAt } = replacedDesign ?? { id: randomUUID(), createdAt: updatedAt };
    onSave(createDesign(calculation, { id, name, createdAt, updatedAt }));
  }

  const addAction: NameAction = {
    title: openDesign ? 'Save as new' : 'Save',
    isDisabled: isReadOnly || isFull,
    onSubmit: (name) => submitDesign(name, null),
  };
  const updateAction: NameAction = {
    title: 'Update',
    isDisabled: isReadOnly,
    onSubmit: (name) => submitDesign(name, openDesign),
  };

  return (
    <NameDialog
      title={openDesign ? 'Save changes' : 'Save design'}
      initialName={openDesign?.name ?? suggestDesignName(calculation)}
      primaryAction={openDesign ? updateAction : addAction}
      secondaryAction={openDesign ? addAction : undefined}
      onCancel={onCancel}
    >
      {isReadOnly && <SaveStatusNotice status="storageProblem" />}
      {isFull && <SaveStatusNotice status="limitReached" />}
    </NameDialog>
  );
}
