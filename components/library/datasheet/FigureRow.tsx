import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ColumnRow } from '@/components/ui/Row';
import type { Stat } from '@/components/ui/StatGrid';
import { Text } from '@/components/ui/Text';

export const MIN_FIGURE_WIDTH = 72;

/** Three related figures. Unlike in a StatGrid, they share one line on a 320 pt screen. */
export function FigureRow({ figures }: { figures: readonly Stat[] }): ReactNode {
  return (
    <ColumnRow minColumnWidth={MIN_FIGURE_WIDTH}>
      {figures.map(({ label, value, testID }) => (
        <View key={label} accessible>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="rowTitle" testID={testID}>
            {value}
          </Text>
        </View>
      ))}
    </ColumnRow>
  );
}
