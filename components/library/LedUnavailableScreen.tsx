import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { StorageNotice } from '@/components/storage/StorageNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/hooks/useStore';
import { selectReadStatus } from '@/models/store/selectors';

/** Shows progress while the custom LEDs load, and afterwards that the requested LED does not exist. */
export function LedUnavailableScreen({ isModal = false }: { isModal?: boolean }): ReactNode {
  const router = useRouter();
  const isLoading = useAppSelector((state) => selectReadStatus(state, 'customLeds') === 'loading');
  return (
    <Screen
      hasBottomInset={isModal}
      header={<StackHeader title={isLoading ? 'My LEDs' : 'LED not found'} isModal={isModal} />}
    >
      <StorageNotice storageKey="customLeds" />
      {isLoading ? (
        <LoadingState message="Loading your LEDs" />
      ) : (
        <EmptyState
          title="This LED is not in the library"
          message="It may have been deleted, or added on another device."
        >
          <Button title="Browse the library" onPress={() => router.dismissTo('/library')} />
        </EmptyState>
      )}
    </Screen>
  );
}
