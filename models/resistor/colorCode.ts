import { BAND_COLORS, type BandColor } from '@/constants/bandColors';

import { decomposeResistance } from './resistorDigits';

export const BAND_COUNTS = [4, 5] as const;
export type BandCount = (typeof BAND_COUNTS)[number];

export interface ColorBand {
  color: BandColor;
  /** `5`, `×10` or `±5%`. */
  meaning: string;
}

/** The index is the digit. */
export const DIGIT_COLORS: readonly BandColor[] = [
  'black',
  'brown',
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'violet',
  'grey',
  'white',
];

export const MULTIPLIER_BANDS: readonly (ColorBand & { exponent: number })[] = [
  { color: 'silver', exponent: -2, meaning: '×0.01' },
  { color: 'gold', exponent: -1, meaning: '×0.1' },
  { color: 'black', exponent: 0, meaning: '×1' },
  { color: 'brown', exponent: 1, meaning: '×10' },
  { color: 'red', exponent: 2, meaning: '×100' },
  { color: 'orange', exponent: 3, meaning: '×1k' },
  { color: 'yellow', exponent: 4, meaning: '×10k' },
  { color: 'green', exponent: 5, meaning: '×100k' },
  { color: 'blue', exponent: 6, meaning: '×1M' },
];

const DEFAULT_TOLERANCE_BANDS: Record<BandCount, ColorBand> = {
  4: { color: 'gold', meaning: '±5%' },
  5: { color: 'brown', meaning: '±1%' },
};

/** Returns null when `ohms` has no code with `bandCount` bands, such as 4.75 kΩ with four. */
export function encodeColorBands(ohms: number, bandCount: BandCount): ColorBand[] | null {
  const digits = decomposeResistance(ohms, bandCount - 2);
  const multiplierBand = MULTIPLIER_BANDS.find(({ exponent }) => exponent === digits?.exponent);
  if (digits === null || multiplierBand === undefined || ohms <= 0) return null;

  const digitBands = [...String(digits.significand)].flatMap((digit) => {
    const color = DIGIT_COLORS[Number(digit)];
    return color ? [{ color, meaning: digit }] : [];
  });
  return [...digitBands, multiplierBand, DEFAULT_TOLERANCE_BANDS[bandCount]];
}

/** Returns the colours of the shortest code for `ohms`, or none when it has no code. */
export function getBandColors(ohms: number): BandColor[] {
  const bands = encodeColorBands(ohms, 4) ?? encodeColorBands(ohms, 5) ?? [];
  return bands.map(({ color }) => color);
}

/** Formats as `brown, green, brown, gold`. */
export function formatBandColors(colors: readonly BandColor[]): string {
  return colors.map((color) => BAND_COLORS[color].name.toLowerCase()).join(', ');
}
