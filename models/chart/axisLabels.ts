import range from 'lodash/range';

import { formatNumber, formatQuantity } from '@/utils/formatQuantity';
import { isAtLeast } from '@/utils/isAtLeast';

import type { ChartAxis, ChartSpec, Domain, Range } from './chartTypes';
import { isInRange, projectValue, type Projection } from './projection';

export interface Tick {
  label: string;
  /** In plot coordinates. */
  position: number;
}

const TICK_LABEL_DIGITS = 8;
const MAX_INTERVAL_COUNT = 8;
const MIN_TICK_SPACING = 24;
// The width of a digit at CHART_MAX_FONT_SCALE.
const MAX_CHARACTER_WIDTH = 8.7;

/** The prefix depends on the default range only, so the unit stays the same during a gesture. */
function getAxisPrefix({ defaultRange: { max } }: ChartAxis): { symbol: string; factor: number } {
  if (max >= 2000) return { symbol: 'k', factor: 1e3 };
  if (max >= 0.6) return { symbol: '', factor: 1 };
  return max >= 0.001 ? { symbol: 'm', factor: 1e-3 } : { symbol: 'µ', factor: 1e-6 };
}

/** Formats as `Current (mA)`. */
export function formatAxisTitle(axis: ChartAxis): string {
  return `${axis.quantityName} (${getAxisPrefix(axis).symbol}${axis.unit})`;
}

/** Rounds up to 1, 2 or 5 times a power of ten. Rounding to the nearest could make labels overlap. */
function roundUpToTickStep(minStep: number): number {
  const decade = 10 ** Math.floor(Math.log10(minStep));
  return decade * ([1, 2, 5].find((multiple) => isAtLeast(multiple * decade, minStep)) ?? 10);
}

/** Lists round values in the unit of the axis title. No plotted quantity is negative, so no tick is. */
export function listTicks(chartAxis: ChartAxis, axis: 'x' | 'y', projection: Projection): Tick[] {
  const { factor } = getAxisPrefix(chartAxis);
  const { min, max } = projection.domain[axis];
  const { width, height } = projection.plotSize;

  function createTicks(intervalCount: number): Tick[] {
    const step = roundUpToTickStep((max - min) / Math.min(intervalCount, MAX_INTERVAL_COUNT));
    return range(Math.max(0, Math.floor(min / step)), max / step + 1, 1)
      .map((multiple) => multiple * step)
      .filter((value) => isInRange(value, { min, max }))
      .map((value) => ({
        label: formatNumber(value / factor, TICK_LABEL_DIGITS),
        position: projectValue(value, axis, projection),
      }));
  }
  if (axis === 'y') return createTicks(height / MIN_TICK_SPACING);

  const denseTicks = createTicks(width / MIN_TICK_SPACING);
  const labelLength = Math.max(2, ...denseTicks.map(({ label }) => label.length));
  const intervalCount = width / ((labelLength + 1) * MAX_CHARACTER_WIDTH);
  return intervalCount < MAX_INTERVAL_COUNT ? createTicks(intervalCount) : denseTicks;
}

/** For screen readers: `Forward voltage 0 V to 2.7 V, Current 0 A to 45 mA`. */
export function describeDomain({ xAxis, yAxis }: ChartSpec, domain: Domain): string {
  const describeRange = ({ quantityName, unit }: ChartAxis, { min, max }: Range): string =>
    `${quantityName} ${formatQuantity(Math.max(0, min), unit)} to ${formatQuantity(max, unit)}`;
  return `${describeRange(xAxis, domain.x)}, ${describeRange(yAxis, domain.y)}`;
}
