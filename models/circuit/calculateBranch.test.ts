import { assert, constantFrom, integer, oneof, property, record } from 'fast-check';

import { encodeColorBands } from '@/models/resistor/colorCode';
import { isListedRating } from '@/models/resistor/powerRating';
import { calculateReference } from '@/tests/helpers/calculateReference';

import { calculateBranch, calculateMaxSeriesCount, isHeadroomLow } from './calculateBranch';

function solveString(supplyVolts, forwardVolts, seriesCount, currentMa, eSeries = 'E24') {
  return calculateBranch({
    supplyVolts,
    forwardVolts,
    seriesCount,
    targetCurrentAmps: currentMa / 1000,
    stringCount: 1,
    eSeries,
  });
}

const formatBands = (ohms, bandCount) =>
  encodeColorBands(ohms, bandCount)
    .map(({ color }) => color)
    .join(' ');

it.each([
  [9, 1.8, 1, 5, 'E24', 1500, 4.8, 0.125, 'brown green red gold', 'brown green black brown brown'],
  [3.3, 2.2, 1, 20, 'E24', 56, 19.64, 0.125, 'green blue black gold', 'green blue black gold brown'],
  [9, 2, 1, 20, 'E24', 360, 19.44, 0.5, 'orange blue brown gold', 'orange blue black black brown'],
  [14.5, 2, 1, 30, 'E12', 470, 26.6, 1, 'yellow violet brown gold', 'yellow violet black black brown'],
  [9, 2, 3, 20, 'E24', 150, 20, 0.125, 'brown green brown gold', 'brown green black black brown'],
  [9, 2, 4, 25, 'E12', 47, 21.28, 0.125, 'yellow violet black gold', 'yellow violet black gold brown'],
  [12, 3.2, 3, 20, 'E24', 120, 20, 0.125, 'brown red brown gold', 'brown red black black brown'],
  [4.2, 3, 1, 10, 'E24', 120, 10, 0.125, 'brown red brown gold', 'brown red black black brown'],
  [12, 2.8, 3, 20, 'E24', 180, 20, 0.25, 'brown grey brown gold', 'brown grey black black brown'],
  [9, 3.3, 2, 20, 'E12', 120, 20, 0.125, 'brown red brown gold', 'brown red black black brown'],
  [3.3, 3, 1, 300, 'E24', 1, 300, 0.25, 'brown black gold gold', 'brown black black silver brown'],
  [12, 2, 1, 100, 'E24', 100, 100, 2, 'brown black brown gold', 'brown black black black brown'],
  [4.5, 2, 1, 25, 'E24', 100, 25, 0.125, 'brown black brown gold', 'brown black black black brown'],
  [3.3, 3.2, 1, 20, 'E24', 5.1, 19.61, 0.125, 'green brown gold gold', 'green brown black silver brown'],
  [5, 3.4, 1, 350, 'E24', 4.7, 340.4, 2, 'yellow violet gold gold', 'yellow violet black silver brown'],
  [12, 3.2, 1, 350, 'E24', 27, 325.9, 5.8, 'red violet black gold', 'red violet black gold brown'],
  [60, 0.5, 1, 0.1, 'E24', 620000, 0.09597, 0.125, 'blue red yellow gold', 'blue red black orange brown'],
])(
  'solves %d V, Vf %d V × %d, %d mA in %s with %d Ω',
  (
    supplyVolts,
    forwardVolts,
    seriesCount,
    currentMa,
    eSeries,
    ohms,
    actualMa,
    ratingWatts,
    fourBands,
    fiveBands,
  ) => {
    const { snappedOhms, load } = solveString(supplyVolts, forwardVolts, seriesCount, currentMa, eSeries);

    expect(snappedOhms).toBe(ohms);
    expect(Number((load.ledCurrentAmps * 1000).toPrecision(4))).toBe(actualMa);
    expect(load.ratingWatts).toBe(ratingWatts);
    expect([formatBands(ohms, 4), formatBands(ohms, 5)]).toEqual([fourBands, fiveBands]);
  },
);

it.each([
  [9.9, 3.3, 3, 20, 'E24', 'supplyTooLow'],
  [3.7, 2.9, 1, 1500, 'E24', 'driverRequired'],
])(
  'reports %d V, Vf %d V × %d, %d mA in %s as %s',
  (supplyVolts, forwardVolts, seriesCount, currentMa, eSeries, status) => {
    expect(solveString(supplyVolts, forwardVolts, seriesCount, currentMa, eSeries).status).toBe(status);
  },
);

it('reports a current of 0 as off without checking the supply', () => {
  expect(solveString(1, 3.2, 1, 0).status).toBe('off');
});

it('throws for a NaN input', () => {
  expect(() => solveString(NaN, 2, 1, 20)).toThrow(RangeError);
});

it('agrees with integer arithmetic across the input range', () => {
  // Multiples of a large step land exactly on thresholds, where floating-point error changes the answer.
  const createSteppedInteger = (min, max, steps) =>
    constantFrom(...steps).chain((step) =>
      integer({ min: Math.ceil(min / step), max: max / step }).map((count) => count * step),
    );
  const count = oneof(integer({ min: 1, max: 4 }), integer({ min: 1, max: 50 }));
  const integerInputs = record({
    supplyMillivolts: createSteppedInteger(500, 60_000, [1, 100]),
    forwardMillivolts: oneof(
      createSteppedInteger(500, 12_000, [1, 100]),
      createSteppedInteger(500, 3600, [100]),
    ),
    currentMicroamps: oneof(
      createSteppedInteger(100, 3_000_000, [1, 50_000]),
      createSteppedInteger(100, 50_000, [100, 5000]),
    ),
    seriesCount: count,
    sharedCount: count,
    eSeries: constantFrom('E24', 'E12'),
  });

  assert(
    property(integerInputs, (inputs) => {
      const { status, snappedOhms, load } = calculateBranch({
        supplyVolts: inputs.supplyMillivolts / 1000,
        forwardVolts: inputs.forwardMillivolts / 1000,
        targetCurrentAmps: inputs.currentMicroamps / 1000 / 1000,
        seriesCount: inputs.seriesCount,
        stringCount: inputs.sharedCount,
        isResistorShared: true,
        eSeries: inputs.eSeries,
      });
      const solution = status === 'solved' && {
        snappedOhms,
        listedRatingWatts: isListedRating(load.ratingWatts) ? load.ratingWatts : null,
        fourBands: formatBands(snappedOhms, 4),
        fiveBands: formatBands(snappedOhms, 5),
      };

      expect({ status, ...solution }).toEqual(calculateReference(inputs));
    }),
    { numRuns: 10_000 },
  );
});

it.each([
  [5, 2, 2],
  [9.9, 3.3, 2],
  [6, 2, 2],
  [1.5, 2, 0],
])('fits LEDs on %d V at Vf %d V: %d', (supplyVolts, forwardVolts, expectedCount) => {
  expect(calculateMaxSeriesCount(supplyVolts, forwardVolts)).toBe(expectedCount);
});

it.each([
  [3.3, 2.8, false],
  [3.3, 2.81, true],
  [12, 10.2, false],
  [12, 10.21, true],
])('classifies the headroom of %d V over %d V as low: %s', (supplyVolts, stringVolts, expected) => {
  expect(isHeadroomLow(supplyVolts, stringVolts)).toBe(expected);
});
