import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, CardSection } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { CoverSpec } from '@/models/lessons/lessonTypes';

import { LessonCover } from './LessonCover';

const COVER: CoverSpec = { kind: 'leds', ledIds: ['5mm-red', '5mm-amber', '5mm-true-green', '5mm-blue'] };

/** Replaces the LessonCard when there is no further lesson to offer. */
export function CourseEndCard({ title }: { title: string }): ReactNode {
  const router = useRouter();
  return (
    <Card isFlush>
      <LessonCover cover={COVER} />
      <CardSection>
        <View>
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text color="textSecondary">Now build something of your own.</Text>
        </View>
        <Button title="Go to the calculators" variant="secondary" onPress={() => router.navigate('/')} />
      </CardSection>
    </Card>
  );
}
