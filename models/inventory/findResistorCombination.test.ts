import * as fc from 'fast-check';

import { STANDARD_OHMS } from '@/models/resistor/standardValues';
import { isAtLeast } from '@/utils/isAtLeast';

import { findResistorCombination } from './findResistorCombination';

function calculateTotal(topology, [firstOhms, secondOhms = 0]) {
  return topology === 'parallel' ? 1 / (1 / firstOhms + 1 / secondOhms) : firstOhms + secondOhms;
}

/** Returns Infinity when no single resistor or pair qualifies. */
function findTotalByBruteForce(inventoryOhms, exactOhms) {
  const findClosest = (totals, maxRatio) =>
    Math.min(...totals.filter((ohms) => isAtLeast(ohms, exactOhms) && isAtLeast(maxRatio * exactOhms, ohms)));
  const singleOhms = findClosest(inventoryOhms, 1.1);
  if (singleOhms < Infinity) return singleOhms;

  const pairs = inventoryOhms.flatMap((first) => inventoryOhms.map((second) => [first, second]));
  const pairTotals = pairs.flatMap((pair) => [
    calculateTotal('series', pair),
    calculateTotal('parallel', pair),
  ]);
  return findClosest([...inventoryOhms, ...pairTotals], 2);
}

const resistanceArbitrary = fc.oneof(
  fc.constantFrom(...STANDARD_OHMS.E24.filter((ohms) => ohms <= 10_000)),
  fc.integer({ min: 10, max: 20_000 }).map((tenths) => tenths / 10),
);
const inventoryArbitrary = fc
  .uniqueArray(resistanceArbitrary, { maxLength: 25, size: 'max' })
  .map((values) => values.sort((first, second) => first - second));

describe('findResistorCombination', () => {
  it('agrees with brute force', () => {
    fc.assert(
      fc.property(inventoryArbitrary, resistanceArbitrary, (inventoryOhms, exactOhms) => {
        const combination = findResistorCombination(inventoryOhms, exactOhms);

        expect(combination?.totalOhms ?? Infinity).toBeCloseTo(
          findTotalByBruteForce(inventoryOhms, exactOhms),
          4,
        );
      }),
      { numRuns: 1000 },
    );
  });

  it('returns parts from the inventory that make the total', () => {
    fc.assert(
      fc.property(inventoryArbitrary, resistanceArbitrary, (inventoryOhms, exactOhms) => {
        const combination = findResistorCombination(inventoryOhms, exactOhms);
        fc.pre(combination !== null);

        expect(inventoryOhms).toEqual(expect.arrayContaining(combination.partOhms));
        expect(calculateTotal(combination.topology, combination.partOhms)).toBeCloseTo(
          combination.totalOhms,
          6,
        );
      }),
    );
  });

  it.each([
    ['prefers a single resistor exactly 10% above to an exact pair', [50, 110], 100, 'single', [110]],
    ['prefers a closer pair to a single resistor over 10% above', [51, 100, 180], 150, 'series', [100, 51]],
    ['keeps a single resistor over 10% above when no pair is closer', [100, 180], 150, 'single', [180]],
    ['prefers a single resistor to a pair with the same total', [100, 200], 150, 'single', [200]],
    ['uses one value twice', [300], 150, 'parallel', [300, 300]],
    ['prefers the most similar parts among equal totals', [30, 75, 120], 150, 'series', [75, 75]],
    ['accepts a total of exactly twice the exact resistance', [600], 150, 'parallel', [600, 600]],
    ['ignores floating-point error in the exact resistance', [120, 130], (4.2 - 3) / 0.01, 'single', [120]],
  ])('%s', (_title, inventoryOhms, exactOhms, topology, partOhms) => {
    expect(findResistorCombination(inventoryOhms, exactOhms)).toMatchObject({ topology, partOhms });
  });

  it.each([[[]], [[10, 68]], [[620]]])('returns null for 150 Ω from %j', (inventoryOhms) => {
    expect(findResistorCombination(inventoryOhms, 150)).toBeNull();
  });
});
