import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

/** Puts its children at the two ends of a line, and wraps them when they do not fit. */
export function SplitRow({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.splitRow, style]} {...viewProps} />;
}

interface ColumnRowProps {
  /** At the default text size. Larger text raises it, so the columns wrap sooner. */
  minColumnWidth: number;
  /** The number of columns that each child covers. Defaults to 1. */
  spans?: readonly number[];
  children: ReactNode;
}

/** Gives each child an equal share of a line, and wraps below `minColumnWidth`. */
export function ColumnRow({ minColumnWidth, spans, children }: ColumnRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.columnRow}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => {
          const span = spans?.[index] ?? 1;
          const flexBasis = span * minColumnWidth * fontScale + (span - 1) * SPACING.small;
          return (
            <View key={child.key} style={{ flexBasis, flexGrow: span, flexShrink: 1 }}>
              {child}
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  columnRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});
