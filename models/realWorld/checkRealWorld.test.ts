import { assert, constantFrom, option, property, record } from 'fast-check';

import { CIRCUIT_TYPES } from '@/constants/circuitTypes';
import { SUPPLY_PRESETS } from '@/constants/supplyPresets';
import { evaluateExample } from '@/models/calculator/evaluateExample';
import { LED_CATALOG } from '@/models/led/catalog';
import { STANDARD_OHMS } from '@/models/resistor/standardValues';
import {
  countArbitrary,
  createLinkParams,
  currentMaArbitrary,
  forwardVoltsArbitrary,
  supplyVoltsArbitrary,
} from '@/tests/helpers/inputArbitraries';

import { checkRealWorld } from './checkRealWorld';

function listContexts(type, values) {
  const { circuit, led, preset } = evaluateExample(type, createLinkParams(values));
  return circuit.solvedBranches.map((branch) => ({ branch, circuit, led, preset }));
}

const checkFirstBranch = (type, values) => checkRealWorld(listContexts(type, values)[0]);

function assertForAllBranches(check) {
  const makeOptional = (arbitrary) => option(arbitrary, { nil: undefined, freq: 2 });
  const values = record({
    vs: makeOptional(supplyVoltsArbitrary),
    vf: makeOptional(forwardVoltsArbitrary),
    ifMa: makeOptional(currentMaArbitrary),
    n: countArbitrary,
    m: countArbitrary,
    parallelMode: constantFrom('perLed', 'shared'),
    ledRef: makeOptional(constantFrom(...LED_CATALOG.map(({ id }) => id))),
    supplyPreset: constantFrom(...SUPPLY_PRESETS.map(({ id }) => id)),
  });
  assert(
    property(constantFrom(...CIRCUIT_TYPES), values, (type, inputs) =>
      listContexts(type, inputs).forEach(check),
    ),
    { numRuns: 1500 },
  );
}

it('orders lowest, expected and highest across the input range', () => {
  assertForAllBranches((context) => {
    const { lowest, expected, highest } = checkRealWorld(context);

    expect(lowest.currentAmps).toBeGreaterThanOrEqual(0);
    expect(expected.currentAmps).toBeGreaterThanOrEqual(lowest.currentAmps);
    expect(highest.currentAmps).toBeGreaterThanOrEqual(expected.currentAmps);
    expect(highest.currentAmps).toBeLessThan(Infinity);
  });
});

it('only names remedies that are within limits', () => {
  assertForAllBranches((context) => {
    const remedy = checkRealWorld(context).verdict?.remedy;

    if (remedy)
      expect(checkRealWorld(context, remedy.ohms, remedy.ratingWatts).verdict.level).toBe('withinLimits');
  });
});

it('names the smallest resistor that is within limits', () => {
  const [context] = listContexts('series', { ledRef: '5mm-blue', supplyPreset: 'adapter-12v' });
  const remedyIndex = STANDARD_OHMS.E24.indexOf(checkRealWorld(context).verdict.remedy.ohms);

  expect(checkRealWorld(context, STANDARD_OHMS.E24[remedyIndex - 1]).verdict.level).toBe('littleMargin');
});

it('ranges from 15.1 to 24.1 mA for "5 mm red" on USB', () => {
  const { lowest, highest } = checkFirstBranch('single', { ledRef: '5mm-red', supplyPreset: 'usb' });

  expect(lowest.currentAmps).toBeCloseTo(0.01511, 5);
  expect(highest.currentAmps).toBeCloseTo(0.02407, 5);
});

it.each([
  [20, 'withinLimits'],
  [28, 'littleMargin'],
  [30, 'overLimit'],
])('rates "5 mm red" at %d mA on USB as %s', (ifMa, expectedLevel) => {
  expect(checkFirstBranch('single', { ledRef: '5mm-red', supplyPreset: 'usb', ifMa }).verdict.level).toBe(
    expectedLevel,
  );
});

it('names a larger rating when only the resistor power is exceeded', () => {
  const [context] = listContexts('single', { ledRef: '5mm-red', vs: 12 });

  expect(checkRealWorld(context, 510, 0.125).verdict).toMatchObject({
    exceededLimit: 'power',
    remedy: { ohms: 510, ratingWatts: 0.25 },
  });
});

it.each([
  ['no LED is picked', 'single', {}],
  ['the resistor is shared', 'parallel', { ledRef: '5mm-red', parallelMode: 'shared' }],
])('gives no limit or verdict when %s', (_, type, values) => {
  expect(checkFirstBranch(type, values)).toMatchObject({ limitAmps: null, verdict: null });
});

it('passes the curve through the entered point when Vf differs from vfTyp', () => {
  const { die } = checkFirstBranch('single', { ledRef: '5mm-blue', vf: 2.7, ifMa: 2 });

  expect(die).toMatchObject({ typicalVolts: 2.7, typicalAmps: 0.002, maxAmps: 0.03 });
});

it('loads a pin with only its own RGB channel', () => {
  const redChannel = checkFirstBranch('rgb', { supplyPreset: 'uno-r3-pin' });
  const singleLed = checkFirstBranch('single', { supplyPreset: 'uno-r3-pin' });

  expect(redChannel.expected).toEqual(singleLed.expected);
});
