import type { BandColor } from '@/constants/bandColors';

import { DIGIT_COLORS, MULTIPLIER_BANDS } from './colorCode';
import { formatResistance } from './formatResistance';
import { composeResistance } from './resistorDigits';

export interface BandOption {
  color: BandColor;
  /** The digit, the power of ten or the tolerance in percent, according to the band's role. */
  value: number;
  /** `5`, `×10` or `±5%`. */
  meaning: string;
}

interface BandRole {
  name: string;
  options: readonly BandOption[];
}

export interface BandReading {
  bands: BandOption[];
  ohms: number;
  tolerancePercent: number;
}

const DIGIT_OPTIONS = DIGIT_COLORS.map((color, digit) => ({ color, value: digit, meaning: String(digit) }));

const MULTIPLIER_OPTIONS: readonly BandOption[] = [
  { color: 'pink', value: -3, meaning: '×0.001' },
  ...MULTIPLIER_BANDS.map(({ color, exponent, meaning }) => ({ color, value: exponent, meaning })),
  { color: 'violet', value: 7, meaning: '×10M' },
  { color: 'grey', value: 8, meaning: '×100M' },
  { color: 'white', value: 9, meaning: '×1G' },
];

// From IEC 60062:2016.
const TOLERANCE_PERCENTS: readonly [BandColor, number][] = [
  ['silver', 10],
  ['gold', 5],
  ['red', 2],
  ['brown', 1],
  ['green', 0.5],
  ['blue', 0.25],
  ['violet', 0.1],
  ['orange', 0.05],
  ['yellow', 0.02],
  ['grey', 0.01],
];
const TOLERANCE_OPTIONS = TOLERANCE_PERCENTS.map(([color, value]) => ({
  color,
  value,
  meaning: `±${value}%`,
}));

/** Returns the name and the valid colours of the band at `bandIndex` on a resistor with four or five bands. */
export function getBandRole(bandIndex: number, bandCount: number): BandRole {
  if (bandIndex === bandCount - 1) return { name: 'Tolerance', options: TOLERANCE_OPTIONS };
  if (bandIndex === bandCount - 2) return { name: 'Multiplier', options: MULTIPLIER_OPTIONS };
  if (bandIndex === 0) return { name: 'First digit', options: DIGIT_OPTIONS.slice(1) };
  return { name: bandIndex === 1 ? 'Second digit' : 'Third digit', options: DIGIT_OPTIONS };
}

/** Reads four or five `colors` from left to right. Returns null when a colour is invalid at its index. */
export function decodeColorBands(colors: readonly BandColor[]): BandReading | null {
  const bands = colors.flatMap(
    (color, index) =>
      getBandRole(index, colors.length).options.find((option) => option.color === color) ?? [],
  );
  const [multiplier, tolerance] = bands.slice(-2);
  if (bands.length < colors.length || multiplier === undefined || tolerance === undefined) return null;

  const significand = bands.slice(0, -2).reduce((sum, digit) => sum * 10 + digit.value, 0);
  return {
    bands,
    ohms: composeResistance({ significand, exponent: multiplier.value }),
    tolerancePercent: tolerance.value,
  };
}

/** Reads the same bands from right to left. Returns null when that is invalid or gives the same reading. */
export function reverseReading({ bands }: BandReading): BandReading | null {
  const reversedColors = bands.map(({ color }) => color).reverse();
  const isPalindrome = bands.every(({ color }, index) => color === reversedColors[index]);
  return isPalindrome ? null : decodeColorBands(reversedColors);
}

/** Formats as `4.7 kΩ ±5%`. */
export function formatBandReading({ ohms, tolerancePercent }: BandReading): string {
  return `${formatResistance(ohms)} ±${tolerancePercent}%`;
}

/** Formats as `4.465 kΩ to 4.935 kΩ`. */
export function formatToleranceRange({ ohms, tolerancePercent }: BandReading): string {
  const deviationOhms = (ohms * tolerancePercent) / 100;
  return `${formatResistance(ohms - deviationOhms)} to ${formatResistance(ohms + deviationOhms)}`;
}
