import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StorageNotice } from '@/components/storage/StorageNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FeedbackBar } from '@/components/ui/FeedbackBar';
import { TabHeader } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { CIRCUIT_ROUTES } from '@/constants/circuitTypes';
import { SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import { isUnreadable } from '@/models/persistence/storageStatus';
import { selectReadStatus } from '@/models/store/selectors';
import { formatCount } from '@/utils/formatQuantity';

import { DesignList } from './DesignList';

function NoDesignsState(): ReactNode {
  const router = useRouter();
  const readStatus = useAppSelector((state) => selectReadStatus(state, 'designs'));
  const lastCalculator = useAppSelector((state) => state.settings.lastCalculator);

  if (readStatus === 'loading') return <LoadingState message="Loading your designs…" />;
  return (
    <EmptyState
      title={
        isUnreadable(readStatus)
          ? 'The calculators still work'
          : 'No saved designs yet — save one from any calculator'
      }
    >
      <Button
        title="Open a calculator"
        onPress={() => router.navigate(CIRCUIT_ROUTES[lastCalculator ?? 'single'])}
      />
    </EmptyState>
  );
}

export function SavedScreen(): ReactNode {
  const designs = useAppSelector((state) => state.designs.items);
  const hasDesigns = designs.length > 0;
  const { deletedCount, deleteWithUndo, undoLastDelete, clearUndoHistory } = useUndoableDelete();
  return (
    <Screen
      isScrollable={!hasDesigns}
      header={<TabHeader title="Saved" />}
      footer={
        deletedCount > 0 && (
          <FeedbackBar
            message={`${formatCount(deletedCount, 'design')} deleted`}
            onUndo={undoLastDelete}
            onDismiss={clearUndoHistory}
          />
        )
      }
    >
      <StorageNotice storageKey="designs" style={hasDesigns && styles.noticeAboveList} />
      {hasDesigns ? <DesignList designs={designs} onDelete={deleteWithUndo} /> : <NoDesignsState />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  noticeAboveList: { marginHorizontal: SPACING.screen, marginBottom: SPACING.gap },
});
