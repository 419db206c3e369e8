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

/** Labelled values inside a card, in three columns or fewer on a narrow screen and with large text. */
export function StatGrid({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <CellGrid minCellWidth={91} maxColumnCount={3} gap={SPACING.small}>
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
