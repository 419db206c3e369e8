import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { FONT_FAMILIES, SPACING } from '@/constants/theme';
import type { CalculationStep } from '@/models/lessons/lessonText';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

export function CalculationCard({ steps }: { steps: readonly CalculationStep[] }): ReactNode {
  return (
    <Card isFlush>
      {steps.map(({ title, expression, result }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <View accessible style={[styles.step, title === undefined && styles.untitledStep]}>
            {title !== undefined && (
              <Text variant="detail" color="textSecondary">
                {protectUnitSpaces(title)}
              </Text>
            )}
            <Text variant="section" style={styles.expression}>
              {protectUnitSpaces(expression)}
              <Text variant="section" color="accent">
                {protectUnitSpaces(result)}
              </Text>
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { gap: 2, paddingHorizontal: SPACING.card, paddingVertical: 10 },
  untitledStep: { alignItems: 'center', paddingVertical: SPACING.card },
  expression: { fontFamily: FONT_FAMILIES.medium },
});
