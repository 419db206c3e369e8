import type { SupplyPreset } from '@/constants/supplyPresets';
import {
  countStringsPerResistor,
  type BranchInputs,
  type SolvedBranch,
} from '@/models/circuit/calculateBranch';
import type { Circuit } from '@/models/circuit/calculateCircuit';
import { estimateLedDie, getLedDie, type LedDie } from '@/models/led/ledDie';
import type { Led } from '@/models/led/ledSchema';
import { hasPinPerChannel } from '@/models/supply/supplyPreset';
import { isApproximatelyEqual } from '@/utils/isAtLeast';

import { solveOperatingPoint, type OperatingPoint, type StringLoad } from './solveOperatingPoint';

export const RESISTOR_TOLERANCE = 0.05;
/** The source resistance may be this many times larger or smaller than the preset's. */
export const SOURCE_OHMS_SPREAD = 2;

/** One solved branch with everything that affects its real current. */
export interface BranchContext {
  branch: SolvedBranch;
  circuit: Circuit;
  led: Led | null;
  preset: SupplyPreset | null;
}

interface Corner {
  supply: 'minVolts' | 'volts' | 'maxVolts';
  die: 'minVolts' | 'typicalVolts' | 'maxVolts';
  resistorFactor: number;
  sourceOhmsFactor: number;
}

const CORNERS = {
  lowest: {
    supply: 'minVolts',
    die: 'maxVolts',
    resistorFactor: 1 + RESISTOR_TOLERANCE,
    sourceOhmsFactor: SOURCE_OHMS_SPREAD,
  },
  expected: { supply: 'volts', die: 'typicalVolts', resistorFactor: 1, sourceOhmsFactor: 1 },
  typicalAtMaxSupply: { supply: 'maxVolts', die: 'typicalVolts', resistorFactor: 1, sourceOhmsFactor: 1 },
  highest: {
    supply: 'maxVolts',
    die: 'minVolts',
    resistorFactor: 1 - RESISTOR_TOLERANCE,
    sourceOhmsFactor: 1 / SOURCE_OHMS_SPREAD,
  },
} satisfies Record<string, Corner>;

export interface CornerPoint extends OperatingPoint {
  /** In each resistor. */
  resistorWatts: number;
}

/** Returns the picked LED's curve when the entered Vf is its vfTyp, otherwise a curve through the entered point. */
export function getBranchDie(inputs: BranchInputs, led: Led | null): LedDie {
  const die = led && getLedDie(led, inputs.channel);
  if (die && isApproximatelyEqual(die.typicalVolts, inputs.forwardVolts)) return die;
  return estimateLedDie(inputs.forwardVolts, inputs.targetCurrentAmps, die?.maxAmps ?? null);
}

/** Solves the context's branch with a resistor of `ohms`. The other branches keep their snapped resistors. */
export function solveCorner(
  context: BranchContext,
  ohms: number,
  cornerName: keyof typeof CORNERS,
): CornerPoint {
  const { branch, circuit, led, preset } = context;
  const corner = CORNERS[cornerName];

  function buildLoad(inputs: BranchInputs, nominalOhms: number): StringLoad {
    const die = getBranchDie(inputs, led);
    return {
      curve: { typicalVolts: die[corner.die], typicalAmps: die.typicalAmps, ideality: die.ideality },
      seriesCount: inputs.seriesCount,
      stringCount: inputs.stringCount,
      // A resistor shared by m identical strings acts as m times its value in each.
      stringOhms: nominalOhms * corner.resistorFactor * countStringsPerResistor(inputs),
    };
  }

  const source = {
    supplyVolts: preset?.[corner.supply] ?? circuit.supplyVolts,
    sourceOhms: (preset?.sourceOhms ?? 0) * corner.sourceOhmsFactor,
  };
  const load = buildLoad(branch.inputs, ohms);
  const otherBranches = hasPinPerChannel(preset, circuit.topology)
    ? []
    : circuit.solvedBranches.filter((other) => other !== branch);
  const point = solveOperatingPoint(
    source,
    load,
    otherBranches.map((other) => buildLoad(other.inputs, other.snappedOhms)),
  );
  return {
    ...point,
    resistorWatts: point.currentAmps ** 2 * load.stringOhms * countStringsPerResistor(branch.inputs),
  };
}
