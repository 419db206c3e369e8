import { calculateBranchLoad, type BranchLoad, type SolvedBranch } from '@/models/circuit/calculateBranch';
import { formatResistance } from '@/models/resistor/formatResistance';
import { describeRating, isListedRating, suggestRating } from '@/models/resistor/powerRating';
import { formatExactResistance } from '@/models/resistor/standardValues';
import { formatQuantity } from '@/utils/formatQuantity';

import {
  findResistorCombination,
  MAX_COMBINATION_RATIO,
  type ResistorCombination,
} from './findResistorCombination';

export interface PartDescription {
  ohms: number;
  powerText: string;
  ratingText: string;
}

export interface StockDescription {
  title: string;
  subtitle: string;
  /** One entry for each distinct value of a substitute. */
  parts?: PartDescription[];
  /** Present when the branch needs the substitute more than once. */
  quantityText?: string;
}

function formatCombination({ topology, partOhms, totalOhms }: ResistorCombination): string {
  if (topology === 'single') return `${formatResistance(totalOhms)} also works`;
  return `${partOhms.map(formatResistance).join(topology === 'series' ? ' + ' : ' and ')} in ${topology}`;
}

function describeParts({ topology, partOhms }: ResistorCombination, load: BranchLoad): PartDescription[] {
  const distinctOhms = [...new Set(partOhms)];
  const powerSuffix = distinctOhms.length < partOhms.length ? ' each' : '';
  return distinctOhms.map((ohms) => {
    const watts =
      topology === 'series' ? load.resistorCurrentAmps ** 2 * ohms : load.resistorVolts ** 2 / ohms;
    const ratingWatts = suggestRating(watts);
    return {
      ohms,
      powerText: formatQuantity(watts, 'W') + powerSuffix,
      ratingText: (isListedRating(ratingWatts) ? 'Needs ' : '') + describeRating(ratingWatts),
    };
  });
}

function describeCombination(
  combination: ResistorCombination,
  { inputs, resistorCount }: SolvedBranch,
): StockDescription {
  const load = calculateBranchLoad(inputs, combination.totalOhms);
  const stringNoun = inputs.seriesCount > 1 ? 'string' : 'LED';
  const currentSuffix = inputs.stringCount > 1 ? ` per ${stringNoun}` : '';
  const partNoun = combination.topology === 'single' ? 'resistors' : 'pairs';
  return {
    title: formatCombination(combination),
    subtitle: `From my resistors · ${formatQuantity(load.ledCurrentAmps, 'A')}${currentSuffix}`,
    parts: describeParts(combination, load),
    quantityText: resistorCount > 1 ? `Use ${resistorCount} ${partNoun}, one per ${stringNoun}` : undefined,
  };
}

/** Says how to build the resistor of `branch` from the ascending `inventoryOhms`. */
export function describeStockOption(
  branch: SolvedBranch,
  inventoryOhms: readonly number[],
): StockDescription {
  const { exactOhms, snappedOhms, inputs } = branch;
  if (inventoryOhms.length === 0) {
    return { title: `No ${formatResistance(snappedOhms)} to hand?`, subtitle: 'Mark the resistors you have' };
  }
  if (inventoryOhms.includes(snappedOhms)) {
    return { title: `${formatResistance(snappedOhms)} is in stock`, subtitle: 'From my resistors' };
  }

  const combination = findResistorCombination(inventoryOhms, exactOhms);
  if (combination) return describeCombination(combination, branch);

  const minText = formatExactResistance(exactOhms, inputs.eSeries);
  const maxText = formatExactResistance(exactOhms * MAX_COMBINATION_RATIO, inputs.eSeries);
  return {
    title: 'Nothing close in stock',
    subtitle: `None of your resistors, alone or in a pair, makes ${minText} to ${maxText}`,
  };
}
