import type { CircuitType } from '@/constants/circuitTypes';

import type { Led } from './ledSchema';

/** Strips limit their own current, so no calculator accepts them. */
export function isLedStrip(led: Led): boolean {
  return led.packageFamily === 'strip';
}

/** RGB parts go to the RGB calculator, and other parts to the other calculators. */
export function isLedCompatible(led: Led, type: CircuitType): boolean {
  return !isLedStrip(led) && led.isRgb === (type === 'rgb');
}
