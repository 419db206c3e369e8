import { COUNT_LIMITS } from '@/constants/inputLimits';
import { formatCount } from '@/utils/formatQuantity';

import { calculateMaxSeriesCount, type BranchInputs } from './calculateBranch';
import { calculateCircuit, type Circuit } from './calculateCircuit';

const MAX_LAYOUT_COUNT = 4;

export interface ArrayInputs extends Pick<
  BranchInputs,
  'supplyVolts' | 'forwardVolts' | 'targetCurrentAmps' | 'eSeries'
> {
  ledCount: number;
}

export interface ArrayLayout {
  /** LEDs in each full string. */
  seriesCount: number;
  /** Includes the shorter string. */
  stringCount: number;
  hasLowHeadroom: boolean;
  circuit: Circuit;
}

/** Divides `ledCount` into full strings of `seriesCount` and at most one shorter string. */
export function buildArrayLayout(inputs: ArrayInputs, seriesCount: number): ArrayLayout {
  const { ledCount, supplyVolts, forwardVolts, targetCurrentAmps, eSeries } = inputs;
  const stringCount = Math.floor(ledCount / seriesCount);
  const fullStrings = { supplyVolts, forwardVolts, targetCurrentAmps, eSeries, seriesCount, stringCount };
  const remainder = ledCount % seriesCount;
  const branches =
    remainder === 0
      ? [fullStrings]
      : [fullStrings, { ...fullStrings, seriesCount: remainder, stringCount: 1 }];

  const circuit = calculateCircuit({ topology: 'matrix', supplyVolts, branches });
  return {
    seriesCount,
    stringCount: Math.ceil(ledCount / seriesCount),
    hasLowHeadroom: circuit.solvedBranches.some((branch) => branch.hasLowHeadroom),
    circuit,
  };
}

// A smaller seriesCount means more headroom.
function compareLayouts(first: ArrayLayout, second: ArrayLayout): number {
  if (first.hasLowHeadroom !== second.hasLowHeadroom) return first.hasLowHeadroom ? 1 : -1;
  if (first.hasLowHeadroom) return first.seriesCount - second.seriesCount;
  return first.stringCount - second.stringCount || first.seriesCount - second.seriesCount;
}

/** Returns the best few buildable layouts, the recommended one first. */
export function planArrayLayouts(inputs: ArrayInputs): ArrayLayout[] {
  const maxSeriesCount = Math.min(
    COUNT_LIMITS.max,
    inputs.ledCount,
    calculateMaxSeriesCount(inputs.supplyVolts, inputs.forwardVolts),
  );
  const layouts = Array.from({ length: maxSeriesCount }, (_, index) => buildArrayLayout(inputs, index + 1))
    .filter(({ circuit }) => circuit.isBuildable)
    .sort(compareLayouts);

  // A low-headroom layout that saves strings is listed too, so that the user sees why it is not recommended.
  const recommendedStringCount = layouts[0]?.stringCount ?? 0;
  const denserLayout = layouts.find(({ stringCount }) => stringCount < recommendedStringCount);
  return layouts.filter((layout, index) => index < MAX_LAYOUT_COUNT || layout === denserLayout);
}

/** Formats as `2 strings of 5, 1 string of 4`. */
export function describeStrings(circuit: Circuit): string {
  return circuit.branches
    .map(({ inputs }) => `${formatCount(inputs.stringCount, 'string')} of ${inputs.seriesCount}`)
    .join(', ');
}
