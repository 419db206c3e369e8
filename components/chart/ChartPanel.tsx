import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg from 'react-native-svg';

import { SplitRow } from '@/components/ui/Row';
import { BOARD_COLORS, RADII, SPACING } from '@/constants/theme';
import { formatAxisTitle } from '@/models/chart/axisLabels';
import type { ChartSpec } from '@/models/chart/chartTypes';
import { listLegendEntries } from '@/models/chart/listLegendEntries';

import { ChartText } from './ChartText';
import { SeriesLine } from './SeriesLine';

/** The dark surface of a chart, with the y-axis title and the legend above `children`. */
export function ChartPanel({
  spec,
  style,
  children,
  ...viewProps
}: ViewProps & { spec: ChartSpec }): ReactNode {
  return (
    <View style={[styles.panel, style]} {...viewProps}>
      <SplitRow style={styles.header}>
        <ChartText>{formatAxisTitle(spec.yAxis)}</ChartText>
        <View testID="chart-legend" style={styles.legend}>
          {listLegendEntries(spec).map(([name, appearance]) => (
            <View key={name} style={styles.legendEntry}>
              <Svg width={16} height={8}>
                <SeriesLine path="M0 4H16" appearance={appearance} />
              </Svg>
              <ChartText color={BOARD_COLORS.label}>{name}</ChartText>
            </View>
          ))}
        </View>
      </SplitRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: BOARD_COLORS.background,
    borderRadius: RADII.card,
    overflow: 'hidden',
    paddingBottom: SPACING.tiny,
  },
  header: { paddingTop: SPACING.gap, paddingBottom: 2, paddingHorizontal: SPACING.card, rowGap: 2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 10, rowGap: 2 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
