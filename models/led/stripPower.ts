import type { NumberLimits } from '@/constants/inputLimits';
import { isAtLeast } from '@/utils/isAtLeast';

import type { Led, LedPart } from './ledSchema';

export type StripRating = NonNullable<LedPart['strip']>;

export const STRIP_LENGTH_LIMITS: NumberLimits = { min: 0.05, max: 100, unit: 'm' };
export const SUPPLY_SPARE_FRACTION = 0.2;

const COMMON_SUPPLY_AMPS = [0.5, 1, 1.5, 2, 3, 4, 5, 6, 8, 10, 15, 20, 30, 40, 50, 60];
const MAX_SUPPLY_WATTS = 360;

// Assumed limits for one power connection, beyond which the voltage drop visibly dims the far end.
const MAX_FEED_AMPS = 6;
const MAX_FEED_METERS = 5;

export interface StripPower {
  ledCount: number;
  amps: number;
  watts: number;
  /** `amps` plus the spare fraction. */
  requiredAmps: number;
  /** `count` is above 1 when no common supply delivers `requiredAmps`. */
  supply: { count: number; volts: number; amps: number; watts: number };
  /** The longest run that one power connection serves. Null when one connection serves the whole length. */
  feedIntervalMeters: number | null;
}

export function getStripRating(led: Led): StripRating | null {
  return 'strip' in led ? led.strip : null;
}

function selectSupply(volts: number, requiredAmps: number): StripPower['supply'] {
  const ratings = COMMON_SUPPLY_AMPS.filter((amps) => amps * volts <= MAX_SUPPLY_WATTS);
  const maxAmps = Math.max(...ratings);
  let count = 1;
  while (!isAtLeast(count * maxAmps, requiredAmps)) count += 1;
  const amps = ratings.find((rating) => isAtLeast(count * rating, requiredAmps)) ?? maxAmps;
  return { count, volts, amps, watts: volts * amps };
}

/** Calculates the load of `lengthMeters` of strip at full brightness, and the supply for it. */
export function calculateStripPower(strip: StripRating, lengthMeters: number): StripPower {
  const ampsPerMeter = strip.maPerMetre / 1000;
  const amps = ampsPerMeter * lengthMeters;
  const requiredAmps = amps * (1 + SUPPLY_SPARE_FRACTION);
  const feedMeters = Math.min(MAX_FEED_METERS, Math.round(MAX_FEED_AMPS / ampsPerMeter));
  return {
    ledCount: Math.round(strip.ledsPerMetre * lengthMeters),
    amps,
    watts: amps * strip.supplyVolts,
    requiredAmps,
    supply: selectSupply(strip.supplyVolts, requiredAmps),
    feedIntervalMeters: lengthMeters > feedMeters ? feedMeters : null,
  };
}

/** Formats as `12 V, 3 A`, or as `2 × 5 V, 40 A` for several supplies. */
export function formatSupply({ count, volts, amps }: StripPower['supply']): string {
  const rating = `${volts} V, ${amps} A`;
  return count === 1 ? rating : `${count} × ${rating}`;
}
