import { useRouter } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { StorageNotice } from '@/components/storage/StorageNotice';
import { Card, Divider } from '@/components/ui/Card';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { countReadLessons, findLessonToContinue } from '@/models/lessons/courseProgress';
import { LESSONS } from '@/models/lessons/lessons';
import { getReadPct } from '@/models/lessons/readingProgress';

import { CourseEndCard } from './CourseEndCard';
import { LessonCard } from './LessonCard';
import { LessonRow } from './LessonRow';

export function LearnScreen(): ReactNode {
  const router = useRouter();
  const progressItems = useAppSelector((state) => state.progress.items);
  const currentLesson = findLessonToContinue(progressItems);

  return (
    <Screen
      header={
        <TabHeader title="Learn">
          <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {countReadLessons(progressItems)} of {LESSONS.length} read
          </Text>
        </TabHeader>
      }
    >
      <StorageNotice storageKey="progress" />
      {currentLesson ? (
        <LessonCard
          overline={progressItems.length === 0 ? 'Start reading' : 'Continue reading'}
          lesson={currentLesson}
          readPct={getReadPct(progressItems, currentLesson.id)}
          onPress={() => router.navigate(`/learn/${currentLesson.id}`)}
        />
      ) : (
        <CourseEndCard title="You have read every lesson" />
      )}
      <Card isFlush>
        {LESSONS.map((lesson, index) => (
          <Fragment key={lesson.id}>
            {index > 0 && <Divider />}
            <LessonRow lesson={lesson} readPct={getReadPct(progressItems, lesson.id)} />
          </Fragment>
        ))}
      </Card>
    </Screen>
  );
}
