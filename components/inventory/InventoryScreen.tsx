import { useState, type ReactNode } from 'react';

import { StorageNotice } from '@/components/storage/StorageNotice';
import { Button } from '@/components/ui/Button';
import { FeedbackBar } from '@/components/ui/FeedbackBar';
import { StackHeader } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useInventoryEditor } from '@/hooks/useInventoryEditor';
import { useAppSelector } from '@/hooks/useStore';
import { DECADES, DEFAULT_DECADE, filterByDecade } from '@/models/inventory/decades';
import { selectReadStatus } from '@/models/store/selectors';

import { AddValuesCard } from './AddValuesCard';
import { DecadeSelector } from './DecadeSelector';
import { InventorySummary } from './InventorySummary';
import { KitSheet } from './KitSheet';
import { ValueGrid } from './ValueGrid';

const TITLE = 'My resistors';

export function InventoryScreen(): ReactNode {
  const isLoading = useAppSelector((state) => selectReadStatus(state, 'settings') === 'loading');
  const inventoryOhms = useAppSelector((state) => state.settings.inventoryOhms);
  const hasWriteFailed = useAppSelector((state) => state.storageStatus.settings.write !== 'saved');
  const editor = useInventoryEditor();
  const [decade, setDecade] = useState(DEFAULT_DECADE);
  const [isKitSheetOpen, setIsKitSheetOpen] = useState(false);

  function addTypedValues(valuesOhms: readonly number[]): void {
    editor.addValues(valuesOhms);
    setDecade(DECADES.find((candidate) => filterByDecade(valuesOhms, candidate).length > 0) ?? decade);
  }

  function addKit(valuesOhms: readonly number[]): void {
    editor.addValues(valuesOhms);
    setIsKitSheetOpen(false);
  }

  if (isLoading) {
    return (
      <Screen header={<StackHeader title={TITLE} />}>
        <LoadingState message="Loading your resistors…" />
      </Screen>
    );
  }

  // In the footer, a failed write is visible at any scroll offset and does not move the grid.
  const footer = (hasWriteFailed || editor.feedback !== null) && (
    <>
      {hasWriteFailed && <StorageNotice storageKey="settings" />}
      {editor.feedback && (
        <FeedbackBar
          message={editor.feedback.message}
          isError={editor.feedback.isError}
          onUndo={editor.feedback.edit && editor.undoEdit}
          onDismiss={editor.dismissFeedback}
        />
      )}
    </>
  );

  return (
    <Screen
      header={
        <StackHeader title={TITLE}>
          <Button title="Add a kit" variant="secondary" size="pill" onPress={() => setIsKitSheetOpen(true)} />
        </StackHeader>
      }
      footer={footer}
    >
      {!hasWriteFailed && <StorageNotice storageKey="settings" />}
      <AddValuesCard inventoryOhms={inventoryOhms} onAdd={addTypedValues} />
      <DecadeSelector inventoryOhms={inventoryOhms} selectedDecade={decade} onSelect={setDecade} />
      <ValueGrid inventoryOhms={inventoryOhms} decade={decade} onToggle={editor.toggleValue} />
      <InventorySummary inventoryOhms={inventoryOhms} onClear={() => editor.removeValues(inventoryOhms)} />
      {isKitSheetOpen && <KitSheet onAdd={addKit} onClose={() => setIsKitSheetOpen(false)} />}
    </Screen>
  );
}
