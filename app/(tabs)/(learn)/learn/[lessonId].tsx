import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LessonNotFoundScreen } from '@/components/lessons/LessonNotFoundScreen';
import { LessonScreen } from '@/components/lessons/LessonScreen';
import { findLesson } from '@/models/lessons/lessons';

export default function LessonRoute(): ReactNode {
  const lesson = findLesson(Number(useLocalSearchParams().lessonId));
  return lesson ? <LessonScreen key={lesson.id} lesson={lesson} /> : <LessonNotFoundScreen />;
}
