import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { StorageNotice } from '@/components/storage/StorageNotice';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLessonScroll } from '@/hooks/useLessonScroll';
import { useProgressResetCount } from '@/hooks/useProgressResetCount';
import { findLesson, LESSONS } from '@/models/lessons/lessons';
import type { Lesson } from '@/models/lessons/lessonTypes';

import { CourseEndCard } from './CourseEndCard';
import { LessonCard } from './LessonCard';
import { LessonMarkdown } from './markdown/LessonMarkdown';
import { PositionBar } from './PositionBar';
import { QuestionCard } from './QuestionCard';

function LessonReader({ lesson }: { lesson: Lesson }): ReactNode {
  const router = useRouter();
  const { scrollViewProps, positionPct } = useLessonScroll(lesson.id);
  const nextLesson = findLesson(lesson.id + 1);

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <StackHeader title={`Lesson ${lesson.id} of ${LESSONS.length}`} />
          <PositionBar positionPct={positionPct} />
        </>
      }
    >
      <ScrollView testID="lesson-scroll-view" contentContainerStyle={styles.content} {...scrollViewProps}>
        <Text role="heading" variant="title">
          {lesson.title}
        </Text>
        <LessonMarkdown lesson={lesson} />
        <QuestionCard question={lesson.question} />
        <StorageNotice storageKey="progress" />
        {nextLesson ? (
          <LessonCard
            overline="Next lesson"
            lesson={nextLesson}
            onPress={() => router.replace(`/learn/${nextLesson.id}`)}
          />
        ) : (
          <CourseEndCard title="That was the last lesson" />
        )}
      </ScrollView>
    </Screen>
  );
}

export function LessonScreen({ lesson }: { lesson: Lesson }): ReactNode {
  // A reset remounts the reader at the top. Its old scroll offset would otherwise be recorded again.
  return <LessonReader key={useProgressResetCount()} lesson={lesson} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.screen, padding: SPACING.screen, paddingBottom: SPACING.large },
});
