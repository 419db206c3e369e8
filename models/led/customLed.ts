import { MAX_CUSTOM_LED_COUNT } from '@/constants/inputLimits';

import type { CustomLed, Led } from './ledSchema';

export function isCustomLed(led: Led): led is CustomLed {
  return 'custom' in led;
}

/** False when saving `ledId` would add an LED beyond MAX_CUSTOM_LED_COUNT. */
export function canStoreCustomLed(customLeds: readonly CustomLed[], ledId: string): boolean {
  return customLeds.length < MAX_CUSTOM_LED_COUNT || customLeds.some(({ id }) => id === ledId);
}
