import { formatNumber, formatQuantity } from '@/utils/formatQuantity';

// The precision of `parseResistance`. It also covers every digit of a tolerance limit.
const SIGNIFICANT_DIGITS = 12;

/** Formats a marked or typed resistance without rounding it: `4.75 kΩ`, `4.7025 kΩ`, `0.47 Ω`. */
export function formatResistance(ohms: number): string {
  // No prefix below 1 Ω, because mΩ is easily misread as MΩ.
  if (ohms < 1) return `${formatNumber(ohms, SIGNIFICANT_DIGITS)} Ω`;
  return formatQuantity(ohms, 'Ω', SIGNIFICANT_DIGITS);
}
