import type { NumberLimits } from '@/constants/inputLimits';

import { parseDecimal, type ParseResult } from './parseDecimal';

/** Parses typed text and checks it against `limits`. The message tells the user what to enter. */
export function parseBoundedNumber(text: string, limits: NumberLimits): ParseResult {
  const { min, max, unit, isInteger = false } = limits;
  const rangeMessage = isInteger
    ? `Enter a whole number from ${min} to ${max}.`
    : `Enter a value from ${min} to ${`${max} ${unit}`.trim()}.`;

  const parsed = parseDecimal(text, unit);
  if (!parsed.isValid) return /\d/.test(text) ? parsed : { isValid: false, message: rangeMessage };

  const { value } = parsed;
  if (unit === 'mA' && value >= 0 && value < min) {
    return { isValid: false, message: `${rangeMessage} This field is in mA: for 0.02 A, type 20.` };
  }
  // A count of `1.000` is a whole number, but was probably meant as 1000.
  const isWholeNumber = Number.isInteger(value) && !text.includes('.000');
  if (value < min || value > max || (isInteger && !isWholeNumber)) {
    return { isValid: false, message: rangeMessage };
  }
  return parsed;
}
