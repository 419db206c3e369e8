import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { describeLessonStatus } from '@/models/lessons/courseProgress';
import type { Lesson } from '@/models/lessons/lessonTypes';

import { ProgressRing } from './ProgressRing';

interface LessonRowProps {
  lesson: Lesson;
  readPct: number;
}

export const LessonRow = memo(function LessonRow({ lesson, readPct }: LessonRowProps): ReactNode {
  const router = useRouter();
  const { id, title, summary } = lesson;
  const status = describeLessonStatus(lesson, readPct);
  return (
    <ListRow
      testID="lesson-row"
      title={title}
      subtitle={`${status} · ${summary}`}
      label={`Lesson ${id}, ${title}, ${status}, ${summary}`}
      leading={<ProgressRing lessonId={id} readPct={readPct} />}
      onPress={() => router.navigate(`/learn/${id}`)}
    />
  );
});
