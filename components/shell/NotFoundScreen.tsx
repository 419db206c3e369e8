import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen header={<StackHeader title="Not found" />}>
      <EmptyState
        title="This link leads nowhere"
        message="Ohmlight has no such screen. Check the link, or start from a calculator."
      >
        <Button title="Go to the calculators" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
