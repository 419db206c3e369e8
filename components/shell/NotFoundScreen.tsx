import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

import { HubButton } from './HubButton';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Not found" />}>
      <EmptyState
        title="This link leads nowhere"
        message="Ohmlight has no such screen. Check the link, or start from a calculator."
      >
        <HubButton />
      </EmptyState>
    </Screen>
  );
}
