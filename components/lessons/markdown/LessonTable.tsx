import { Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useTheme } from '@/hooks/useTheme';

// At the default text size. Below this width for each column, words would break.
const MIN_COLUMN_WIDTH = 88;

// Added to each column's character count, so that a column of short values keeps a margin.
const COLUMN_PADDING_CHARACTERS = 6;

function calculateColumnFlex(rows: readonly string[][], columnIndex: number): number {
  return COLUMN_PADDING_CHARACTERS + Math.max(...rows.map((cells) => cells[columnIndex]?.length ?? 0));
}

/** The first of `rows` holds the headings. With large text, each row becomes a list of labelled values. */
export function LessonTable({ rows }: { rows: readonly string[][] }): ReactNode {
  const colors = useTheme();
  const { fontScale } = useWindowDimensions();
  const [headings = [], ...bodyRows] = rows;
  const hasColumns = useContentWidth() >= headings.length * MIN_COLUMN_WIDTH * fontScale;

  function renderCells(cells: string[], variant: 'label' | 'body'): ReactNode {
    return cells.map((cell, index) => (
      <Text
        key={index}
        variant={variant}
        style={[{ flex: calculateColumnFlex(rows, index) }, index > 0 && styles.valueCell]}
      >
        {cell}
      </Text>
    ));
  }

  return (
    <Card isFlush testID="lesson-table">
      {hasColumns && (
        <View aria-hidden style={[styles.row, { backgroundColor: colors.inputBackground }]}>
          {renderCells(headings, 'label')}
        </View>
      )}
      {bodyRows.map((cells, rowIndex) => {
        const labeledCells = cells.map((cell, index) => `${headings[index]}: ${cell}`);
        return (
          <Fragment key={rowIndex}>
            {rowIndex > 0 && <Divider />}
            <View accessible aria-label={labeledCells.join(', ')} style={styles.row}>
              {hasColumns ? (
                renderCells(cells, 'body')
              ) : (
                <Text style={styles.stackedCells}>{labeledCells.join('\n')}</Text>
              )}
            </View>
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.card, paddingVertical: 9 },
  stackedCells: { flex: 1 },
  valueCell: { textAlign: 'right' },
});
