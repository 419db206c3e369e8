import { listTicks, type Tick } from './axisLabels';
import type { ChartGuide, ChartMarker, ChartSeries, ChartSpec, Domain, Point, Size } from './chartTypes';
import { listVisiblePoints } from './polyline';
import {
  createProjection,
  isInDomain,
  isInRange,
  projectPoint,
  projectValue,
  type Projection,
} from './projection';
import type { Viewport } from './viewport';

// The height of a guide's label.
const MIN_GUIDE_SPACING = 20;
// The label of a rating nearer to 0 W would cross the lines where they meet.
const MIN_RATING_HEIGHT = 24;

export interface GuideLine extends ChartGuide {
  position: number;
}

interface ShadedRegion {
  kind: ChartGuide['kind'];
  rect: { x: number; y: number; width: number; height: number };
}

/** The visible parts of a chart, in plot coordinates. */
export interface ChartLayout extends Projection {
  xTicks: Tick[];
  yTicks: Tick[];
  lines: { series: ChartSeries; path: string }[];
  guideLines: GuideLine[];
  shadedRegions: ShadedRegion[];
  markers: ChartMarker[];
}

/** Omits vertices within 1 pt of the previous one: most steps of a staircase are smaller than that. */
function buildSeriesPath(series: ChartSeries, projection: Projection): string {
  const { domain, plotSize } = projection;
  const minXStep = (domain.x.max - domain.x.min) / plotSize.width;
  const minYStep = (domain.y.max - domain.y.min) / plotSize.height;
  let path = '';
  let previousPoint: Point | null = null;
  for (const point of listVisiblePoints(series, domain)) {
    if (previousPoint && point.x - previousPoint.x < minXStep && point.y - previousPoint.y < minYStep)
      continue;
    const { x, y } = projectPoint(point, projection);
    path += `${previousPoint ? 'L' : 'M'}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
    previousPoint = point;
  }
  return path;
}

function listGuideLines(guides: readonly ChartGuide[], projection: Projection): GuideLine[] {
  const lowestRatingPosition = projectValue(0, 'y', projection) - MIN_RATING_HEIGHT;
  const lines: GuideLine[] = [];
  for (const guide of guides.filter(({ axis, value }) => isInRange(value, projection.domain[axis]))) {
    const position = projectValue(guide.value, guide.axis, projection);
    const isNearOrigin = guide.kind === 'rating' && position > lowestRatingPosition;
    const hasCollision = lines.some(
      (line) => line.axis === guide.axis && Math.abs(line.position - position) < MIN_GUIDE_SPACING,
    );
    if (!isNearOrigin && !hasCollision) lines.push({ ...guide, position });
  }
  return lines;
}

function listShadedRegions(guides: readonly ChartGuide[], projection: Projection): ShadedRegion[] {
  return guides.flatMap(({ kind, axis, value }) => {
    if (kind === 'rating') return [];
    const { min, max } = projection.domain[axis];
    const range =
      kind === 'maximum' ? { min: Math.max(min, value), max } : { min, max: Math.min(max, value) };
    if (range.min >= range.max) return [];

    const { x, y }: Domain = { ...projection.domain, [axis]: range };
    const topLeft = projectPoint({ x: x.min, y: y.max }, projection);
    const bottomRight = projectPoint({ x: x.max, y: y.min }, projection);
    return {
      kind,
      rect: { ...topLeft, width: bottomRight.x - topLeft.x, height: bottomRight.y - topLeft.y },
    };
  });
}

/** Drops the markers outside the projection's domain and converts the others to plot coordinates. */
export function projectMarkers(markers: readonly ChartMarker[], projection: Projection): ChartMarker[] {
  return markers
    .filter((marker) => isInDomain(marker, projection.domain))
    .map((marker) => ({ ...marker, ...projectPoint(marker, projection) }));
}

/** Does all the calculation of one viewport update: ticks, sampling, clipping and path strings. */
export function buildChartLayout(spec: ChartSpec, viewport: Viewport, plotSize: Size): ChartLayout {
  const projection = createProjection(spec, viewport, plotSize);
  return {
    ...projection,
    xTicks: listTicks(spec.xAxis, 'x', projection),
    yTicks: listTicks(spec.yAxis, 'y', projection),
    lines: spec.series
      .map((series) => ({ series, path: buildSeriesPath(series, projection) }))
      .filter(({ path }) => path !== ''),
    guideLines: listGuideLines(spec.guides, projection),
    shadedRegions: listShadedRegions(spec.guides, projection),
    markers: projectMarkers(spec.markers, projection),
  };
}
