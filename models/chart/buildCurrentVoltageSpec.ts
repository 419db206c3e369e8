import type { Led } from '@/models/led/ledSchema';
import { calculateDiodeCurrent, calculateDiodeVoltage, type DiodeCurve } from '@/models/led/shockley';
import { formatEnteredQuantity, formatQuantity } from '@/utils/formatQuantity';

import type { ChartSpec, Domain, PlottedFunction, Point } from './chartTypes';
import {
  countEarlierOverlaps,
  createCurrentAxis,
  listEmitters,
  listMaxCurrentGuides,
  type Emitter,
} from './emitters';
import { isInRange } from './projection';

const VOLTAGE_AXIS_MARGIN_VOLTS = 0.3;
const SEGMENT_COUNT = 40;

function getCurveEndVolts({ die }: Emitter): number {
  return die.maxVolts + VOLTAGE_AXIS_MARGIN_VOLTS;
}

/** Samples the visible part in quadratic steps of current, which gives each chord of an exponential the same error. */
function sampleDiodeCurve(curve: DiodeCurve, curveEndVolts: number, { x, y }: Domain): Point[] {
  const startVolts = Math.max(x.min, y.min > 0 ? calculateDiodeVoltage(curve, y.min) : 0);
  const endVolts = Math.min(x.max, curveEndVolts, calculateDiodeVoltage(curve, y.max));
  if (startVolts >= endVolts) return [];

  const startAmps = calculateDiodeCurrent(curve, startVolts);
  const endAmps = calculateDiodeCurrent(curve, endVolts);
  const points = [{ x: startVolts, y: startAmps }];
  for (let index = 1; index < SEGMENT_COUNT; index += 1) {
    const amps = startAmps + (endAmps - startAmps) * (index / SEGMENT_COUNT) ** 2;
    // Far below the knee `amps` can underflow to 0, whose voltage is 0.
    points.push({ x: Math.max(startVolts, calculateDiodeVoltage(curve, amps)), y: amps });
  }
  points.push({ x: endVolts, y: endAmps });
  return points;
}

function createDiodeFunction(emitter: Emitter): PlottedFunction {
  const { die } = emitter;
  const endVolts = getCurveEndVolts(emitter);
  const isPlotted = (volts: number): boolean => isInRange(volts, { min: 0, max: endVolts });
  const formatCurrent = (volts: number): string => formatQuantity(calculateDiodeCurrent(die, volts), 'A');
  return {
    calculateValue: (volts) => (isPlotted(volts) ? calculateDiodeCurrent(die, volts) : null),
    describeValue: (volts) => (isPlotted(volts) ? formatCurrent(volts) : `over ${formatCurrent(endVolts)}`),
    samplePoints: (domain) => sampleDiodeCurve(die, endVolts, domain),
  };
}

function describeCurve({ name, die }: Emitter): string {
  const formatPoint = (amps: number): string =>
    `${formatQuantity(amps, 'A')} at ${formatQuantity(calculateDiodeVoltage(die, amps), 'V')}`;
  const maximum = die.maxAmps === null ? '' : ` and its maximum of ${formatPoint(die.maxAmps)}`;
  return `${name} passes ${formatPoint(die.typicalAmps)}${maximum}.`;
}

function formatTypicalLabel({ die }: Emitter): string {
  return `Typical\n${formatEnteredQuantity(die.typicalVolts, 'V')} · ${formatEnteredQuantity(die.typicalAmps, 'A')}`;
}

/** Plots the Shockley curve of each of `leds`, or three for an RGB part. `leds` must not be empty. */
export function buildCurrentVoltageSpec(leds: readonly Led[]): ChartSpec {
  const emitters = leds.flatMap(listEmitters);
  return {
    summary: `Graph of current against forward voltage. ${emitters.map(describeCurve).join(' ')}`,
    xAxis: {
      quantityName: 'Forward voltage',
      unit: 'V',
      defaultRange: { min: 0, max: Math.max(...emitters.map(getCurveEndVolts)) },
    },
    yAxis: createCurrentAxis(emitters),
    series: emitters.map((emitter) => ({
      name: emitter.name,
      color: emitter.color,
      isDashed: false,
      overlapIndex: countEarlierOverlaps(emitters, emitter, ['typicalVolts', 'typicalAmps', 'ideality']),
      ...createDiodeFunction(emitter),
    })),
    guides: listMaxCurrentGuides(emitters, 'y'),
    markers: emitters.map((emitter) => ({
      x: emitter.die.typicalVolts,
      y: emitter.die.typicalAmps,
      color: emitter.color,
      label: emitters.length === 1 ? formatTypicalLabel(emitter) : undefined,
    })),
  };
}
