import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Board } from '@/components/ui/Board';
import { Text } from '@/components/ui/Text';
import { BOARD_COLORS, SPACING } from '@/constants/theme';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

/** Replaces the chart and says why nothing is plotted. It scrolls when large text overflows it. */
export function EmptyChart({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Board testID="empty-chart" style={styles.board}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ChartSpline size={36} strokeWidth={1.5} color={BOARD_COLORS.unlitSymbol} />
        <Text variant="section" style={[styles.text, styles.title]}>
          {title}
        </Text>
        <Text style={[styles.text, styles.message]}>{protectUnitSpaces(message)}</Text>
      </ScrollView>
    </Board>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: SPACING.screen },
  text: { maxWidth: 288, textAlign: 'center' },
  title: { color: BOARD_COLORS.label },
  message: { color: BOARD_COLORS.secondaryLabel },
});
