import { evaluateExample } from '@/models/calculator/evaluateExample';
import { createLinkParams } from '@/tests/helpers/inputArbitraries';

import { calculatePreviewColor } from './calculatePreviewColor';

const solveCircuit = (type, values) => evaluateExample(type, createLinkParams(values)).circuit;

function solveRgb(vs, redMa, greenMa, blueMa) {
  return solveCircuit('rgb', {
    vs,
    channels: { r: { vf: 2, ifMa: redMa }, g: { vf: 3.2, ifMa: greenMa }, b: { vf: 3.2, ifMa: blueMa } },
  });
}

it('sums the actual branch currents behind a shared resistor', () => {
  expect(solveCircuit('parallel', { m: 4, parallelMode: 'shared' }).totalCurrentAmps).toBeCloseTo(3 / 39, 12);
});

it('gives the fraction of the supply power that reaches the LEDs as efficiency', () => {
  expect(solveCircuit('matrix', { vs: 12, vf: 3.2, n: 3, m: 4 }).efficiency).toBeCloseTo(0.8, 12);
});

it('gives the same resistors for common anode and common cathode', () => {
  expect(solveCircuit('rgb', { rgbConfig: 'commonAnode' }).branches).toEqual(
    solveCircuit('rgb', { rgbConfig: 'commonCathode' }).branches,
  );
});

it.each([
  ['one channel is off', solveRgb(5, 20, 20, 0), true],
  ['all channels are off', solveRgb(5, 0, 0, 0), false],
  ['the supply is too low for one channel', solveRgb(3, 20, 20, 0), false],
])('decides whether an RGB circuit is buildable when %s', (_, circuit, expected) => {
  expect(circuit.isBuildable).toBe(expected);
});

it.each([
  [[20, 10, 0], '#FF8000'],
  [[50, 20, 20], '#FFFFFF'],
  [[0, 0, 0], '#000000'],
])('previews currents of %j mA as %s', (currentsMa, expectedColor) => {
  expect(calculatePreviewColor(solveRgb(5, ...currentsMa), null)).toBe(expectedColor);
});
