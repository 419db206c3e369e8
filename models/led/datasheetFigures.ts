import { NO_VALUE_TEXT } from '@/models/calculator/describeResult';
import { explainMissingCurve } from '@/models/chart/explainMissingCurve';
import { formatEnteredQuantity, formatRange } from '@/utils/formatQuantity';

import { isCustomLed } from './customLed';
import { describeEmission, formatMilliamps, formatVolts } from './describeLed';
import { isLedStrip } from './ledCompatibility';
import { getLedDie } from './ledDie';
import type { Led, LedPart } from './ledSchema';

interface Figure {
  label: string;
  value: string;
}

const SCOPES_BY_CATEGORY: Partial<Record<LedPart['category'], string>> = {
  Bicolour: 'for the red chip',
  '7-segment': 'per segment',
  '12 V strips': 'per three-LED segment',
  'WS2812 strips': 'per pixel',
};

const FORWARD_VOLTAGE_LABELS = { min: 'Vf min', typical: 'Vf typical', max: 'Vf max' };
const SUPPLY_LABELS = { min: 'Supply min', typical: 'Supply', max: 'Supply max' };
const COMMON_PIN_NAMES = { cathode: 'Cathode (−)', anode: 'Anode (+)' };

function formatOptional(value: number | null, format: (value: number) => string): string | null {
  return value === null ? null : format(value);
}

/** Says whose figures the datasheet shows, and which part of the LED they describe. */
export function describeFigureScope(led: Led): string {
  if (isCustomLed(led)) return led.isRgb ? 'Your values per colour' : 'Your values';
  const scope = led.isRgb ? 'per colour' : SCOPES_BY_CATEGORY[led.category];
  return scope ? `Typical values ${scope}` : 'Typical values';
}

/** Lists the voltages and the currents in rows of three. An RGB part's voltages belong to its channels. */
export function listElectricalRows(led: Led): Figure[][] {
  const limits = [
    { label: 'If max', value: formatOptional(led.ifMaxMa, formatMilliamps) ?? NO_VALUE_TEXT },
    { label: 'Peak current', value: formatOptional(led.ifPeakMa, formatMilliamps) ?? NO_VALUE_TEXT },
  ];
  if (led.rgbChannels) {
    const { r, g, b } = led.rgbChannels;
    return [
      [...limits, { label: 'All three on', value: formatMilliamps(r.ifTypMa + g.ifTypMa + b.ifTypMa) }],
    ];
  }

  const labels = isLedStrip(led) ? SUPPLY_LABELS : FORWARD_VOLTAGE_LABELS;
  const voltages = [
    { label: labels.min, value: formatOptional(led.vfMin, formatVolts) ?? NO_VALUE_TEXT },
    { label: labels.typical, value: formatVolts(led.vfTyp) },
    { label: labels.max, value: formatOptional(led.vfMax, formatVolts) ?? NO_VALUE_TEXT },
  ];
  return [voltages, [{ label: 'If typical', value: formatMilliamps(led.ifTypMa) }, ...limits]];
}

function getIntensityLabel(led: Led): string {
  const label = /(lm|lm\/m|W)$/.test(led.intensity ?? '') ? 'Light output' : 'Intensity';
  return led.isRgb && !isCustomLed(led) ? `${label}, all colours` : label;
}

/** Lists the remaining figures that `led` has. */
export function listDetailFigures(led: Led): Figure[] {
  const temperature = formatOptional(led.colourTemperatureK, (kelvin) => `${kelvin} K`);
  const figures = [
    {
      label: 'Power dissipation',
      value: formatOptional(led.pdMaxMw, (milliwatts) => formatEnteredQuantity(milliwatts / 1000, 'W')),
    },
    { label: 'Viewing angle', value: formatOptional(led.viewingAngleDeg, (degrees) => `${degrees}°`) },
    { label: getIntensityLabel(led), value: led.intensity },
    { label: 'Colour temperature', value: temperature === describeEmission(led) ? null : temperature },
    { label: 'Package', value: led.package },
    { label: 'Common pin', value: led.commonPin && COMMON_PIN_NAMES[led.commonPin] },
    {
      label: 'Ideality factor',
      value: explainMissingCurve(led) || led.isRgb ? null : formatOptional(led.ideality, String),
    },
  ];
  return figures.filter((figure): figure is Figure => figure.value !== null);
}

/** Tells the user what the calculators assume for the figures that `led` lacks. Null when it lacks none. */
export function describeAssumptions(led: Led): string | null {
  const { minVolts, maxVolts } = getLedDie(led);
  const sentences = [];
  if (led.isRgb) sentences.push('The voltage ranges are estimates.');
  else if (led.vfMin === null || led.vfMax === null) {
    sentences.push(`The real-world check assumes ${formatRange(minVolts, maxVolts, 'V')}.`);
  }
  if (led.ifMaxMa === null) sentences.push('With no maximum, calculators warn above the typical current.');
  return sentences.length > 0 ? sentences.join(' ') : null;
}
