import { projectMarkers } from './buildChartLayout';
import type { ChartSpec, CrosshairLayout, Point } from './chartTypes';
import { isInDomain, projectPoint, type Projection } from './projection';

/** Returns null while `point` is out of view. */
export function layOutCrosshair(
  spec: ChartSpec,
  point: Point,
  projection: Projection,
): CrosshairLayout | null {
  if (!isInDomain(point, projection.domain)) return null;

  const markers = spec.series.flatMap(({ calculateValue, color }) => {
    const y = calculateValue(point.x);
    return y === null ? [] : { x: point.x, y, color };
  });
  return { center: projectPoint(point, projection), markers: projectMarkers(markers, projection) };
}
