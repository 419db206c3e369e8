import clamp from 'lodash/clamp';

import type { ESeries } from '@/constants/eSeries';
import { NO_VALUE_TEXT, UNSOLVED_STATUS_TEXTS } from '@/models/calculator/describeResult';
import type { Led } from '@/models/led/ledSchema';
import { formatExactResistance, STANDARD_OHMS } from '@/models/resistor/standardValues';
import { formatEnteredQuantity, formatQuantity } from '@/utils/formatQuantity';

import type { ChartSpec, PlottedFunction, Point, Range } from './chartTypes';
import {
  calculateEmitterBranch,
  countEarlierOverlaps,
  createSeriesStyle,
  findLowestForwardVolts,
  listEmitters,
  type Emitter,
} from './emitters';

const RESISTANCE_AXIS_FACTOR = 1.1;

function calculateSnappedOhms(emitter: Emitter, supplyVolts: number, eSeries: ESeries): number | null {
  const branch = calculateEmitterBranch(emitter, supplyVolts, eSeries);
  return branch.status === 'solved' ? branch.snappedOhms : null;
}

function createExactFunction(emitter: Emitter, supplyRange: Range, eSeries: ESeries): PlottedFunction {
  const calculateValue = (volts: number): number | null => {
    const branch = calculateEmitterBranch(emitter, volts, eSeries);
    return 'exactOhms' in branch ? branch.exactOhms : null;
  };

  // The resistance tends to 0 Ω as the supply falls to the forward voltage.
  const startVolts = Math.max(supplyRange.min, emitter.die.typicalVolts);
  const start = { x: startVolts, y: calculateValue(startVolts) ?? 0 };
  const endOhms = calculateValue(supplyRange.max);
  const points = endOhms === null ? [] : [start, { x: supplyRange.max, y: endOhms }];
  return {
    calculateValue,
    describeValue: (volts) => {
      const ohms = calculateValue(volts);
      return ohms === null ? NO_VALUE_TEXT : formatExactResistance(ohms, eSeries);
    },
    samplePoints: () => points,
  };
}

/** Each step ends at the supply voltage for which its standard value is exact. */
function listStaircasePoints(emitter: Emitter, supplyRange: Range, eSeries: ESeries): Point[] {
  const firstOhms = calculateSnappedOhms(emitter, supplyRange.min, eSeries) ?? 0;
  const lastOhms = calculateSnappedOhms(emitter, supplyRange.max, eSeries) ?? 0;
  const { typicalVolts, typicalAmps } = emitter.die;
  const calculateStepEnd = (ohms: number): number =>
    clamp(typicalVolts + ohms * typicalAmps, supplyRange.min, supplyRange.max);

  return STANDARD_OHMS[eSeries].flatMap((ohms, index, values) => {
    if (ohms < firstOhms || ohms > lastOhms) return [];
    return [
      { x: calculateStepEnd(values[index - 1] ?? ohms), y: ohms },
      { x: calculateStepEnd(ohms), y: ohms },
    ];
  });
}

function createStandardFunction(emitter: Emitter, supplyRange: Range, eSeries: ESeries): PlottedFunction {
  const calculateValue = (volts: number): number | null => calculateSnappedOhms(emitter, volts, eSeries);
  const points = listStaircasePoints(emitter, supplyRange, eSeries);
  return {
    calculateValue,
    describeValue: (volts) => {
      const ohms = calculateValue(volts);
      return ohms === null ? NO_VALUE_TEXT : formatQuantity(ohms, 'Ω');
    },
    samplePoints: () => points,
  };
}

function explainMissingValue(
  emitters: readonly Emitter[],
  supplyVolts: number,
  eSeries: ESeries,
): string | null {
  const statuses = emitters.map((emitter) => calculateEmitterBranch(emitter, supplyVolts, eSeries).status);
  if (statuses.includes('supplyTooLow')) return UNSOLVED_STATUS_TEXTS.supplyTooLow;
  return statuses.includes('driverRequired') ? UNSOLVED_STATUS_TEXTS.driverRequired : null;
}

function describeRequirement(emitter: Emitter, supplyVolts: number, eSeries: ESeries): string {
  const minimum = `${emitter.name} needs more than ${formatEnteredQuantity(emitter.die.typicalVolts, 'V')}`;
  const ohms = calculateSnappedOhms(emitter, supplyVolts, eSeries);
  if (ohms === null) return `${minimum}.`;
  return `${minimum}, and ${formatQuantity(ohms, 'Ω')} at ${formatEnteredQuantity(supplyVolts, 'V')}.`;
}

function describeCurrent(emitters: readonly Emitter[]): string {
  const currents = new Set(emitters.map(({ die }) => formatEnteredQuantity(die.typicalAmps, 'A')));
  return currents.size === 1 ? `at ${[...currents].join()}` : 'at typical currents';
}

/** Plots the exact and the standard resistance at ifTyp. `supplyRange.max` must light at least one emitter. */
export function buildResistanceSupplySpec(led: Led, supplyRange: Range, eSeries: ESeries): ChartSpec {
  const emitters = listEmitters(led);
  const series = emitters.flatMap((emitter) => {
    const overlapIndex = countEarlierOverlaps(emitters, emitter, ['typicalVolts', 'typicalAmps']);
    return [
      {
        ...createSeriesStyle(emitter, 'Exact', { isDashed: true }),
        ...createExactFunction(emitter, supplyRange, eSeries),
        overlapIndex,
      },
      {
        ...createSeriesStyle(emitter, eSeries, { isDashed: false }),
        ...createStandardFunction(emitter, supplyRange, eSeries),
        overlapIndex,
      },
    ];
  });
  const highestOhms = Math.max(...series.map(({ calculateValue }) => calculateValue(supplyRange.max) ?? 0));
  const lowestVolts = findLowestForwardVolts(emitters);
  const condition = describeCurrent(emitters);
  const requirements = emitters.map((emitter) => describeRequirement(emitter, supplyRange.max, eSeries));

  return {
    summary: `Graph of exact and ${eSeries} resistance against supply voltage, ${condition}. ${requirements.join(' ')}`,
    xAxis: { quantityName: 'Supply voltage', unit: 'V', defaultRange: supplyRange },
    yAxis: {
      quantityName: 'Resistance',
      unit: 'Ω',
      defaultRange: { min: 0, max: RESISTANCE_AXIS_FACTOR * highestOhms },
    },
    condition,
    series,
    guides: [
      {
        kind: 'minimum',
        axis: 'x',
        value: lowestVolts,
        label: `Needs over ${formatEnteredQuantity(lowestVolts, 'V')}`,
      },
    ],
    markers: [],
    getAdvice: (volts) => explainMissingValue(emitters, volts, eSeries),
  };
}
