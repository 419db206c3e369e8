import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CardSection } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Lesson } from '@/models/lessons/lessonTypes';

import { LessonCover } from './LessonCover';

interface LessonCardProps {
  /** The text above the lesson's title, such as "Continue reading". */
  overline: string;
  lesson: Lesson;
  /** Above 0, adds a progress bar. */
  readPct?: number;
  onPress: () => void;
}

export function LessonCard({ overline, lesson, readPct = 0, onPress }: LessonCardProps): ReactNode {
  const colors = useTheme();
  return (
    <Touchable label={`${overline}, ${lesson.title}`} onPress={onPress}>
      <Card isFlush>
        <LessonCover cover={lesson.cover} />
        <CardSection>
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <Text variant="label" color="accent">
                {overline}
              </Text>
              <Text variant="section">{lesson.title}</Text>
            </View>
            <Icon icon={ChevronRight} size={19} color="textSecondary" />
          </View>
          {readPct > 0 && (
            <View style={[styles.bar, { backgroundColor: colors.border }]}>
              <View style={[styles.bar, { width: `${readPct}%`, backgroundColor: colors.accent }]} />
            </View>
          )}
        </CardSection>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  titles: { flex: 1 },
  bar: { height: 5, borderRadius: RADII.pill },
});
