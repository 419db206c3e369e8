import type { ESeries } from '@/constants/eSeries';
import { calculateBranchLoad, type BranchLoad } from '@/models/circuit/calculateBranch';
import type { Led } from '@/models/led/ledSchema';
import {
  describeRating,
  formatRating,
  isListedRating,
  LISTED_RATINGS_WATTS,
} from '@/models/resistor/powerRating';
import { formatEnteredQuantity, formatQuantity } from '@/utils/formatQuantity';

import type { ChartGuide, ChartSpec, PlottedFunction } from './chartTypes';
import {
  calculateEmitterBranch,
  countEarlierOverlaps,
  createCurrentAxis,
  createSeriesStyle,
  listEmitters,
  listMaxCurrentGuides,
  type Emitter,
} from './emitters';

const POWER_AXIS_FACTOR = 1.15;
// The power axis grows by up to this factor to include the smallest rating.
const MAX_POWER_AXIS_GROWTH = 4;
const SMALLEST_RATING_WATTS = Math.min(...LISTED_RATINGS_WATTS);

interface LitEmitter extends Emitter {
  /** Returns the load with the resistance that passes exactly `amps`. */
  calculateLoad: (amps: number) => BranchLoad;
}

function listLitEmitters(led: Led, supplyVolts: number, eSeries: ESeries): LitEmitter[] {
  return listEmitters(led).flatMap((emitter) => {
    const branch = calculateEmitterBranch(emitter, supplyVolts, eSeries);
    if (!('exactOhms' in branch)) return [];

    const { resistorVolts } = calculateBranchLoad(branch.inputs, branch.exactOhms);
    // 0 A needs an infinite resistance, for which I²·R is NaN.
    const calculateLoad = (amps: number): BranchLoad =>
      calculateBranchLoad(branch.inputs, resistorVolts / Math.max(amps, Number.EPSILON));
    return { ...emitter, calculateLoad };
  });
}

function createPowerFunction(
  { calculateLoad }: LitEmitter,
  property: 'resistorWatts' | 'ledWatts',
): PlottedFunction {
  const calculateValue = (amps: number): number => calculateLoad(amps)[property];
  return {
    calculateValue,
    describeValue: (amps) => formatQuantity(calculateValue(amps), 'W'),
    // The calculators hold the forward voltage constant, so both powers are proportional to the current.
    samplePoints: ({ x }) => [
      { x: 0, y: 0 },
      { x: x.max, y: calculateValue(x.max) },
    ],
  };
}

function calculatePowerAxisEnd(highestWatts: number): number {
  const canShowRating = MAX_POWER_AXIS_GROWTH * highestWatts >= SMALLEST_RATING_WATTS;
  return POWER_AXIS_FACTOR * Math.max(highestWatts, canShowRating ? SMALLEST_RATING_WATTS : 0);
}

/** Descending, so that the higher rating wins a collision. Near the origin a full label would cross the lines. */
function listRatingGuides(axisEndWatts: number): ChartGuide[] {
  return [...LISTED_RATINGS_WATTS].reverse().map((watts, index) => {
    const hasFullLabel = index === 0 || watts > axisEndWatts / 3;
    return {
      kind: 'rating',
      axis: 'y',
      value: watts,
      label: `${formatRating(watts)}${hasFullLabel ? ' rating' : ''}`,
    };
  });
}

/** Names the rating that suits every channel. It includes the calculators' safety factor, unlike the guides. */
function recommendRating(emitters: readonly LitEmitter[], amps: number): string {
  const watts = Math.max(...emitters.map(({ calculateLoad }) => calculateLoad(amps).ratingWatts));
  return isListedRating(watts) ? `Use a ${formatRating(watts)} resistor` : describeRating(watts);
}

function describeTypicalLoad({ name, die, calculateLoad }: LitEmitter): string {
  const { ledWatts, resistorWatts } = calculateLoad(die.typicalAmps);
  return `At ${formatQuantity(die.typicalAmps, 'A')}, ${name} takes ${formatQuantity(ledWatts, 'W')} and its resistor ${formatQuantity(resistorWatts, 'W')}.`;
}

/** Plots resistor and LED power against the actual current. `supplyVolts` must light at least one emitter. */
export function buildPowerCurrentSpec(led: Led, supplyVolts: number, eSeries: ESeries): ChartSpec {
  const emitters = listLitEmitters(led, supplyVolts, eSeries);
  const series = emitters.flatMap((emitter) => {
    const overlapIndex = countEarlierOverlaps(emitters, emitter, ['typicalVolts']);
    return [
      {
        ...createSeriesStyle(emitter, 'LED', { isDashed: false }),
        ...createPowerFunction(emitter, 'ledWatts'),
        overlapIndex,
      },
      {
        ...createSeriesStyle(emitter, 'Resistor', { isDashed: true }),
        ...createPowerFunction(emitter, 'resistorWatts'),
        overlapIndex,
      },
    ];
  });
  const xAxis = createCurrentAxis(emitters);
  const highestWatts = Math.max(
    ...series.map(({ calculateValue }) => calculateValue(xAxis.defaultRange.max) ?? 0),
  );
  const axisEndWatts = calculatePowerAxisEnd(highestWatts);
  const condition = `with the supply at ${formatEnteredQuantity(supplyVolts, 'V')}`;

  return {
    summary: `Graph of resistor and LED power against current, ${condition}. ${emitters.map(describeTypicalLoad).join(' ')}`,
    xAxis,
    yAxis: {
      quantityName: 'Power',
      unit: 'W',
      defaultRange: { min: 0, max: axisEndWatts },
    },
    condition,
    series,
    guides: [...listMaxCurrentGuides(emitters, 'x'), ...listRatingGuides(axisEndWatts)],
    markers: [],
    getAdvice: (amps) => recommendRating(emitters, amps),
  };
}
