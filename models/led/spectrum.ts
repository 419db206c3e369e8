import clamp from 'lodash/clamp';

import { SCALE_END_COLORS } from '@/constants/ledDrawingColors';
import { LIGHT_EMISSION_COLORS as COLORS } from '@/constants/theme';

import { CHANNEL_COLORS, getLedLight } from './ledLight';
import type { Led } from './ledSchema';

/** A colour at a position from 0 to 1 along the scale. */
interface ScalePoint {
  offset: number;
  color: string;
}

export interface Spectrum {
  startLabel: string;
  endLabel: string;
  stops: readonly ScalePoint[];
  markers: readonly ScalePoint[];
}

// The invisible bands are compressed, so that the visible band fills most of the scale.
const WAVELENGTH_BANDS = [
  { startNm: 350, endNm: 400, scaleFraction: 0.1 },
  { startNm: 400, endNm: 700, scaleFraction: 0.74 },
  { startNm: 700, endNm: 1000, scaleFraction: 0.16 },
];

function calculateFraction(value: number, start: number, end: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}

function locateWavelength(wavelengthNm: number, color: string): ScalePoint {
  const offset = WAVELENGTH_BANDS.reduce(
    (sum, { startNm, endNm, scaleFraction }) =>
      sum + scaleFraction * calculateFraction(wavelengthNm, startNm, endNm),
    0,
  );
  return { offset, color };
}

function locateTemperature(kelvin: number, color: string): ScalePoint {
  return { offset: calculateFraction(kelvin, 2000, 8000), color };
}

const WAVELENGTH_SCALE = {
  startLabel: 'UV',
  endLabel: 'IR',
  stops: [
    locateWavelength(350, SCALE_END_COLORS.ultraviolet),
    locateWavelength(410, COLORS.violet),
    locateWavelength(465, COLORS.blue),
    locateWavelength(497, COLORS.cyan),
    locateWavelength(527, COLORS.green),
    locateWavelength(565, COLORS.yellowGreen),
    locateWavelength(585, COLORS.yellow),
    locateWavelength(607, COLORS.orange),
    locateWavelength(630, COLORS.red),
    locateWavelength(680, COLORS.red),
    locateWavelength(1000, SCALE_END_COLORS.infrared),
  ],
};

const TEMPERATURE_SCALE = {
  startLabel: 'Warm',
  endLabel: 'Cool',
  stops: [
    locateTemperature(2000, COLORS.amber),
    locateTemperature(3000, COLORS.warmWhite),
    locateTemperature(4500, COLORS.white),
    locateTemperature(6200, COLORS.coolWhite),
    locateTemperature(8000, SCALE_END_COLORS.coolest),
  ],
};

// RGB records hold no wavelengths. These are the usual ones of the three dies.
const RGB_MARKERS = [
  locateWavelength(470, CHANNEL_COLORS.b),
  locateWavelength(525, CHANNEL_COLORS.g),
  locateWavelength(625, CHANNEL_COLORS.r),
];

/** Locates the light of `led` by wavelength or by colour temperature. Returns null when both are unknown. */
export function buildSpectrum(led: Led): Spectrum | null {
  const { color } = getLedLight(led);
  if (led.wavelengthNm !== null)
    return { ...WAVELENGTH_SCALE, markers: [locateWavelength(led.wavelengthNm, color)] };
  if (led.colourTemperatureK !== null) {
    return { ...TEMPERATURE_SCALE, markers: [locateTemperature(led.colourTemperatureK, color)] };
  }
  return led.colour === 'RGB' ? { ...WAVELENGTH_SCALE, markers: RGB_MARKERS } : null;
}
