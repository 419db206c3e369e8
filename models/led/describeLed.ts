import { formatEnteredQuantity, formatNumber } from '@/utils/formatQuantity';

import type { Led } from './ledSchema';
import { getStripRating } from './stripPower';

export function formatVolts(volts: number): string {
  return `${formatNumber(volts, 6)} V`;
}

export function formatMilliamps(milliamps: number): string {
  return formatEnteredQuantity(milliamps / 1000, 'A');
}

/** Formats `values` as `2–3.2 V`, or as one value when they are equal. */
function formatSpan(values: readonly number[], unit: string): string {
  const bounds = new Set([Math.min(...values), Math.max(...values)].map((value) => formatNumber(value, 4)));
  return `${[...bounds].join('–')} ${unit}`;
}

/** The typical voltage and current: over all channels for an RGB part, and per metre for a strip. */
export function describeTypicalPoint(led: Led): { voltage: string; current: string } {
  const strip = getStripRating(led);
  if (strip)
    return { voltage: formatVolts(strip.supplyVolts), current: `${formatMilliamps(strip.maPerMetre)}/m` };
  if (led.rgbChannels === null)
    return { voltage: formatVolts(led.vfTyp), current: formatMilliamps(led.ifTypMa) };

  const channels = Object.values(led.rgbChannels);
  const volts = channels.map(({ vfTyp }) => vfTyp);
  const milliamps = channels.map(({ ifTypMa }) => ifTypMa);
  return { voltage: formatSpan(volts, 'V'), current: formatSpan(milliamps, 'mA') };
}

/** Formats as `2 V · 20 mA`. */
export function summarizeTypicalPoint(led: Led): string {
  const { voltage, current } = describeTypicalPoint(led);
  return `${voltage} · ${current}`;
}

/** Formats as `2 V · 20 mA · max 30 mA`. */
export function summarizeRatings(led: Led): string {
  if (led.ifMaxMa === null || getStripRating(led)) return summarizeTypicalPoint(led);
  return `${summarizeTypicalPoint(led)} · max\u00A0${formatMilliamps(led.ifMaxMa)}`;
}

/** Returns the wavelength or the colour temperature, or null when `led` has neither. */
export function describeEmission({ wavelengthNm, colourTemperatureK }: Led): string | null {
  if (wavelengthNm !== null) return `${wavelengthNm} nm`;
  return colourTemperatureK === null ? null : `${colourTemperatureK} K`;
}

/** Formats as `Star PCB · 3000 K`. */
export function summarizePackage(led: Led): string {
  const details = [led.package, describeEmission(led)].filter(Boolean);
  return details.length > 0 ? details.join(' · ') : (led.colour ?? 'Your own LED');
}

/** Lists what is known of the light and the type of `led`, most specific first: `470 nm`, `Blue`, `Standard 5 mm`. */
export function listLightFacts(led: Led): string[] {
  const headline = describeEmission(led) ?? led.colour ?? formatVolts(led.vfTyp);
  const facts = [headline, led.colour, led.category ?? 'My LEDs'];
  return [...new Set(facts.filter((fact) => fact !== null))];
}
