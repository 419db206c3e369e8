import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { CHART_COLORS, GUIDE_COLORS } from '@/constants/chart';
import { BOARD_COLORS } from '@/constants/theme';
import type { Tick } from '@/models/chart/axisLabels';
import type { ChartLayout } from '@/models/chart/buildChartLayout';
import type { CrosshairLayout, Size } from '@/models/chart/chartTypes';

import { MarkerDots } from './MarkerDots';
import { SeriesLine } from './SeriesLine';

// The drawing extends past the plot so that a line or a dot on its edge is not clipped.
const EDGE_MARGIN = 8;

/** Returns the path of a line across the plot, at `position` on `axis`. */
function buildRulePath(axis: 'x' | 'y', position: number, { width, height }: Size): string {
  return axis === 'x' ? `M${position.toFixed(1)} 0V${height}` : `M0 ${position.toFixed(1)}H${width}`;
}

function buildGridPath(xTicks: readonly Tick[], yTicks: readonly Tick[], plotSize: Size): string {
  return [
    ...xTicks.map(({ position }) => buildRulePath('x', position, plotSize)),
    ...yTicks.map(({ position }) => buildRulePath('y', position, plotSize)),
  ].join('');
}

function isZeroTick({ label }: Tick): boolean {
  return label === '0';
}

interface PlotDrawingProps {
  layout: ChartLayout;
  crosshair: CrosshairLayout | null;
}

/** Draws from back to front: shading, grid, guides, crosshair, series, then dots. */
export function PlotDrawing({ layout, crosshair }: PlotDrawingProps): ReactNode {
  const { plotSize, xTicks, yTicks } = layout;
  const width = plotSize.width + 2 * EDGE_MARGIN;
  const height = plotSize.height + 2 * EDGE_MARGIN;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-EDGE_MARGIN} ${-EDGE_MARGIN} ${width} ${height}`}
      style={styles.drawing}
    >
      {layout.shadedRegions.map(({ kind, rect }) => (
        <Rect key={kind} {...rect} fill={GUIDE_COLORS[kind]} fillOpacity={0.09} />
      ))}
      <Path d={buildGridPath(xTicks, yTicks, plotSize)} stroke={CHART_COLORS.gridLine} />
      <Path
        d={buildGridPath(xTicks.filter(isZeroTick), yTicks.filter(isZeroTick), plotSize)}
        stroke={CHART_COLORS.zeroLine}
      />
      {layout.guideLines.map(({ kind, axis, position, label }) => (
        <Path
          key={label}
          d={buildRulePath(axis, position, plotSize)}
          stroke={GUIDE_COLORS[kind]}
          strokeDasharray={kind === 'rating' ? [1.5, 3.5] : [4, 4]}
        />
      ))}
      {crosshair && (
        <Path
          d={
            buildRulePath('x', crosshair.center.x, plotSize) +
            buildRulePath('y', crosshair.center.y, plotSize)
          }
          stroke={BOARD_COLORS.secondaryLabel}
        />
      )}
      {layout.lines.map(({ series, path }) => (
        <SeriesLine key={`${series.name} ${series.columnName}`} path={path} appearance={series} />
      ))}
      <MarkerDots markers={layout.markers} radius={4.5} />
      {crosshair && <MarkerDots markers={crosshair.markers} radius={6} />}
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', left: -EDGE_MARGIN, top: -EDGE_MARGIN },
});
