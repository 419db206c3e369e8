import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';

import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  testID?: string;
}

const MAX_COLUMN_COUNT = 3;
const MIN_COLUMN_WIDTH = 96;

/** Labelled values inside a card, in three columns or fewer on a narrow screen and with large text. */
export function StatGrid({ stats }: { stats: readonly Stat[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const gridWidth = useContentWidth() - 2 * SPACING.card;
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.max(1, Math.floor(gridWidth / (MIN_COLUMN_WIDTH * fontScale))),
  );
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value, testID }) => (
        <View key={label} accessible style={{ width: `${Math.floor(100 / columnCount)}%` }}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="rowTitle" testID={testID}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
});
