import { COUNT_LIMITS, CURRENT_MA_LIMITS } from '@/constants/inputLimits';

import { parseBoundedNumber } from './parseBoundedNumber';

it.each([
  ['3.2', 3.2],
  ['3,2', 3.2],
  ['.5', 0.5],
  ['5.', 5],
  ['0,125', 0.125],
  [' 20 ', 20],
  ['20ma', 20],
  ['20\u00A0MA', 20],
  ['+5', 5],
  ['２０', 20],
  ['0.1', 0.1],
  ['3000', 3000],
])('parses %j as %d mA', (text, expectedValue) => {
  expect(parseBoundedNumber(text, CURRENT_MA_LIMITS)).toEqual({ isValid: true, value: expectedValue });
});

it.each([
  ['', 'Enter a value from 0.1 to 3000 mA.'],
  ['3001', 'Enter a value from 0.1 to 3000 mA.'],
  ['-5', 'Enter a value from 0.1 to 3000 mA.'],
  ['1,000', 'Type 1 or 1000.'],
  ['1e3', 'plain number'],
  ['0x10', 'plain number'],
  ['3..2', 'plain number'],
  ['20 A', 'This field is in mA'],
  ['0.02', 'for 0.02 A, type 20'],
])('rejects %j in a current field with "%s"', (text, expectedMessage) => {
  expect(parseBoundedNumber(text, CURRENT_MA_LIMITS).message).toContain(expectedMessage);
});

it.each(['2.5', '1.000'])('rejects the count %s', (text) => {
  expect(parseBoundedNumber(text, COUNT_LIMITS).message).toBe('Enter a whole number from 1 to 50.');
});
