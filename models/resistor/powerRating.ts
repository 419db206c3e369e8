import { formatQuantity, roundToSignificantDigits } from '@/utils/formatQuantity';
import { isAtLeast } from '@/utils/isAtLeast';

export const LISTED_RATINGS_WATTS: readonly number[] = [0.125, 0.25, 0.5, 1, 2, 5];

/** A resistor's rating must be at least this multiple of the power that it dissipates. */
export const POWER_SAFETY_FACTOR = 2;

/** Returns the smallest listed rating of at least `watts`. Above 5 W, rounds `watts` up to 0.1 W or three digits. */
export function roundUpToRating(watts: number): number {
  const listedWatts = LISTED_RATINGS_WATTS.find((ratingWatts) => isAtLeast(ratingWatts, watts));
  if (listedWatts !== undefined) return listedWatts;

  const stepWatts = Math.max(0.1, 10 ** (Math.floor(Math.log10(watts)) - 2));
  const nearestWatts = Math.round(watts / stepWatts) * stepWatts;
  return roundToSignificantDigits(
    isAtLeast(nearestWatts, watts) ? nearestWatts : nearestWatts + stepWatts,
    3,
  );
}

export function suggestRating(dissipatedWatts: number): number {
  return roundUpToRating(POWER_SAFETY_FACTOR * dissipatedWatts);
}

export function isListedRating(ratingWatts: number): boolean {
  return LISTED_RATINGS_WATTS.includes(ratingWatts);
}

/** Formats as `1/8 W`, `2 W` or `5.8 W`. */
export function formatRating(ratingWatts: number): string {
  return ratingWatts < 1 ? `1/${1 / ratingWatts} W` : formatQuantity(ratingWatts, 'W');
}

/** Like `formatRating`, but an unlisted rating reads `Needs at least 5.8 W`. */
export function describeRating(ratingWatts: number): string {
  return isListedRating(ratingWatts)
    ? formatRating(ratingWatts)
    : `Needs at least ${formatRating(ratingWatts)}`;
}
