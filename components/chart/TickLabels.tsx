import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CHART_TEXT_STYLES, PLOT_INSETS } from '@/constants/chart';
import type { ChartLayout } from '@/models/chart/buildChartLayout';

import { ChartText } from './ChartText';

const X_LABEL_WIDTH = 64;
const LABEL_GAP = 6;

/** A label keeps its key and moves by a transform, so a gesture frame lays out only the labels that enter. */
export function TickLabels({ layout: { xTicks, yTicks, plotSize } }: { layout: ChartLayout }): ReactNode {
  return (
    <>
      {xTicks.map(({ label, position }) => (
        <ChartText
          key={label}
          testID="x-tick-label"
          style={[styles.xLabel, { top: plotSize.height + LABEL_GAP, transform: [{ translateX: position }] }]}
        >
          {label}
        </ChartText>
      ))}
      {yTicks.map(({ label, position }) => (
        <ChartText
          key={label}
          testID="y-tick-label"
          style={[styles.yLabel, { transform: [{ translateY: position }] }]}
        >
          {label}
        </ChartText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  xLabel: { position: 'absolute', left: -X_LABEL_WIDTH / 2, width: X_LABEL_WIDTH, textAlign: 'center' },
  yLabel: {
    position: 'absolute',
    left: -PLOT_INSETS.left - LABEL_GAP,
    top: -CHART_TEXT_STYLES.label.lineHeight / 2,
    width: PLOT_INSETS.left,
    textAlign: 'right',
  },
});
