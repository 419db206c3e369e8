import * as v from 'valibot';

import { PARALLEL_MODES, RGB_CONFIGS, type CircuitType } from '@/constants/circuitTypes';
import { E_SERIES_NAMES } from '@/constants/eSeries';
import { SUPPLY_PRESETS } from '@/constants/supplyPresets';
import { findLed } from '@/models/led/catalog';
import { isLedCompatible, isLedStrip } from '@/models/led/ledCompatibility';
import type { CustomLed, Led } from '@/models/led/ledSchema';
import { parseJson } from '@/utils/schemas';

import { applyExternalInputs } from './applyExternalInputs';
import { createExampleForm, startFormWithLed, type CalculatorForm } from './calculatorForm';

export const LINK_PARAM_NAMES = [
  'vs',
  'vf',
  'ifMa',
  'n',
  'm',
  'ledCount',
  'channels',
  'parallelMode',
  'rgbConfig',
  'eSeries',
  'supplyPreset',
  'ledRef',
] as const;

type LinkParamName = (typeof LINK_PARAM_NAMES)[number];
export type LinkParams = Partial<Record<LinkParamName, string | string[]>>;

const numberOrTextSchema = v.union([v.number(), v.string()]);
const channelSchema = v.object({ vf: numberOrTextSchema, ifMa: numberOrTextSchema });
const channelsSchema = v.object({ r: channelSchema, g: channelSchema, b: channelSchema });

export function hasLinkParams(params: LinkParams): boolean {
  return LINK_PARAM_NAMES.some((name) => params[name] !== undefined);
}

function describeRejectedLed(led: Led | null): string {
  if (led === null) return 'Its LED is not in the library.';
  if (isLedStrip(led)) return `${led.name} limits its own current and needs no resistor.`;
  return led.isRgb ? `${led.name} needs the RGB calculator.` : `${led.name} is not an RGB LED.`;
}

/**
 * Builds the form that a link describes. Numbers become field text, so they are validated like typed text.
 * An absent parameter keeps the calculator's example value.
 */
export function parseLinkParams(
  type: CircuitType,
  params: LinkParams,
  customLeds: readonly CustomLed[],
): CalculatorForm {
  const linkErrors: string[] = [];

  // Conflicting values of a repeated parameter join into text that fails validation.
  function readText(name: LinkParamName): string | undefined {
    const value = params[name];
    return Array.isArray(value) ? [...new Set(value)].join(' or ') : (value ?? undefined);
  }

  function readOption<Option extends string>(
    name: LinkParamName,
    options: readonly Option[],
  ): Option | undefined {
    const text = readText(name)?.trim().toLowerCase();
    const option = options.find((candidate) => candidate.toLowerCase() === text);
    if (text !== undefined && option === undefined) {
      linkErrors.push(
        options.length === 2 ? `“${name}” must be ${options.join(' or ')}.` : `Its “${name}” is unknown.`,
      );
    }
    return option;
  }

  let form = createExampleForm(type);
  const ledId = readText('ledRef');
  if (ledId) {
    const led = findLed(ledId, customLeds);
    if (led && isLedCompatible(led, type)) form = startFormWithLed(form, led);
    else linkErrors.push(describeRejectedLed(led));
  }

  const channelsText = readText('channels');
  const channels = channelsText === undefined ? undefined : parseJson(channelsText, channelsSchema);
  if (channels === null) linkErrors.push('“channels” must give vf and ifMa for r, g and b.');

  form = applyExternalInputs(form, {
    vs: readText('vs'),
    vf: readText('vf'),
    ifMa: readText('ifMa'),
    n: readText('n'),
    m: readText('m'),
    ledCount: readText('ledCount'),
    channels: channels ?? undefined,
    parallelMode: readOption('parallelMode', PARALLEL_MODES),
    rgbConfig: readOption('rgbConfig', RGB_CONFIGS),
    eSeries: readOption('eSeries', E_SERIES_NAMES),
    supplyPreset: readOption(
      'supplyPreset',
      SUPPLY_PRESETS.map(({ id }) => id),
    ),
  });
  return { ...form, linkErrors };
}
