import { PLOT_INSETS } from '@/constants/chart';
import { isAtLeast } from '@/utils/isAtLeast';

import type { ChartSpec, Domain, Point, Range, Size } from './chartTypes';
import type { Viewport } from './viewport';

/** Maps `domain` to plot coordinates: points from the plot's top left corner. */
export interface Projection {
  domain: Domain;
  plotSize: Size;
}

/** Subtracts the space for the axis labels. The result is at least 1 × 1, so that it is a valid divisor. */
export function calculatePlotSize({ width, height }: Size): Size {
  return {
    width: Math.max(1, width - PLOT_INSETS.left - PLOT_INSETS.right),
    height: Math.max(1, height - PLOT_INSETS.top - PLOT_INSETS.bottom),
  };
}

function sliceRange({ min, max }: Range, start: number, span: number): Range {
  return { min: min + start * (max - min), max: min + (start + span) * (max - min) };
}

export function calculateVisibleDomain({ xAxis, yAxis }: ChartSpec, viewport: Viewport): Domain {
  return {
    x: sliceRange(xAxis.defaultRange, viewport.left, viewport.span),
    y: sliceRange(yAxis.defaultRange, viewport.bottom, viewport.span),
  };
}

export function createProjection(spec: ChartSpec, viewport: Viewport, plotSize: Size): Projection {
  return { domain: calculateVisibleDomain(spec, viewport), plotSize };
}

/** Maps `min` to 0 and `max` to 1. */
export function normalizeValue(value: number, { min, max }: Range): number {
  return (value - min) / (max - min);
}

export function projectValue(value: number, axis: 'x' | 'y', { domain, plotSize }: Projection): number {
  const fraction = normalizeValue(value, domain[axis]);
  return axis === 'x' ? fraction * plotSize.width : (1 - fraction) * plotSize.height;
}

export function projectPoint({ x, y }: Point, projection: Projection): Point {
  return { x: projectValue(x, 'x', projection), y: projectValue(y, 'y', projection) };
}

export function isInRange(value: number, { min, max }: Range): boolean {
  return isAtLeast(value, min) && isAtLeast(max, value);
}

export function isInDomain({ x, y }: Point, domain: Domain): boolean {
  return isInRange(x, domain.x) && isInRange(y, domain.y);
}
