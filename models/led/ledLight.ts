import type { RgbChannel } from '@/constants/circuitTypes';
import { LIGHT_EMISSION_COLORS as COLORS } from '@/constants/theme';

import type { Led } from './ledSchema';

/** How drawings show an LED's light. */
export interface LedLight {
  color: string;
  /** Set when the eye cannot see the light, so that `color` is only symbolic. */
  invisibleBand?: 'infrared' | 'ultraviolet';
}

const INFRARED: LedLight = { color: COLORS.infrared, invisibleBand: 'infrared' };
const ULTRAVIOLET: LedLight = { color: COLORS.violet, invisibleBand: 'ultraviolet' };

export const CHANNEL_COLORS: Record<RgbChannel, string> = { r: COLORS.red, g: COLORS.green, b: COLORS.blue };

/** Keyed by the `colour` field of an LED. */
export const LIGHTS_BY_COLOR_NAME = new Map<string, LedLight>([
  ['Red', { color: COLORS.red }],
  ['Deep red', { color: COLORS.red }],
  ['Orange', { color: COLORS.orange }],
  ['Amber', { color: COLORS.amber }],
  ['Yellow', { color: COLORS.yellow }],
  ['Green', { color: COLORS.yellowGreen }],
  ['True green', { color: COLORS.green }],
  ['Cyan', { color: COLORS.cyan }],
  ['Blue', { color: COLORS.blue }],
  ['Royal blue', { color: COLORS.blue }],
  ['Violet', { color: COLORS.violet }],
  ['Pink', { color: COLORS.pink }],
  ['White', { color: COLORS.white }],
  ['Warm white', { color: COLORS.warmWhite }],
  ['Cool white', { color: COLORS.coolWhite }],
  ['Infrared', INFRARED],
  ['Ultraviolet', ULTRAVIOLET],
]);

const WAVELENGTH_BANDS: readonly { belowNm: number; light: LedLight }[] = [
  { belowNm: 400, light: ULTRAVIOLET },
  { belowNm: 440, light: { color: COLORS.violet } },
  { belowNm: 485, light: { color: COLORS.blue } },
  { belowNm: 510, light: { color: COLORS.cyan } },
  { belowNm: 550, light: { color: COLORS.green } },
  { belowNm: 578, light: { color: COLORS.yellowGreen } },
  { belowNm: 590, light: { color: COLORS.yellow } },
  { belowNm: 600, light: { color: COLORS.amber } },
  { belowNm: 615, light: { color: COLORS.orange } },
  { belowNm: 760, light: { color: COLORS.red } },
];

/** Returns a visible colour that is plausible for `forwardVolts`. */
export function estimateLedLight(forwardVolts: number): LedLight {
  if (forwardVolts <= 2) return { color: COLORS.red };
  if (forwardVolts < 2.6) return { color: COLORS.amber };
  if (forwardVolts < 3) return { color: COLORS.green };
  if (forwardVolts <= 3.3) return { color: COLORS.blue };
  return { color: COLORS.white };
}

/** Uses the colour name (the first die's for a bicolour part), then the wavelength, then the forward voltage. */
export function getLedLight(led: Led): LedLight {
  if (led.isRgb || led.colour === 'RGB') return { color: COLORS.violet };

  const namedLight = LIGHTS_BY_COLOR_NAME.get(led.colour?.split(' / ')[0] ?? '');
  if (namedLight) return namedLight;

  const { wavelengthNm } = led;
  if (wavelengthNm === null) return estimateLedLight(led.vfTyp);
  return WAVELENGTH_BANDS.find(({ belowNm }) => wavelengthNm < belowNm)?.light ?? INFRARED;
}
