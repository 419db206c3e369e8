import { formatExactResistance, listNeighborValues, snapResistance } from './standardValues';

it('returns 120 Ω when the exact resistance equals that value within floating-point error', () => {
  expect(snapResistance((4.2 - 3) / 0.01, 'E24')).toBe(120);
});

it.each([0.3, 1.1e7, NaN])('throws for an exact resistance of %d Ω', (exactOhms) => {
  expect(() => snapResistance(exactOhms, 'E24')).toThrow(RangeError);
});

it.each([
  [37.5, '37.5 Ω'],
  [416.6667, '416.7 Ω'],
  [150.004, '150.004 Ω'],
  [120.00000000000001, '120 Ω'],
  [0.99999, '999.99 mΩ'],
])('formats an exact resistance of %d Ω as %s', (exactOhms, expectedText) => {
  expect(formatExactResistance(exactOhms, 'E24')).toBe(expectedText);
});

it('lists no neighbour below 1 Ω', () => {
  expect(listNeighborValues(1, 'E12')).toEqual([1, 1.2, 1.5, 1.8]);
});
