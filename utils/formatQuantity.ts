const SMALLEST_PREFIX = { symbol: 'n', factor: 1e-9 };
const SI_PREFIXES = [
  { symbol: 'G', factor: 1e9 },
  { symbol: 'M', factor: 1e6 },
  { symbol: 'k', factor: 1e3 },
  { symbol: '', factor: 1 },
  { symbol: 'm', factor: 1e-3 },
  { symbol: 'µ', factor: 1e-6 },
];

// Rounds decimal ties up: 0.01875 is stored as 0.018749999999999999, which toPrecision would round down.
const TIE_BIAS = 1 + 1e-13;

export function roundToSignificantDigits(value: number, significantDigits: number): number {
  return Number((value * TIE_BIAS).toPrecision(significantDigits));
}

/** Formats without trailing zeros or a thousands separator: `17.6`, `1200`. */
export function formatNumber(value: number, significantDigits = 3): string {
  return String(roundToSignificantDigits(value, significantDigits));
}

/** Formats a value given in the base `unit` with an SI prefix: `4.7 kΩ`, `17.6 mA`. Below 1e-9 it reads 0. */
export function formatQuantity(value: number, unit: string, significantDigits = 3): string {
  // Rounding precedes the prefix choice so that 999.6 becomes "1 k", not "1000".
  const roundedValue = roundToSignificantDigits(value, significantDigits);
  const magnitude = Math.abs(roundedValue);
  if (magnitude < SMALLEST_PREFIX.factor) return `0 ${unit}`;

  const prefix = SI_PREFIXES.find(({ factor }) => magnitude >= factor) ?? SMALLEST_PREFIX;
  return `${formatNumber(roundedValue / prefix.factor, significantDigits)} ${prefix.symbol}${unit}`;
}

/** Formats a number that the user entered, with enough digits to read as it was typed. */
export function formatEnteredQuantity(value: number, unit: string): string {
  return formatQuantity(value, unit, 6);
}

/** Formats a `value` above `limit` with enough digits to differ from it: `25.03 mA`, not `25 mA`. */
export function formatExcess(value: number, limit: number, unit: string): string {
  const digitCount = [3, 4, 5].find((count) => roundToSignificantDigits(value, count) > limit);
  return formatQuantity(value, unit, digitCount ?? 6);
}

/** Formats as `4.75–5.25 V`. */
export function formatRange(min: number, max: number, unit: string): string {
  return `${formatNumber(min)}–${formatNumber(max)} ${unit}`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** Formats a count with a regular noun: `1 LED`, `3 LEDs`. */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
