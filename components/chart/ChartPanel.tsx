import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { BOARD_COLORS, RADII, SPACING } from '@/constants/theme';
import { formatAxisTitle } from '@/models/chart/axisLabels';
import type { ChartSpec } from '@/models/chart/chartTypes';
import { listLegendGroups } from '@/models/chart/listLegendGroups';

import { ChartText } from './ChartText';
import { LegendGroup } from './LegendGroup';

/** The dark surface of a chart, with the y-axis title and the legend above `children`. */
export function ChartPanel({
  spec,
  style,
  children,
  ...viewProps
}: ViewProps & { spec: ChartSpec }): ReactNode {
  return (
    <View style={[styles.panel, style]} {...viewProps}>
      <View testID="chart-header" style={styles.header}>
        <ChartText style={styles.title}>{formatAxisTitle(spec.yAxis)}</ChartText>
        {listLegendGroups(spec).map((entries, index) => (
          <LegendGroup key={index} entries={entries} />
        ))}
      </View>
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
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
    rowGap: 2,
    paddingTop: SPACING.gap,
    paddingBottom: 2,
    paddingHorizontal: SPACING.card,
  },
  title: { flexGrow: 1 },
});
