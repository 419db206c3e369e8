import { BOARD_COLORS } from '@/constants/theme';
import { getCatalogPart } from '@/models/led/catalog';
import { estimateLedLight, getLedLight } from '@/models/led/ledLight';
import { getBranchDie, type BranchContext } from '@/models/realWorld/solveCorner';
import { solveOperatingPoint } from '@/models/realWorld/solveOperatingPoint';
import { formatCount, formatQuantity } from '@/utils/formatQuantity';

import { solveExample } from './lessonExample';
import type { FigureBar, LessonExample } from './lessonTypes';

const RESISTOR_COLOR = BOARD_COLORS.wire;

// solveOperatingPoint requires stringOhms above 0, also for an LED without its own resistor.
const WIRE_OHMS = 0.001;

function getLedColor({ led, branch }: BranchContext): string {
  return (led ? getLedLight(led) : estimateLedLight(branch.inputs.forwardVolts)).color;
}

function listStringSegments(
  context: BranchContext,
  ledValue: number,
  resistorValue: number,
): FigureBar['segments'] {
  const ledSegment = { value: ledValue, color: getLedColor(context) };
  const ledSegments = Array.from({ length: context.branch.inputs.seriesCount }, () => ledSegment);
  return [...ledSegments, { value: resistorValue, color: RESISTOR_COLOR }];
}

/** Divides the supply voltage between the LEDs of one string and its resistor. */
export function buildVoltageBar(example: LessonExample): FigureBar {
  const context = solveExample(example);
  const { inputs, load } = context.branch;
  return {
    title: formatCount(inputs.seriesCount, 'LED'),
    valueText: `${formatQuantity(load.resistorVolts, 'V')} of headroom`,
    segments: listStringSegments(context, inputs.forwardVolts, load.resistorVolts),
  };
}

/** Divides the supply power between the LEDs of one string and its resistor. */
export function buildPowerBar(title: string, example: LessonExample): FigureBar {
  const context = solveExample(example);
  const { ledWatts, resistorWatts } = context.branch.load;
  return {
    title,
    valueText: `${formatQuantity(resistorWatts, 'W')} wasted`,
    segments: listStringSegments(context, ledWatts, resistorWatts),
  };
}

/** Divides the current of a parallel circuit between LEDs that differ only in their forward voltage. */
export function buildSharingBar(example: LessonExample, forwardVoltages: readonly number[]): FigureBar {
  const context = solveExample(example);
  const { inputs, snappedOhms } = context.branch;
  const die = getBranchDie(inputs, context.led);
  const source = { supplyVolts: inputs.supplyVolts, sourceOhms: inputs.isResistorShared ? snappedOhms : 0 };
  const loads = forwardVoltages.map((typicalVolts) => ({
    curve: { ...die, typicalVolts },
    seriesCount: 1,
    stringCount: 1,
    stringOhms: inputs.isResistorShared ? WIRE_OHMS : snappedOhms,
  }));
  const currentsMa = loads.map((load) => {
    const otherLoads = loads.filter((other) => other !== load);
    return Math.round(1000 * solveOperatingPoint(source, load, otherLoads).currentAmps);
  });
  return {
    title: inputs.isResistorShared ? 'One shared resistor' : 'A resistor each',
    valueText: `${currentsMa.join(' + ')} mA`,
    segments: currentsMa.map((value) => ({ value, color: getLedColor(context) })),
  };
}

/** `unitCount` counts the segments or pixels that the strip's catalog current refers to. */
export function buildStripCurrentBar(title: string, ledId: string, unitCount: number): FigureBar {
  const strip = getCatalogPart(ledId);
  const currentAmps = (unitCount * strip.ifTypMa) / 1000;
  return {
    title,
    valueText: formatQuantity(currentAmps, 'A'),
    segments: [{ value: currentAmps, color: getLedLight(strip).color }],
  };
}
