import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** Can render outside AppProviders, so it uses neither the store nor keyboard-aware scrolling. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen isScrollable={false} hasBottomInset>
      <EmptyState
        title="Something went wrong"
        message="Your saved designs and LEDs are still on this device."
      >
        <Button title="Try again" onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
