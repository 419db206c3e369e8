import { CIRCUIT_TYPES } from '@/constants/circuitTypes';

import { isLedCompatible, isLedStrip } from './ledCompatibility';
import type { Led } from './ledSchema';

export const PICKER_TARGETS = [...CIRCUIT_TYPES, 'graph'] as const;
export type PickerTarget = (typeof PICKER_TARGETS)[number];

export function isLedPickable(led: Led, target: PickerTarget): boolean {
  return target === 'graph' || isLedCompatible(led, target);
}

function explainExclusion(led: Led): string {
  if (isLedStrip(led)) return 'Strips need no resistor. Open one in the Library to size its power supply.';
  return led.isRgb
    ? 'RGB LEDs need a resistor for each colour, so pick them in the RGB calculator.'
    : 'This calculator takes only RGB LEDs. Pick other LEDs in Single, Series, Parallel or Matrix.';
}

/** Tells the user why a calculator's picker omits `excludedLeds`. */
export function explainExclusions(excludedLeds: readonly Led[]): string {
  return [...new Set(excludedLeds.map(explainExclusion))].join(' ');
}
