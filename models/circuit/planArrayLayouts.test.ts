import { assert, constantFrom, integer, oneof, property, record } from 'fast-check';
import minBy from 'lodash/minBy';
import range from 'lodash/range';

import {
  currentMaArbitrary,
  forwardVoltsArbitrary,
  supplyVoltsArbitrary,
} from '@/tests/helpers/inputArbitraries';
import { isAtLeast } from '@/utils/isAtLeast';

import { countLeds } from './calculateCircuit';
import { describeStrings, planArrayLayouts } from './planArrayLayouts';

const arrayInputs = record({
  supplyVolts: supplyVoltsArbitrary,
  forwardVolts: forwardVoltsArbitrary,
  targetCurrentAmps: currentMaArbitrary.map((currentMa) => currentMa / 1000),
  ledCount: oneof(integer({ min: 1, max: 2500 }), integer({ min: 1, max: 40 })),
  eSeries: constantFrom('E24', 'E12'),
});

const assertForAllInputs = (check) => assert(property(arrayInputs, check), { numRuns: 500 });

/** Tries every string length in integer microvolts. */
function findBestSeriesCount({ supplyVolts, forwardVolts, targetCurrentAmps, ledCount }) {
  const [supply, forward, dropAtOneOhm] = [supplyVolts, forwardVolts, targetCurrentAmps].map((value) =>
    Math.round(value * 1e6),
  );
  const buildableCounts = range(1, Math.min(50, ledCount) + 1).filter(
    (count) => supply - count * forward >= dropAtOneOhm,
  );
  const soundCounts = buildableCounts.filter(
    (count) => supply - count * forward >= Math.max(500_000, (15 * supply) / 100),
  );
  return minBy(soundCounts, (count) => Math.ceil(ledCount / count)) ?? buildableCounts[0];
}

it('uses exactly the LED count in every layout', () => {
  assertForAllInputs((inputs) => {
    for (const { circuit } of planArrayLayouts(inputs)) expect(countLeds(circuit)).toBe(inputs.ledCount);
  });
});

it('never exceeds the target current in any string', () => {
  assertForAllInputs((inputs) => {
    for (const { load } of planArrayLayouts(inputs).flatMap(({ circuit }) => circuit.branches)) {
      expect(isAtLeast(inputs.targetCurrentAmps, load.ledCurrentAmps)).toBe(true);
    }
  });
});

it('recommends the same layout as brute force', () => {
  assertForAllInputs((inputs) => {
    expect(planArrayLayouts(inputs)[0]?.seriesCount).toBe(findBestSeriesCount(inputs));
  });
});

it('prefers more headroom between layouts with equally many strings', () => {
  const [{ circuit }] = planArrayLayouts({
    supplyVolts: 12,
    forwardVolts: 2,
    targetCurrentAmps: 0.02,
    ledCount: 8,
    eSeries: 'E24',
  });

  expect(describeStrings(circuit)).toBe('2 strings of 4');
});
