import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { LESSONS } from '@/models/lessons/lessons';

export function LessonNotFoundScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen header={<StackHeader title="Lesson" />}>
      <EmptyState
        title="There is no such lesson"
        message={`The lessons are numbered 1 to ${LESSONS.length}. Check the link, or choose one from the list.`}
      >
        <Button title="See all lessons" onPress={() => router.dismissTo('/learn')} />
      </EmptyState>
    </Screen>
  );
}
