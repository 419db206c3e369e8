import { formatRating } from '@/models/resistor/powerRating';
import { formatExcess, formatPercent, formatQuantity, formatRange } from '@/utils/formatQuantity';
import { isAtLeast } from '@/utils/isAtLeast';

import type { RealWorldCheck, ResistorChoice } from './checkRealWorld';
import { RESISTOR_TOLERANCE, SOURCE_OHMS_SPREAD, type BranchContext } from './solveCorner';

const MAX_UNEXPLAINED_DIFFERENCE = 0.05;

export function describeAssumptions({ preset, circuit }: BranchContext, { die }: RealWorldCheck): string {
  const supply = preset
    ? `Supply ${formatRange(preset.minVolts, preset.maxVolts, 'V')}`
    : `Supply exactly ${formatQuantity(circuit.supplyVolts, 'V')}`;
  const source = preset?.sourceOhms
    ? `, source resistance ${formatRange(preset.sourceOhms / SOURCE_OHMS_SPREAD, preset.sourceOhms * SOURCE_OHMS_SPREAD, 'Ω')}`
    : '';
  return `${supply}, LED ${formatRange(die.minVolts, die.maxVolts, 'V')}, resistor ±${formatPercent(RESISTOR_TOLERANCE)}${source}`;
}

/** Says why the expected current differs from the formula's. Null when they agree within 5%. */
export function explainDifference(
  { branch, preset }: BranchContext,
  { expected, formulaAmps }: RealWorldCheck,
): string | null {
  if (isAtLeast(MAX_UNEXPLAINED_DIFFERENCE, Math.abs(expected.currentAmps / formulaAmps - 1))) return null;

  const { forwardVolts, seriesCount, stringCount } = branch.inputs;
  const opening = `Expect ${formatQuantity(expected.currentAmps, 'A')} rather than ${formatQuantity(formulaAmps, 'A')}, because`;
  const isLower = expected.currentAmps < formulaAmps;
  if (isLower && expected.sourceDropVolts > seriesCount * (expected.ledVolts - forwardVolts)) {
    const source = preset?.group === 'pin' ? 'pin' : 'battery';
    return `${opening} the ${source} loses ${formatQuantity(expected.sourceDropVolts, 'V')} in its own resistance.`;
  }

  const subject = seriesCount * stringCount > 1 ? 'each LED' : 'the LED';
  return `${opening} ${subject} drops ${isLower ? 'as much as' : 'only'} ${formatQuantity(expected.ledVolts, 'V')} at this current.`;
}

/** Null unless the expected current exceeds the preset's limit while the formula's current is within it. */
export function explainSupplyOverload(
  { branch, preset }: BranchContext,
  { expected, formulaAmps }: RealWorldCheck,
): string | null {
  if (preset?.limitMa === undefined) return null;
  const stringLimitAmps = preset.limitMa / 1000 / branch.inputs.stringCount;
  if (isAtLeast(stringLimitAmps, expected.currentAmps) || !isAtLeast(stringLimitAmps, formulaAmps))
    return null;
  return `The expected current is over this ${preset.group === 'pin' ? 'pin' : 'supply'}’s ${preset.limitMa} mA limit, so set a lower LED current.`;
}

/** Names what differs from the checked resistor: `160 Ω`, `1/4 W` or `160 Ω, 1/4 W`. */
export function describeRemedy(remedy: ResistorChoice, resistor: ResistorChoice): string {
  const ohms = remedy.ohms === resistor.ohms ? [] : [formatQuantity(remedy.ohms, 'Ω')];
  const rating = remedy.ratingWatts > resistor.ratingWatts ? [formatRating(remedy.ratingWatts)] : [];
  return [...ohms, ...rating].join(', ');
}

/** Says which limit is exceeded, when, and what would be within limits. Null when none is exceeded. */
export function explainVerdict(
  { preset, circuit }: BranchContext,
  { verdict, limitAmps, resistor }: RealWorldCheck,
): string | null {
  if (verdict === null || limitAmps === null || verdict.level === 'withinLimits') return null;

  const condition =
    verdict.level === 'overLimit'
      ? `With typical parts at ${formatQuantity(preset?.maxVolts ?? circuit.supplyVolts, 'V')},`
      : 'Only if every tolerance goes the wrong way,';
  const excess =
    verdict.exceededLimit === 'current'
      ? `the LED takes ${formatExcess(verdict.point.currentAmps, limitAmps, 'A')}, over its ${formatQuantity(limitAmps, 'A')} limit.`
      : `the resistor takes ${formatQuantity(verdict.point.resistorWatts, 'W')}, over its ${formatRating(resistor.ratingWatts)} rating.`;
  const advice = verdict.remedy
    ? `${describeRemedy(verdict.remedy, resistor)} would be within limits.`
    : 'Use a constant-current driver.';
  return `${condition} ${excess} ${advice}`;
}
