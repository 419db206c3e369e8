import type { PACKAGE_FAMILIES } from '@/constants/ledCategories';

import { CHANNEL_COLORS, getLedLight, LIGHTS_BY_COLOR_NAME } from './ledLight';
import type { Led } from './ledSchema';

export type PackageFamily = (typeof PACKAGE_FAMILIES)[number];

/** One colour for each die, from left to right. */
export type DieColors = readonly [string, ...string[]];

/** Everything that a package drawing depends on. */
export interface LedAppearance {
  family: PackageFamily;
  dieColors: DieColors;
  isLit: boolean;
  /** Through-hole packages only. */
  diameterMm: number;
  /** The legs of a through-hole package, or the pads of a PLCC. */
  pinCount: number;
}

const DEFAULT_DIAMETER_MM = 5;

function getDieColors(led: Led, family: PackageFamily): DieColors {
  if (led.isRgb || led.colour === 'RGB') return [CHANNEL_COLORS.r, CHANNEL_COLORS.g, CHANNEL_COLORS.b];

  const firstColor = getLedLight(led).color;
  const secondColor = LIGHTS_BY_COLOR_NAME.get(led.colour?.split(' / ')[1] ?? '')?.color;
  if (secondColor) return [firstColor, secondColor];
  return family === 'bicolour' ? [firstColor, CHANNEL_COLORS.g] : [firstColor];
}

function getPinCount(packageName: string, family: PackageFamily): number {
  if (family === 'plcc') return Number(/PLCC-([46])/i.exec(packageName)?.[1] ?? 2);
  if (family === 'bicolour') return packageName.includes('2 legs') ? 2 : 3;
  return family === 'rgb' ? 4 : 2;
}

export function getLedAppearance(led: Led): LedAppearance {
  const family = led.packageFamily ?? (led.isRgb ? 'rgb' : 'dome');
  const diameterText = /(?:^|[ (])(3|8|10) ?mm/i.exec(led.package ?? '')?.[1];
  return {
    family,
    dieColors: getDieColors(led, family),
    isLit: true,
    diameterMm: Number(diameterText ?? DEFAULT_DIAMETER_MM),
    pinCount: getPinCount(led.package ?? '', family),
  };
}

export function createGenericAppearance(color: string, isLit: boolean): LedAppearance {
  return { family: 'dome', dieColors: [color], isLit, diameterMm: DEFAULT_DIAMETER_MM, pinCount: 2 };
}
