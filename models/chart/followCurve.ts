import type { ChartSpec, Point, Size } from './chartTypes';
import { findCurvePoint } from './findCurvePoint';
import { calculateVisibleDomain, createProjection, isInDomain, normalizeValue } from './projection';
import { centerViewport, zoomViewport, type Viewport } from './viewport';

/** Returns `viewport` if it shows `point`, and otherwise centres it on `point`. */
export function revealPoint(spec: ChartSpec, viewport: Viewport, point: Point): Viewport {
  if (isInDomain(point, calculateVisibleDomain(spec, viewport))) return viewport;
  return centerViewport(viewport, {
    x: normalizeValue(point.x, spec.xAxis.defaultRange),
    y: normalizeValue(point.y, spec.yAxis.defaultRange),
  });
}

/** Zooms without a focal point from the fingers: about the curve's nearest point to the middle of the plot. */
export function zoomAboutCurve(spec: ChartSpec, viewport: Viewport, plotSize: Size, scale: number): Viewport {
  const projection = createProjection(spec, viewport, plotSize);
  const point = findCurvePoint(spec, projection, { x: plotSize.width / 2, y: plotSize.height / 2 });
  if (point === null) return viewport;

  const revealingViewport = revealPoint(spec, viewport, point);
  const { x, y } = calculateVisibleDomain(spec, revealingViewport);
  return zoomViewport(revealingViewport, scale, {
    x: normalizeValue(point.x, x),
    y: normalizeValue(point.y, y),
  });
}
