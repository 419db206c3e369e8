import { MAX_RESISTOR_OHMS, MIN_RESISTOR_OHMS } from '@/constants/inputLimits';
import { roundToSignificantDigits } from '@/utils/formatQuantity';
import { describeAmbiguousNumber, parseDecimal, type ParseResult } from '@/utils/parseDecimal';

const MULTIPLIERS: Record<string, number> = { r: 1, k: 1e3, m: 1e6 };

// Groups: leading number, multiplier letter, and the digits after the letter in `4k7` notation.
const RESISTANCE_PATTERN = /^([\d.,]+) ?(?:([rkm])(\d*))? ?(?:Ω|ohms?)?$/i;

// `4.700` is 4700 wherever the point groups thousands.
const THOUSANDS_WITH_POINT = /^[1-9]\d{0,2}\.\d\d0$/;

/** Parses `220`, `220 Ω`, `220 ohm`, `220R`, `4.7k`, `4,7K`, `4k7`, `4R7` or `1M` to ohms. */
export function parseResistance(text: string): ParseResult {
  const normalizedText = text.normalize('NFKC').replace(/\s+/g, ' ').trim();
  const [, leadingNumber, letter = 'R', decimals] = RESISTANCE_PATTERN.exec(normalizedText) ?? [];
  if (leadingNumber === undefined) {
    return { isValid: false, message: 'Enter a resistance such as 220, 4.7k or 4k7.' };
  }
  if (letter === 'm' && /(?:Ω|ohms?)$/i.test(normalizedText)) {
    return { isValid: false, message: 'mΩ means milliohms. For megohms, type a capital M.' };
  }
  if (letter.toUpperCase() === 'R' && THOUSANDS_WITH_POINT.test(leadingNumber)) {
    return { isValid: false, message: describeAmbiguousNumber(leadingNumber) };
  }

  const parsed = parseDecimal(decimals ? `${leadingNumber}.${decimals}` : leadingNumber);
  if (!parsed.isValid) return parsed;

  // Rounding removes the error of the multiplication: 8.2 * 1e6 evaluates to 8199999.999999999.
  const ohms = roundToSignificantDigits(parsed.value * (MULTIPLIERS[letter.toLowerCase()] ?? 1), 12);
  if (ohms < MIN_RESISTOR_OHMS || ohms > MAX_RESISTOR_OHMS) {
    return { isValid: false, message: 'Enter a value from 1 Ω to 10 MΩ.' };
  }
  return { isValid: true, value: ohms };
}
