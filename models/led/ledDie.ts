import type { RgbChannel } from '@/constants/circuitTypes';

import type { Led } from './ledSchema';
import type { DiodeCurve } from './shockley';

/** The typical current when no LED is picked. */
export const DEFAULT_TYPICAL_MA = 20;

const ESTIMATED_SPREAD_VOLTS = 0.2;

/** The electrical figures of one emitter, with fallbacks applied. */
export interface LedDie extends DiodeCurve {
  minVolts: number;
  maxVolts: number;
  /** Null when ifMax is unknown. */
  maxAmps: number | null;
}

/** Estimates the effective ideality from the forward voltage, which indicates the material and the die count. */
export function estimateIdeality(forwardVolts: number): number {
  if (forwardVolts < 1.7) return 2.8;
  if (forwardVolts < 2.6) return 4.2;
  return 8.5 * Math.round(forwardVolts / 3.2);
}

export function estimateLedDie(typicalVolts: number, typicalAmps: number, maxAmps: number | null): LedDie {
  return {
    typicalVolts,
    typicalAmps,
    ideality: estimateIdeality(typicalVolts),
    minVolts: typicalVolts - ESTIMATED_SPREAD_VOLTS,
    maxVolts: typicalVolts + ESTIMATED_SPREAD_VOLTS,
    maxAmps,
  };
}

/** Returns the figures of `led`, or of one `channel` of an RGB part. */
export function getLedDie(led: Led, channel?: RgbChannel): LedDie {
  const maxAmps = led.ifMaxMa === null ? null : led.ifMaxMa / 1000;
  const channelPoint = channel && led.rgbChannels?.[channel];
  if (channelPoint) return estimateLedDie(channelPoint.vfTyp, channelPoint.ifTypMa / 1000, maxAmps);

  const estimate = estimateLedDie(led.vfTyp, led.ifTypMa / 1000, maxAmps);
  return {
    ...estimate,
    ideality: led.ideality ?? estimate.ideality,
    minVolts: led.vfMin ?? estimate.minVolts,
    maxVolts: led.vfMax ?? estimate.maxVolts,
  };
}

export function getTypicalAmps(led: Led | null, channel?: RgbChannel): number {
  return led ? getLedDie(led, channel).typicalAmps : DEFAULT_TYPICAL_MA / 1000;
}

/** Returns one point for each channel of an RGB part, or the part's own. */
export function listTypicalPoints(led: Led): Pick<Led, 'vfTyp' | 'ifTypMa'>[] {
  return led.rgbChannels ? Object.values(led.rgbChannels) : [led];
}
