export type ParseResult<Value = number> =
  { isValid: true; value: Value } | { isValid: false; message: string };

const NUMBER_WITH_SUFFIX = /^([+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+))\s*([a-zμ]*)$/i;
const AMBIGUOUS_COMMA = /^[+-]?[1-9]\d{0,2},\d{3}$/;

/** For `digits` whose one separator could be a decimal or a thousands separator. */
export function describeAmbiguousNumber(digits: string): string {
  return `${digits} can be read two ways. Type ${Number(digits.replace(',', '.'))} or ${digits.replace(/[.,]/, '')}.`;
}

/** Parses typed text with either decimal separator and an optional `unit` suffix in any case. */
export function parseDecimal(text: string, unit = ''): ParseResult {
  // NFKC maps full-width digits and punctuation to ASCII.
  const trimmedText = text.normalize('NFKC').trim();
  if (trimmedText === '') return { isValid: false, message: 'Enter a number.' };

  const [, digits, suffix] = NUMBER_WITH_SUFFIX.exec(trimmedText) ?? [];
  if (digits === undefined || (suffix && unit === '')) {
    return { isValid: false, message: 'Enter a plain number, with digits and at most one decimal point.' };
  }
  if (suffix && suffix.toLowerCase() !== unit.toLowerCase()) {
    return { isValid: false, message: `This field is in ${unit}. Type only the number, in ${unit}.` };
  }

  const value = Number(digits.replace(',', '.'));
  if (AMBIGUOUS_COMMA.test(digits)) {
    return {
      isValid: false,
      message: describeAmbiguousNumber(digits),
    };
  }
  return { isValid: true, value };
}
