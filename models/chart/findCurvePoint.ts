import { roundToSignificantDigits } from '@/utils/formatQuantity';

import type { ChartSeries, ChartSpec, Domain, Point } from './chartTypes';
import { calculateDistance, findNearestFraction, interpolatePoints, listVisiblePoints } from './polyline';
import { calculateVisibleDomain, isInDomain, projectPoint, type Projection } from './projection';
import { DEFAULT_VIEWPORT } from './viewport';

const MARKER_SNAP_DISTANCE = 14;
const MAX_ROUNDING_DISTANCE = 5;
const DIGIT_COUNTS = [1, 2, 3, 4, 5, 6];

/** A point of one series, in the axes' base units. */
interface CurvePoint extends Point {
  series: ChartSeries;
}

/** Measures on the screen, because on the steep part of an I–V curve a tap selects a current, not a voltage. */
function findNearestPoint(
  spec: ChartSpec,
  domain: Domain,
  projection: Projection,
  target: Point,
): CurvePoint | null {
  let nearestPoint: CurvePoint | null = null;
  let nearestDistance = Infinity;
  for (const series of spec.series) {
    const points = listVisiblePoints(series, domain);
    for (const [index, end] of points.entries()) {
      const start = points[index - 1] ?? end;
      const fraction = findNearestFraction(
        projectPoint(start, projection),
        projectPoint(end, projection),
        target,
      );
      const point = interpolatePoints(start, end, fraction);
      const distance = calculateDistance(projectPoint(point, projection), target);
      if (distance < nearestDistance) {
        nearestDistance = distance;
        // On a riser of the staircase, the polyline has points that the function does not.
        nearestPoint = { series, x: point.x, y: series.calculateValue(point.x) ?? point.y };
      }
    }
  }
  return nearestPoint;
}

/** Fewest digits first, on both sides of `value`: the nearest can be out of view or past the end of a line. */
function listRoundValues(value: number): number[] {
  const decade = 10 ** Math.floor(Math.log10(value));
  return DIGIT_COUNTS.flatMap((digitCount) => {
    const step = decade / 10 ** (digitCount - 1);
    return [value, value - step, value + step].map((x) => roundToSignificantDigits(x, digitCount));
  });
}

/** Moves `point` to a nearby marker or round x, so that the readout shows its x exactly. */
function snapPoint(point: CurvePoint, spec: ChartSpec, projection: Projection): Point {
  const { series } = point;
  const position = projectPoint(point, projection);
  const candidates = [
    ...spec.markers.map(({ x }) => ({ x, maxDistance: MARKER_SNAP_DISTANCE })),
    ...listRoundValues(point.x).map((x) => ({ x, maxDistance: MAX_ROUNDING_DISTANCE })),
  ];
  for (const { x, maxDistance } of candidates) {
    const y = series.calculateValue(x);
    if (y === null || isInDomain({ x, y }, projection.domain) !== isInDomain(point, projection.domain))
      continue;
    if (calculateDistance(projectPoint({ x, y }, projection), position) <= maxDistance) return { x, y };
  }
  return { x: point.x, y: point.y };
}

/** Finds the point nearest to `target`, in plot coordinates. With no series in view it searches the default view. */
export function findCurvePoint(spec: ChartSpec, projection: Projection, target: Point): Point | null {
  const point =
    findNearestPoint(spec, projection.domain, projection, target) ??
    findNearestPoint(spec, calculateVisibleDomain(spec, DEFAULT_VIEWPORT), projection, target);
  return point && snapPoint(point, spec, projection);
}
