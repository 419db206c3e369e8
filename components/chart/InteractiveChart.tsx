import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartSpec, Size } from '@/models/chart/chartTypes';

import { ChartPanel } from './ChartPanel';
import { InteractivePlot } from './InteractivePlot';

interface InteractiveChartProps {
  spec: ChartSpec;
  /** A new value restores the default view and clears the crosshair. */
  viewKey: string;
}

/** A chart that fills its parent, with pinch, pan and a crosshair. Keep it outside any ScrollView. */
export function InteractiveChart({ spec, viewKey }: InteractiveChartProps): ReactNode {
  const [chartSize, setChartSize] = useState<Size | null>(null);
  return (
    <ChartPanel spec={spec} style={styles.fill}>
      <View
        testID="chart"
        style={styles.fill}
        onLayout={({ nativeEvent }) => setChartSize(nativeEvent.layout)}
      >
        {chartSize && <InteractivePlot key={viewKey} spec={spec} chartSize={chartSize} />}
      </View>
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
