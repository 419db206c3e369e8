import { E96_SIGNIFICANDS } from '@/constants/eia96';
import { parseResistance } from '@/models/resistor/parseResistance';
import { decomposeResistance } from '@/models/resistor/resistorDigits';
import { STANDARD_OHMS } from '@/models/resistor/standardValues';
import type { ParseResult } from '@/utils/parseDecimal';

const MAX_QUOTED_LENGTH = 20;

const SPACE_BEFORE_UNIT = /\s(?=(?:[rkm]|[km]?(?:Ω|ohms?))(?:[\s,;]|$))/gi;
// A comma directly before a digit is not a separator here, because it may belong to the number.
const SEPARATOR = /[\s;]|,(?!\d)|\band\b/i;
const NUMBER_WITH_COMMA = /^\d+,\d+[^\d,]*$/;
const DECIMAL_COMMA = /^\d+,\d?[1-9]\D*$/;
const THOUSANDS_GROUPS = /^\d{1,3} \d{3}(?:Ω|ohms?)?$/i;
const ZERO_PADDED_NUMBER = /^0\d/;

function quoteText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${text}”`;
}

/** Whether `text` parses to an E24 or E96 resistance. */
function isStandardResistance(text: string): boolean {
  const parsed = parseResistance(text);
  if (!parsed.isValid) return false;
  const digits = decomposeResistance(parsed.value, 3);
  return (
    STANDARD_OHMS.E24.includes(parsed.value) ||
    (digits !== null && E96_SIGNIFICANDS.includes(digits.significand))
  );
}

/** True for `4,7k`. False for `10,22` and `22,1k`, which are not E24 values and may be two resistors. */
function hasDecimalComma(text: string): boolean {
  const parsed = parseResistance(text);
  return DECIMAL_COMMA.test(text) && parsed.isValid && STANDARD_OHMS.E24.includes(parsed.value);
}

/** True for `10 000` and `4 700`. False for `10 100`, where both numbers are standard resistances. */
function isGroupedNumber(first: string, second: string): boolean {
  if (!THOUSANDS_GROUPS.test(`${first} ${second}`)) return false;
  const areBothStandard = isStandardResistance(first) && isStandardResistance(second);
  return ZERO_PADDED_NUMBER.test(second) || (isStandardResistance(first + second) && !areBothStandard);
}

function listAdjacentPairs(texts: readonly string[]): [string, string][] {
  return texts.slice(1).map((text, index) => [texts[index] as string, text]);
}

function hasAmbiguousComma(token: string): boolean {
  if (NUMBER_WITH_COMMA.test(token)) return !hasDecimalComma(token);
  return listAdjacentPairs(token.split(',')).some(
    ([first, second]) => hasDecimalComma(`${first},${second}`) || isGroupedNumber(first, second),
  );
}

function findAmbiguousText(tokens: readonly string[]): string | undefined {
  const groupedNumber = listAdjacentPairs(tokens).find(([first, second]) => isGroupedNumber(first, second));
  return groupedNumber?.join(' ') ?? tokens.find(hasAmbiguousComma);
}

/** Parses resistances separated by spaces, commas, semicolons or `and`. One invalid entry rejects the whole list. */
export function parseResistanceList(text: string): ParseResult<number[]> {
  const normalizedText = text.normalize('NFKC').replace(/\s+/g, ' ').replace(SPACE_BEFORE_UNIT, '');
  const tokens = normalizedText.split(SEPARATOR);
  const ambiguousText = findAmbiguousText(tokens);
  if (ambiguousText !== undefined) {
    return {
      isValid: false,
      message: `${quoteText(ambiguousText)} could be one value or several. Write one value as 4700 or 4.7k, and put a comma and a space between values.`,
    };
  }

  const entries = tokens
    .flatMap((token) => (hasDecimalComma(token) ? token : token.split(',')))
    .filter(Boolean);
  if (entries.length === 0)
    return { isValid: false, message: 'Enter one or more values, such as 100, 180, 4k7.' };

  const values: number[] = [];
  for (const entry of entries) {
    const parsed = parseResistance(entry);
    if (!parsed.isValid) return { isValid: false, message: `Check ${quoteText(entry)}. ${parsed.message}` };
    values.push(parsed.value);
  }
  return { isValid: true, value: values };
}
