import { RGB_CHANNELS, type ParallelMode, type RgbChannel, type RgbConfig } from '@/constants/circuitTypes';
import type { ESeries } from '@/constants/eSeries';
import { findSupplyPreset } from '@/models/supply/supplyPreset';

import { applyFieldText, applySupplyPreset, type CalculatorForm } from './calculatorForm';
import { FIELDS_BY_TYPE, getDieFields, parseField, type FieldName } from './fields';

type ExternalNumber = number | string;

/** Inputs under the names that designs and links use. Links supply the numbers as unvalidated text. */
export interface ExternalInputs {
  vs?: ExternalNumber;
  vf?: ExternalNumber;
  ifMa?: ExternalNumber;
  n?: ExternalNumber;
  m?: ExternalNumber;
  ledCount?: ExternalNumber;
  channels?: Record<RgbChannel, { vf: ExternalNumber; ifMa: ExternalNumber }>;
  parallelMode?: ParallelMode;
  rgbConfig?: RgbConfig;
  eSeries?: ESeries;
  supplyPreset?: string;
}

function getFieldValues(inputs: ExternalInputs): Partial<Record<FieldName, ExternalNumber>> {
  const values: Partial<Record<FieldName, ExternalNumber>> = {
    supplyVolts: inputs.vs,
    forwardVolts: inputs.vf,
    currentMa: inputs.ifMa,
    seriesCount: inputs.n,
    stringCount: inputs.m,
    ledCount: inputs.ledCount,
  };
  for (const channel of RGB_CHANNELS) {
    const { voltsField, currentField } = getDieFields(channel);
    values[voltsField] = inputs.channels?.[channel].vf;
    values[currentField] = inputs.channels?.[channel].ifMa;
  }
  return values;
}

/** Enters each of `inputs` that the form's calculator has, as if the user had typed it. */
export function applyExternalInputs(baseForm: CalculatorForm, inputs: ExternalInputs): CalculatorForm {
  const values = getFieldValues(inputs);
  let form = baseForm;
  for (const field of FIELDS_BY_TYPE[form.type]) {
    if (values[field] !== undefined) form = applyFieldText(form, field, String(values[field]));
  }

  // `vs` takes precedence over a preset with a different voltage.
  const preset = findSupplyPreset(inputs.supplyPreset ?? null);
  const supply = parseField('supplyVolts', String(inputs.vs ?? preset?.volts));
  if (preset && supply.isValid && supply.value === preset.volts) form = applySupplyPreset(form, preset);

  const layoutCount = parseField('seriesCount', String(inputs.n));
  return {
    ...form,
    hasExternalInputs: true,
    parallelMode: inputs.parallelMode ?? form.parallelMode,
    rgbConfig: inputs.rgbConfig ?? form.rgbConfig,
    eSeries: inputs.eSeries ?? form.eSeries,
    layoutSeriesCount: form.type === 'array' && layoutCount.isValid ? layoutCount.value : null,
  };
}
