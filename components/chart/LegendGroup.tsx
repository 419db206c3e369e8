import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { BOARD_COLORS, SPACING } from '@/constants/theme';
import type { LegendEntry } from '@/models/chart/listLegendGroups';

import { ChartText } from './ChartText';
import { SeriesLine } from './SeriesLine';

/** Entries that wrap onto the next line together. */
export function LegendGroup({ entries }: { entries: readonly LegendEntry[] }): ReactNode {
  return (
    <View style={styles.group}>
      {entries.map(({ name, appearance }) => (
        <View key={name} style={styles.entry}>
          <Svg width={16} height={4}>
            <SeriesLine path="M0 2H16" appearance={appearance} />
          </Svg>
          <ChartText color={BOARD_COLORS.label}>{name}</ChartText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACING.small },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
