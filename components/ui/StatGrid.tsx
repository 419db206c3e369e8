import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { CellGrid } from './CellGrid';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  testID?: string;
}

export const COMPACT_STAT_WIDTH = 72;
const REGULAR_STAT_WIDTH = 91;

interface StatGridProps {
  stats: readonly Stat[];
  /** For short labels, three of which fit on a 320 pt screen. */
  isCompact?: boolean;
}

/** Labelled values inside a card, in three columns or fewer on a narrow screen and with large text. */
export function StatGrid({ stats, isCompact }: StatGridProps): ReactNode {
  return (
    <CellGrid
      minCellWidth={isCompact ? COMPACT_STAT_WIDTH : REGULAR_STAT_WIDTH}
      maxColumnCount={3}
      gap={SPACING.small}
    >
      {stats.map(({ label, value, testID }) => (
        <View key={label} accessible>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="rowTitle" testID={testID}>
            {value}
          </Text>
        </View>
      ))}
    </CellGrid>
  );
}
