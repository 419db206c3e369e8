import clamp from 'lodash/clamp';

import type { ChartSeries, Domain, Point } from './chartTypes';

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function calculateDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the fraction of the segment from `start` to `end` at which it is nearest to `target`. */
export function findNearestFraction(start: Point, end: Point, target: Point): number {
  const squaredLength = calculateDistance(start, end) ** 2;
  if (squaredLength === 0) return 0;
  const dotProduct = (target.x - start.x) * (end.x - start.x) + (target.y - start.y) * (end.y - start.y);
  return clamp(dotProduct / squaredLength, 0, 1);
}

/** Returns where the segment from `inner` to `outer` first reaches either coordinate of `corner`. */
function findEdgeCrossing(inner: Point, outer: Point, corner: Point): Point {
  const xFraction = outer.x === inner.x ? 1 : (corner.x - inner.x) / (outer.x - inner.x);
  const yFraction = outer.y === inner.y ? 1 : (corner.y - inner.y) / (outer.y - inner.y);
  return interpolatePoints(inner, outer, Math.min(xFraction, yFraction));
}

function clipStart(points: readonly Point[], corner: Point): readonly Point[] {
  const innerIndex = points.findIndex(({ x, y }) => x >= corner.x && y >= corner.y);
  const inner = points[innerIndex];
  const outer = points[innerIndex - 1];
  if (!inner) return [];
  return outer ? [findEdgeCrossing(inner, outer, corner), ...points.slice(innerIndex)] : points;
}

function clipEnd(points: readonly Point[], corner: Point): readonly Point[] {
  const outerIndex = points.findIndex(({ x, y }) => x > corner.x || y > corner.y);
  const outer = points[outerIndex];
  const inner = points[outerIndex - 1];
  if (!outer) return points;
  return inner ? [...points.slice(0, outerIndex), findEdgeCrossing(inner, outer, corner)] : [];
}

/** Returns the polyline of `series`, clipped to `domain`. Clipping relies on neither coordinate decreasing. */
export function listVisiblePoints(series: ChartSeries, domain: Domain): readonly Point[] {
  const { x, y } = domain;
  return clipEnd(clipStart(series.samplePoints(domain), { x: x.min, y: y.min }), { x: x.max, y: y.max });
}
