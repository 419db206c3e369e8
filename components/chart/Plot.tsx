import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLOT_INSETS } from '@/constants/chart';
import { formatAxisTitle } from '@/models/chart/axisLabels';
import type { ChartLayout } from '@/models/chart/buildChartLayout';
import type { ChartSpec, CrosshairLayout } from '@/models/chart/chartTypes';

import { GuideLabels, MarkerLabels } from './AnnotationLabels';
import { ChartText } from './ChartText';
import { PlotDrawing } from './PlotDrawing';
import { TickLabels } from './TickLabels';

interface PlotProps {
  spec: ChartSpec;
  layout: ChartLayout;
  crosshair?: CrosshairLayout | null;
}

/** Fills its parent with the plot and, in PLOT_INSETS around it, the tick labels and the x-axis title. */
export function Plot({ spec, layout, crosshair = null }: PlotProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={[styles.plot, layout.plotSize]}>
        <PlotDrawing layout={layout} crosshair={crosshair} />
        <TickLabels layout={layout} />
        <GuideLabels layout={layout} />
        {crosshair === null && <MarkerLabels layout={layout} />}
      </View>
      <ChartText numberOfLines={1} style={styles.xAxisTitle}>
        {[formatAxisTitle(spec.xAxis), spec.condition].filter(Boolean).join(', ')}
      </ChartText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  plot: { position: 'absolute', left: PLOT_INSETS.left, top: PLOT_INSETS.top },
  xAxisTitle: {
    position: 'absolute',
    left: PLOT_INSETS.left - PLOT_INSETS.right,
    right: 0,
    bottom: 3,
    textAlign: 'center',
  },
});
