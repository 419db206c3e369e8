import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SplitRow } from '@/components/ui/Row';
import { SPACING } from '@/constants/theme';
import type { FigureBar } from '@/models/lessons/lessonTypes';

import { BoardText, FigureBoard } from './FigureBoard';

function sumSegments({ segments }: FigureBar): number {
  return segments.reduce((sum, { value }) => sum + value, 0);
}

export function BarsFigure({ bars }: { bars: readonly FigureBar[] }): ReactNode {
  const maxTotal = Math.max(...bars.map(sumSegments));
  const descriptions = bars.map(({ title, valueText }) => `${title}: ${valueText}`);
  return (
    <FigureBoard label={`Bar chart. ${descriptions.join('. ')}.`}>
      {bars.map(({ title, valueText, segments }) => (
        <View key={title}>
          <SplitRow>
            <BoardText>{title}</BoardText>
            <BoardText isSecondary>{valueText}</BoardText>
          </SplitRow>
          <View style={styles.bar}>
            {segments.map(({ value, color }, index) => (
              <View key={index} style={{ width: `${(100 * value) / maxTotal}%` }}>
                <View style={[styles.segment, { backgroundColor: color }]} />
              </View>
            ))}
          </View>
        </View>
      ))}
    </FigureBoard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginTop: SPACING.tiny, marginHorizontal: -1.5 },
  segment: { height: 20, marginHorizontal: 1.5, borderRadius: 5 },
});
