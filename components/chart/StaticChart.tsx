import type { ReactNode } from 'react';
import { View } from 'react-native';

import { buildChartLayout } from '@/models/chart/buildChartLayout';
import type { ChartSpec } from '@/models/chart/chartTypes';
import { calculatePlotSize } from '@/models/chart/projection';
import { DEFAULT_VIEWPORT } from '@/models/chart/viewport';

import { ChartPanel } from './ChartPanel';
import { Plot } from './Plot';

interface StaticChartProps {
  spec: ChartSpec;
  width: number;
  /** Of the plot and its axes. The legend above them wraps, and adds its own height. */
  height: number;
}

/** A chart at its default view, without gestures. Screen readers read the spec's summary. */
export function StaticChart({ spec, width, height }: StaticChartProps): ReactNode {
  const layout = buildChartLayout(spec, DEFAULT_VIEWPORT, calculatePlotSize({ width, height }));
  return (
    <ChartPanel spec={spec} accessible role="img" aria-label={spec.summary} style={{ width }}>
      <View style={{ height }}>
        <Plot spec={spec} layout={layout} />
      </View>
    </ChartPanel>
  );
}
