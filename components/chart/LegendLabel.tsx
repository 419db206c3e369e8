import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { BOARD_COLORS, SPACING } from '@/constants/theme';
import type { LegendEntry } from '@/models/chart/listLegendEntries';

import { ChartText } from './ChartText';
import { SeriesLine } from './SeriesLine';

export function LegendLabel({ name, appearance }: LegendEntry): ReactNode {
  return (
    <View style={styles.entry}>
      <Svg width={16} height={4}>
        <SeriesLine path="M0 2H16" appearance={appearance} />
      </Svg>
      <ChartText color={BOARD_COLORS.label}>{name}</ChartText>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
