import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING, type ColorToken } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import type { LessonQuestion } from '@/models/lessons/lessonTypes';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

type OptionState = 'unmarked' | 'correct' | 'incorrect';

const OPTION_STYLES: Record<
  OptionState,
  { icon: LucideIcon; foreground: ColorToken; background: ColorToken; labelSuffix: string }
> = {
  unmarked: { icon: Circle, foreground: 'textPrimary', background: 'inputBackground', labelSuffix: '' },
  correct: {
    icon: CircleCheck,
    foreground: 'accent',
    background: 'accentSurface',
    labelSuffix: ', right answer',
  },
  incorrect: {
    icon: CircleX,
    foreground: 'danger',
    background: 'dangerSurface',
    labelSuffix: ', wrong answer',
  },
};

/** The closing question. Choosing any option reveals the answer and its explanation. */
export function QuestionCard({ question }: { question: LessonQuestion }): ReactNode {
  const { prompt, options, answerIndex, explanation } = question;
  const colors = useTheme();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const isAnswered = selectedIndex !== null;
  const verdict = selectedIndex === answerIndex ? 'That’s right' : 'Not quite';
  useAnnouncement(isAnswered ? `${verdict}. ${explanation}` : null);

  function getOptionState(index: number): OptionState {
    if (isAnswered && index === answerIndex) return 'correct';
    return index === selectedIndex ? 'incorrect' : 'unmarked';
  }

  return (
    <Card testID="lesson-question" style={styles.card}>
      <View style={styles.text}>
        <Text role="heading" variant="label" color="accent">
          Check yourself
        </Text>
        <Text variant="section">{protectUnitSpaces(prompt)}</Text>
      </View>
      <View role="radiogroup" style={styles.options}>
        {options.map((option, index) => {
          const { icon: Icon, foreground, background, labelSuffix } = OPTION_STYLES[getOptionState(index)];
          return (
            <Touchable
              key={option}
              role="radio"
              label={option + labelSuffix}
              aria-checked={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
              style={[styles.option, { backgroundColor: colors[background] }]}
            >
              <Icon size={20} color={colors[foreground]} strokeWidth={1.75} />
              <Text variant="bodyStrong" color={foreground} style={styles.optionText}>
                {protectUnitSpaces(option)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {isAnswered && (
        <View accessible style={styles.text}>
          <Text variant="section">{verdict}</Text>
          <Text variant="reading">{protectUnitSpaces(explanation)}</Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card, marginTop: SPACING.small },
  text: { gap: SPACING.tiny },
  options: { gap: SPACING.small },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZES.input,
    padding: SPACING.gap,
    borderRadius: RADII.input,
  },
  optionText: { flex: 1 },
});
