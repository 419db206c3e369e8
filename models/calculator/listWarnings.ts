import type { SupplyPreset } from '@/constants/supplyPresets';
import type { Branch } from '@/models/circuit/calculateBranch';
import type { Circuit } from '@/models/circuit/calculateCircuit';
import { getBranchName } from '@/models/circuit/getBranchName';
import { getLedDie } from '@/models/led/ledDie';
import type { Led } from '@/models/led/ledSchema';
import type { RealWorldCheck } from '@/models/realWorld/checkRealWorld';
import type { BranchContext } from '@/models/realWorld/solveCorner';
import { isListedRating } from '@/models/resistor/powerRating';
import { hasPinPerChannel } from '@/models/supply/supplyPreset';
import {
  formatEnteredQuantity,
  formatExcess,
  formatQuantity,
  roundToSignificantDigits,
} from '@/utils/formatQuantity';
import { isAtLeast } from '@/utils/isAtLeast';

import type { Calculation } from './evaluateForm';

export interface CircuitWarning {
  title: string;
  message: string;
}

function checkOverCurrent(
  { inputs }: Branch,
  led: Led | null,
  currentAmps = inputs.targetCurrentAmps,
): CircuitWarning | null {
  if (led === null) return null;
  const { maxAmps, typicalAmps } = getLedDie(led, inputs.channel);
  const limitAmps = maxAmps ?? typicalAmps;
  if (isAtLeast(limitAmps, currentAmps)) return null;

  const limit = `${formatEnteredQuantity(limitAmps, 'A')} ${maxAmps === null ? 'typical current' : 'maximum'}`;
  return {
    title: 'Over-current',
    message: `${formatEnteredQuantity(currentAmps, 'A')} exceeds this LED’s ${limit}. Lower the current or pick a higher-power LED.`,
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
    message: `${formatExcess(currentAmps, preset.limitMa / 1000, 'A')} exceeds its ${formatQuantity(preset.limitMa / 1000, 'A')} limit. Lower the LED current or ${remedy}.`,
  };
}

function checkCommonPin({ topology }: Circuit, led: Led | null): CircuitWarning | null {
  const wiredPin = topology === 'rgbCommonAnode' ? 'anode' : 'cathode';
  if (!led?.isRgb || led.commonPin === null || led.commonPin === wiredPin) return null;
  return {
    title: `This LED has a common ${led.commonPin}`,
    message: `It will not light when wired as a common ${wiredPin}. Change the common pin, or pick another LED.`,
  };
}

/** Lists the warnings for a tried resistor that its real-world verdict does not cover. */
export function listTrialWarnings(
  { branch, circuit, led, preset }: BranchContext,
  { formulaAmps, verdict }: RealWorldCheck,
): CircuitWarning[] {
  const { inputs, load } = branch;
  const branchAmps = inputs.stringCount * formulaAmps;
  const otherAmps = circuit.totalCurrentAmps - inputs.stringCount * load.ledCurrentAmps;
  const supplyAmps = hasPinPerChannel(preset, circuit.topology) ? branchAmps : branchAmps + otherAmps;
  return [
    checkSupplyLimit(supplyAmps, preset),
    verdict === null ? checkOverCurrent(branch, led, roundToSignificantDigits(formulaAmps, 3)) : null,
  ].filter((warning) => warning !== null);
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
  return [checkCommonPin(circuit, led), supplyWarning, ...branchWarnings].filter(
    (warning) => warning !== null,
  );
}

function nameBranchWarning(warning: CircuitWarning, branch: Branch, circuit: Circuit): CircuitWarning {
  if (circuit.branches.length === 1) return warning;
  return { ...warning, title: `${warning.title}: ${getBranchName(branch.inputs).toLowerCase()}` };
}
