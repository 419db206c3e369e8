import { parseResistance } from './parseResistance';

it.each([
  ['220', 220],
  ['220 Ω', 220],
  ['220\u2126', 220],
  ['220 ohm', 220],
  [' 220 Ohms ', 220],
  ['220R', 220],
  ['4.7k', 4700],
  ['4,7K', 4700],
  ['4.7 kΩ', 4700],
  ['4.7 k ohm', 4700],
  ['4k7', 4700],
  ['4R7', 4.7],
  ['1M', 1e6],
  ['8m2', 8.2e6],
])('parses %j as %d Ω', (text, expectedOhms) => {
  expect(parseResistance(text)).toEqual({ isValid: true, value: expectedOhms });
});

it.each([
  ['', /such as 220/],
  ['-220', /such as 220/],
  ['220 V', /such as 220/],
  ['4.7k7', /plain number/],
  ['4,700', /two ways/],
  ['10.000', /Type 10 or 10000/],
  ['5 mΩ', /milliohms/],
  ['5 mOhm', /milliohms/],
  ['0.5', /from 1 Ω/],
  ['11M', /to 10 MΩ/],
])('rejects %j and names the cause', (text, expectedMessage) => {
  expect(parseResistance(text).message).toMatch(expectedMessage);
});
