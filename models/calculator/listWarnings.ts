import type { SupplyPreset } from '@/constants/supplyPresets';
import { calculateBranchLoad, type Branch } from '@/models/circuit/calculateBranch';
import type { Circuit } from '@/models/circuit/calculateCircuit';
import { getBranchName } from '@/models/circuit/getBranchName';
import { getLedDie } from '@/models/led/ledDie';
import type { Led } from '@/models/led/ledSchema';
import type { BranchContext } from '@/models/realWorld/solveCorner';
import { isListedRating } from '@/models/resistor/powerRating';
import { hasPinPerChannel } from '@/models/supply/supplyPreset';
import { formatEnteredQuantity, formatQuantity } from '@/utils/formatQuantity';
import { isAtLeast } from '@/utils/isAtLeast';

import type { Calculation } from './evaluateForm';

export interface CircuitWarning {
  title: string;
  message: string;
}

function checkOverCurrent({ inputs }: Branch, led: Led | null): CircuitWarning | null {
  if (led === null) return null;
  const { maxAmps, typicalAmps } = getLedDie(led, inputs.channel);
  const limitAmps = maxAmps ?? typicalAmps;
  if (isAtLeast(limitAmps, inputs.targetCurrentAmps)) return null;

  const limit = `${formatEnteredQuantity(limitAmps, 'A')} ${maxAmps === null ? 'typical current' : 'maximum'}`;
  return {
    title: 'Over-current',
    message: `${formatEnteredQuantity(inputs.targetCurrentAmps, 'A')} exceeds this LED’s ${limit}. Lower the current or pick a higher-power LED.`,
  };
}

function checkSharing({ inputs }: Branch): CircuitWarning | null {
  if (!inputs.isResistorShared) return null;
  return {
    title: 'Current sharing is unequal',
    message:
      'The LED with the lowest voltage takes the most current and fails first. Give each LED its own resistor.',
  };
}

function checkHeadroom(branch: Branch): CircuitWarning | null {
  if (branch.status !== 'solved' || !branch.hasLowHeadroom) return null;
  const remedy =
    branch.inputs.seriesCount > 1
      ? 'Raise the supply or use fewer LEDs in series.'
      : 'Raise the supply if you can.';
  return {
    title: 'Low headroom',
    message: `Only ${formatQuantity(branch.load.resistorVolts, 'V')} is left for the resistor, so small voltage changes move the current a lot. ${remedy}`,
  };
}

function checkRating(branch: Branch): CircuitWarning | null {
  if (branch.status !== 'solved' || isListedRating(branch.load.ratingWatts)) return null;
  return {
    title: 'Too much heat for a common resistor',
    message: `It would turn ${formatQuantity(branch.load.resistorWatts, 'W')} into heat. A constant-current driver is the better choice.`,
  };
}

function checkSupplyLimit(currentAmps: number, preset: SupplyPreset | null): CircuitWarning | null {
  if (preset?.limitMa === undefined || isAtLeast(preset.limitMa / 1000, currentAmps)) return null;
  const isPin = preset.group === 'pin';
  const remedy = isPin ? 'switch the LEDs with a transistor' : 'use a stronger supply';
  return {
    title: `Too much current for this ${isPin ? 'pin' : 'supply'}`,
    message: `${formatQuantity(currentAmps, 'A')} exceeds its ${formatQuantity(preset.limitMa / 1000, 'A')} limit. Lower the LED current or ${remedy}.`,
  };
}

/** Checks the preset's current limit with a resistor of `ohms` in place of the branch's snapped one. */
export function checkTrialSupplyLimit(
  { branch, circuit, preset }: BranchContext,
  ohms: number,
): CircuitWarning | null {
  const { inputs, load } = branch;
  const branchAmps = inputs.stringCount * calculateBranchLoad(inputs, ohms).ledCurrentAmps;
  const otherAmps = circuit.totalCurrentAmps - inputs.stringCount * load.ledCurrentAmps;
  return checkSupplyLimit(
    hasPinPerChannel(preset, circuit.topology) ? branchAmps : branchAmps + otherAmps,
    preset,
  );
}

/** Lists the amber warnings. In a circuit with several branches, a branch's warning names it. */
export function listWarnings({ circuit, led, preset }: Calculation): CircuitWarning[] {
  if (circuit === null) return [];
  const isLimitPerBranch = hasPinPerChannel(preset, circuit.topology);

  const branchWarnings = circuit.branches.flatMap((branch) =>
    [
      checkOverCurrent(branch, led),
      isLimitPerBranch && branch.status === 'solved'
        ? checkSupplyLimit(branch.load.ledCurrentAmps, preset)
        : null,
      checkRating(branch),
      checkSharing(branch),
      checkHeadroom(branch),
    ]
      .filter((warning) => warning !== null)
      .map((warning) => nameBranchWarning(warning, branch, circuit)),
  );
  const supplyWarning = isLimitPerBranch ? null : checkSupplyLimit(circuit.totalCurrentAmps, preset);
  return supplyWarning ? [supplyWarning, ...branchWarnings] : branchWarnings;
}

function nameBranchWarning(warning: CircuitWarning, branch: Branch, circuit: Circuit): CircuitWarning {
  if (circuit.branches.length === 1) return warning;
  return { ...warning, title: `${warning.title}: ${getBranchName(branch.inputs).toLowerCase()}` };
}
