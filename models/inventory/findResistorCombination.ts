import { findFirstSorted } from '@/utils/findFirstSorted';
import { isAtLeast } from '@/utils/isAtLeast';

/** A single resistor up to this multiple of the exact resistance takes precedence over a closer pair. */
const MAX_PREFERRED_SINGLE_RATIO = 1.1;

/** No combination above this multiple of the exact resistance is suggested. */
export const MAX_COMBINATION_RATIO = 2;

type PairTopology = 'series' | 'parallel';

export interface ResistorCombination {
  topology: 'single' | PairTopology;
  /** One or two resistances, descending. */
  partOhms: number[];
  totalOhms: number;
}

function calculatePairResistance(topology: PairTopology, firstOhms: number, secondOhms: number): number {
  const sumOhms = firstOhms + secondOhms;
  return topology === 'series' ? sumOhms : (firstOhms * secondOhms) / sumOhms;
}

function findClosestSingle(inventoryOhms: readonly number[], exactOhms: number): ResistorCombination | null {
  const totalOhms = findFirstSorted(inventoryOhms, (ohms) => isAtLeast(ohms, exactOhms));
  return totalOhms === undefined ? null : { topology: 'single', partOhms: [totalOhms], totalOhms };
}

/**
 * A two-pointer search, valid because the total of either topology increases with each part. Of equal totals it
 * keeps the last, whose parts are the most similar and so share the power most evenly.
 */
function findClosestPair(
  inventoryOhms: readonly number[],
  exactOhms: number,
  topology: PairTopology,
): ResistorCombination | null {
  let closest: ResistorCombination | null = null;
  let lowIndex = 0;
  let highIndex = inventoryOhms.length - 1;
  while (lowIndex <= highIndex) {
    const lowOhms = inventoryOhms[lowIndex] as number;
    const highOhms = inventoryOhms[highIndex] as number;
    const totalOhms = calculatePairResistance(topology, lowOhms, highOhms);
    if (isAtLeast(totalOhms, exactOhms)) {
      if (closest === null || isAtLeast(closest.totalOhms, totalOhms)) {
        closest = { topology, partOhms: [highOhms, lowOhms], totalOhms };
      }
      highIndex -= 1;
    } else {
      lowIndex += 1;
    }
  }
  return closest;
}

/**
 * Returns the best resistor or pair from the ascending `inventoryOhms` at or above `exactOhms`, in linear time.
 * A pair may use one value twice. On a tie the order of precedence is single, series, parallel.
 */
export function findResistorCombination(
  inventoryOhms: readonly number[],
  exactOhms: number,
): ResistorCombination | null {
  let closest = findClosestSingle(inventoryOhms, exactOhms);
  if (closest && isAtLeast(exactOhms * MAX_PREFERRED_SINGLE_RATIO, closest.totalOhms)) return closest;

  for (const topology of ['series', 'parallel'] as const) {
    const pair = findClosestPair(inventoryOhms, exactOhms, topology);
    if (pair && (closest === null || !isAtLeast(pair.totalOhms, closest.totalOhms))) closest = pair;
  }
  return closest && isAtLeast(exactOhms * MAX_COMBINATION_RATIO, closest.totalOhms) ? closest : null;
}
