import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { PLOT_INSETS } from '@/constants/chart';
import { BOARD_COLORS, SPACING } from '@/constants/theme';
import { useChartViewport } from '@/hooks/useChartViewport';
import { describeDomain } from '@/models/chart/axisLabels';
import { buildChartLayout } from '@/models/chart/buildChartLayout';
import type { ChartSpec, Point, Size } from '@/models/chart/chartTypes';
import { findCurvePoint } from '@/models/chart/findCurvePoint';
import { revealPoint, zoomAboutCurve } from '@/models/chart/followCurve';
import { layOutCrosshair } from '@/models/chart/layOutCrosshair';
import { calculatePlotSize, createProjection } from '@/models/chart/projection';
import type { Viewport } from '@/models/chart/viewport';

import { ChartText } from './ChartText';
import { GestureSurface } from './GestureSurface';
import { Plot } from './Plot';
import { PointAnchor } from './PointAnchor';
import { ReadoutCard } from './ReadoutCard';

const ZOOM_ACTIONS = [
  { name: 'increment', label: 'Zoom in' },
  { name: 'decrement', label: 'Zoom out' },
];
const ZOOM_ACTION_SCALE = 2;

/** Owns the viewport and the crosshair, so a gesture re-renders nothing above it. */
export function InteractivePlot({ spec, chartSize }: { spec: ChartSpec; chartSize: Size }): ReactNode {
  const plotSize = useMemo(() => calculatePlotSize(chartSize), [chartSize]);
  const [selectedPoint, setSelectedPoint] = useState<Point | null>(null);

  const selectNearestPoint = useCallback(
    (position: Point, tappedViewport: Viewport): Viewport => {
      const point = findCurvePoint(spec, createProjection(spec, tappedViewport, plotSize), position);
      setSelectedPoint(point);
      return point ? revealPoint(spec, tappedViewport, point) : tappedViewport;
    },
    [plotSize, spec],
  );
  const { viewport, setViewport, gesture } = useChartViewport(plotSize, selectNearestPoint);

  function applyZoomAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const scale = actionName === 'increment' ? ZOOM_ACTION_SCALE : 1 / ZOOM_ACTION_SCALE;
    setViewport(zoomAboutCurve(spec, viewport, plotSize, scale));
  }

  const layout = buildChartLayout(spec, viewport, plotSize);
  const crosshair = selectedPoint && layOutCrosshair(spec, selectedPoint, layout);
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={spec.summary}
      aria-valuetext={describeDomain(spec, layout.domain)}
      accessibilityActions={ZOOM_ACTIONS}
      onAccessibilityAction={applyZoomAction}
      style={StyleSheet.absoluteFill}
    >
      <Plot spec={spec} layout={layout} crosshair={crosshair} />
      {crosshair && (
        <PointAnchor point={crosshair.center} chartSize={chartSize}>
          <ReadoutCard spec={spec} x={selectedPoint.x} />
        </PointAnchor>
      )}
      {layout.lines.length === 0 && (
        <View style={styles.plotArea}>
          <ChartText color={BOARD_COLORS.label} style={styles.hint}>
            Tap to go back to the curve
          </ChartText>
        </View>
      )}
      <GestureSurface gesture={gesture} />
    </View>
  );
}

const styles = StyleSheet.create({
  plotArea: { position: 'absolute', ...PLOT_INSETS, alignItems: 'center', justifyContent: 'center' },
  hint: { padding: SPACING.small, backgroundColor: BOARD_COLORS.background },
});
