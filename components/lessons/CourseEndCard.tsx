import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HubButton } from '@/components/shell/HubButton';
import { Card, CardSection } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { CoverSpec } from '@/models/lessons/lessonTypes';

import { LessonCover } from './LessonCover';

const COVER: CoverSpec = { kind: 'leds', ledIds: ['5mm-red', '5mm-amber', '5mm-true-green', '5mm-blue'] };

/** Replaces the LessonCard when there is no further lesson to offer. */
export function CourseEndCard({ title }: { title: string }): ReactNode {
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
        <HubButton variant="secondary" />
      </CardSection>
    </Card>
  );
}
