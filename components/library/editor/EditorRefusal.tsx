import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/useGoBack';

/** Replaces the form when its result could not be stored. */
export function EditorRefusal({ title, message }: { title: string; message: string }): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen hasBottomInset header={<StackHeader title="New LED" isModal />}>
      <EmptyState title={title} message={message}>
        <Button title="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
