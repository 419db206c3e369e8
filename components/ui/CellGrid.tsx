import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';

interface CellGridProps extends ViewProps {
  /** At the default text size. Larger text raises it, which gives fewer columns. */
  minCellWidth: number;
  maxColumnCount: number;
  gap: number;
}

/** Equal cells in aligned columns inside a card. Unlike ColumnRow, it does not stretch an incomplete last row. */
export function CellGrid({
  minCellWidth,
  maxColumnCount,
  gap,
  children,
  ...viewProps
}: CellGridProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const gridWidth = useContentWidth() - 2 * SPACING.card + gap;
  const columnCount = Math.min(
    maxColumnCount,
    Math.max(1, Math.floor(gridWidth / (minCellWidth * fontScale + gap))),
  );
  // Slightly under 100% in total, so that rounding never wraps the last column.
  const cellStyle = { width: `${99.9 / columnCount}%`, padding: gap / 2 } as const;
  return (
    <View {...viewProps} style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={cellStyle}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
