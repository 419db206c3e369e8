import { isLedStrip } from '@/models/led/ledCompatibility';
import type { Led } from '@/models/led/ledSchema';

/** Returns the user-facing reason why `led` has no I–V curve, or null when it has one. */
export function explainMissingCurve(led: Led): string | null {
  if (isLedStrip(led)) {
    return led.category === 'WS2812 strips'
      ? 'A chip in each pixel sets its current, so this strip has no I–V curve.'
      : 'Built-in resistors set this strip’s current, so it doesn’t follow an LED’s I–V curve.';
  }
  if (led.category === 'Flashing') {
    return 'A chip inside this LED switches it on and off, so it has no steady I–V curve.';
  }
  return null;
}
