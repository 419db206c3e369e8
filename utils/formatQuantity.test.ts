import { formatQuantity } from './formatQuantity';

it.each([
  [150, 'Ω', '150 Ω'],
  [4700, 'Ω', '4.7 kΩ'],
  [0.017576, 'A', '17.6 mA'],
  [1.2, 'A', '1.2 A'],
  [0.9996, 'A', '1 A'],
  [3 / 160, 'A', '18.8 mA'],
  [0.00009597, 'A', '96 µA'],
  [0, 'W', '0 W'],
])('formats %d %s as %s', (value, unit, expectedText) => {
  expect(formatQuantity(value, unit)).toBe(expectedText);
});
