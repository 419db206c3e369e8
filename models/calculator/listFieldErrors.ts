import { RGB_CHANNEL_NAMES } from '@/constants/circuitTypes';
import { FORWARD_VOLTS_LIMITS } from '@/constants/inputLimits';
import {
  calculateBranch,
  calculateMaxSeriesCount,
  type BranchInputs,
} from '@/models/circuit/calculateBranch';
import type { Led } from '@/models/led/ledSchema';
import { calculateDiodeVoltage } from '@/models/led/shockley';
import { getBranchDie } from '@/models/realWorld/solveCorner';
import { formatEnteredQuantity, formatQuantity, roundToSignificantDigits } from '@/utils/formatQuantity';

import type { Calculation } from './evaluateForm';
import { getDieFields } from './fields';
import type { FieldError } from './parseCircuitInputs';

function describeShortfall(
  { supplyVolts, forwardVolts, seriesCount, channel }: BranchInputs,
  requiredVolts: number,
): string {
  const required = formatEnteredQuantity(requiredVolts, 'V');
  const supply = formatEnteredQuantity(supplyVolts, 'V');
  if (channel)
    return `${RGB_CHANNEL_NAMES[channel]} needs more than ${required}. Raise the supply, or set this current to 0.`;

  const need =
    seriesCount === 1
      ? `One LED needs more than ${required}.`
      : `${seriesCount} LEDs need more than ${required}.`;
  const maxSeriesCount = calculateMaxSeriesCount(supplyVolts, forwardVolts);
  return maxSeriesCount > 0
    ? `${need} At ${supply}, ${maxSeriesCount} will fit.`
    : `${need} At ${supply} none will fit, so raise the supply.`;
}

/** Offers the Vf at the entered current when the supply is too low only because Vf is quoted at ifTyp. */
function suggestForwardVolts(inputs: BranchInputs, led: Led | null): FieldError['suggestion'] {
  const die = getBranchDie(inputs, led);
  const forwardVolts = roundToSignificantDigits(calculateDiodeVoltage(die, inputs.targetCurrentAmps), 3);
  const isUsable =
    inputs.targetCurrentAmps < die.typicalAmps &&
    forwardVolts >= FORWARD_VOLTS_LIMITS.min &&
    calculateBranch({ ...inputs, forwardVolts }).status === 'solved';
  if (!isUsable) return undefined;

  const voltage = formatQuantity(forwardVolts, 'V');
  return {
    explanation: `The LED voltage is quoted at ${formatQuantity(die.typicalAmps, 'A')}; at ${formatQuantity(inputs.targetCurrentAmps, 'A')} it is only about ${voltage}.`,
    actionTitle: `Use ${voltage}`,
    field: getDieFields(inputs.channel).voltsField,
    text: String(forwardVolts),
  };
}

/** Lists the errors that appear under fields: invalid text, or a supply that is too low. */
export function listFieldErrors({ circuit, parseErrors, led }: Calculation): FieldError[] {
  if (circuit === null) return parseErrors;

  return circuit.branches
    .filter((branch) => branch.status === 'supplyTooLow')
    .map(({ inputs, requiredVolts }) => ({
      field: inputs.channel ? getDieFields(inputs.channel).voltsField : 'supplyVolts',
      title: 'Supply too low for this many LEDs',
      message: describeShortfall(inputs, requiredVolts),
      suggestion: suggestForwardVolts(inputs, led),
    }));
}
