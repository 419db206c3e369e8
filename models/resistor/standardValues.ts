import { E_SERIES_SIGNIFICANDS, type ESeries } from '@/constants/eSeries';
import { MAX_RESISTOR_OHMS, MIN_RESISTOR_OHMS } from '@/constants/inputLimits';
import { findFirstSorted } from '@/utils/findFirstSorted';
import { formatQuantity, roundToSignificantDigits } from '@/utils/formatQuantity';
import { isAtLeast } from '@/utils/isAtLeast';

import { composeResistance } from './resistorDigits';

const DECADE_EXPONENTS = [-1, 0, 1, 2, 3, 4, 5];
const EXACT_OHMS_DIGITS = 4;

function buildStandardValues(eSeries: ESeries): number[] {
  const values = DECADE_EXPONENTS.flatMap((exponent) =>
    E_SERIES_SIGNIFICANDS[eSeries].map((significand) => composeResistance({ significand, exponent })),
  );
  return [...values, MAX_RESISTOR_OHMS];
}

/** Every standard resistance from 1 Ω to 10 MΩ, ascending. */
export const STANDARD_OHMS: Record<ESeries, readonly number[]> = {
  E24: buildStandardValues('E24'),
  E12: buildStandardValues('E12'),
};

/** Returns the smallest standard resistance at or above `exactOhms`. */
export function snapResistance(exactOhms: number, eSeries: ESeries): number {
  const snappedOhms = findFirstSorted(STANDARD_OHMS[eSeries], (ohms) => isAtLeast(ohms, exactOhms));
  if (snappedOhms === undefined || !isAtLeast(exactOhms, MIN_RESISTOR_OHMS)) {
    throw new RangeError(`exactOhms must be between 1 and 1e7; received ${exactOhms}`);
  }
  return snappedOhms;
}

/** Returns four consecutive standard values: one below `snappedOhms` if there is one, itself, and those above. */
export function listNeighborValues(snappedOhms: number, eSeries: ESeries): number[] {
  const values = STANDARD_OHMS[eSeries];
  const startIndex = Math.max(0, values.indexOf(snappedOhms) - 1);
  return values.slice(startIndex, startIndex + 4);
}

/** Uses four digits, and more where rounding would hide that `exactOhms` is above a standard value or below 1 Ω. */
export function formatExactResistance(exactOhms: number, eSeries: ESeries): string {
  const isMisleading = (roundedOhms: number): boolean =>
    isAtLeast(exactOhms, MIN_RESISTOR_OHMS)
      ? !isAtLeast(roundedOhms, exactOhms) && STANDARD_OHMS[eSeries].includes(roundedOhms)
      : roundedOhms === MIN_RESISTOR_OHMS;

  let digitCount = EXACT_OHMS_DIGITS;
  while (isMisleading(roundToSignificantDigits(exactOhms, digitCount))) digitCount += 1;
  return formatQuantity(exactOhms, 'Ω', digitCount);
}
