import { RGB_CHANNELS, type CircuitType, type ParallelMode, type RgbConfig } from '@/constants/circuitTypes';
import type { ESeries } from '@/constants/eSeries';
import type { SupplyPreset } from '@/constants/supplyPresets';
import { isHeadroomLow } from '@/models/circuit/calculateBranch';
import { DEFAULT_TYPICAL_MA, listTypicalPoints } from '@/models/led/ledDie';
import type { Led } from '@/models/led/ledSchema';

import { getDieFields, listCurrentFields, parseField, type FieldName, type FieldTexts } from './fields';

/** The inputs of one calculator or of the planner. */
export interface CalculatorForm {
  type: CircuitType;
  texts: FieldTexts;
  /** Fields set by typing, a link or a design. The app never adjusts these. */
  typedFields: FieldName[];
  /** These keep the diagram's shape and colour while a field is being retyped. */
  lastValidValues: { seriesCount: number; stringCount: number; forwardVolts: number };
  parallelMode: ParallelMode;
  rgbConfig: RgbConfig;
  /** Null follows the default in Settings. */
  eSeries: ESeries | null;
  ledId: string | null;
  supplyPresetId: string | null;
  /** Planner only: the string length of the selected layout. Null selects the recommended layout. */
  layoutSeriesCount: number | null;
  /** The inputs came from a link, a lesson or a design. */
  hasExternalInputs: boolean;
  /** The reopened design, which Update replaces. */
  designId: string | null;
  /** Messages about the parameters of the opening link that were not applied. */
  linkErrors: string[];
}

const COMMON_SUPPLY_VOLTS = [5, 12, 24, 48];

const BASE_TEXTS: FieldTexts = {
  supplyVolts: '5',
  forwardVolts: '2',
  currentMa: String(DEFAULT_TYPICAL_MA),
  seriesCount: '1',
  stringCount: '1',
  ledCount: '14',
  redVolts: '2',
  redCurrentMa: String(DEFAULT_TYPICAL_MA),
  greenVolts: '3.2',
  greenCurrentMa: String(DEFAULT_TYPICAL_MA),
  blueVolts: '3.2',
  blueCurrentMa: String(DEFAULT_TYPICAL_MA),
};

const EXAMPLE_TEXTS: Record<CircuitType, FieldTexts> = {
  single: BASE_TEXTS,
  series: { ...BASE_TEXTS, supplyVolts: '12', seriesCount: '3' },
  parallel: { ...BASE_TEXTS, stringCount: '4' },
  matrix: { ...BASE_TEXTS, supplyVolts: '12', forwardVolts: '3.2', seriesCount: '3', stringCount: '4' },
  rgb: BASE_TEXTS,
  array: { ...BASE_TEXTS, supplyVolts: '12' },
};

/** Returns the valid example that a calculator opens with. */
export function createExampleForm(type: CircuitType): CalculatorForm {
  const texts = EXAMPLE_TEXTS[type];
  return {
    type,
    texts,
    typedFields: [],
    lastValidValues: {
      seriesCount: Number(texts.seriesCount),
      stringCount: Number(texts.stringCount),
      forwardVolts: Number(texts.forwardVolts),
    },
    parallelMode: 'perLed',
    rgbConfig: 'commonCathode',
    eSeries: null,
    ledId: null,
    supplyPresetId: null,
    layoutSeriesCount: null,
    hasExternalInputs: false,
    designId: null,
    linkErrors: [],
  };
}

export function applyFieldText(form: CalculatorForm, field: FieldName, text: string): CalculatorForm {
  const parsed = field in form.lastValidValues ? parseField(field, text) : null;
  return {
    ...form,
    texts: { ...form.texts, [field]: text },
    typedFields: form.typedFields.includes(field) ? form.typedFields : [...form.typedFields, field],
    lastValidValues: parsed?.isValid
      ? { ...form.lastValidValues, [field]: parsed.value }
      : form.lastValidValues,
    supplyPresetId: field === 'supplyVolts' ? null : form.supplyPresetId,
    layoutSeriesCount: field === 'currentMa' ? form.layoutSeriesCount : null,
    linkErrors: [],
  };
}

export function applySupplyPreset(form: CalculatorForm, preset: SupplyPreset): CalculatorForm {
  return { ...applyFieldText(form, 'supplyVolts', String(preset.volts)), supplyPresetId: preset.id };
}

/** Fills the typical voltage and current of `led` and keeps the supply. Null clears the pick and keeps the values. */
export function applyLed(form: CalculatorForm, led: Led | null): CalculatorForm {
  if (led === null) return { ...form, ledId: null };

  const texts = { ...form.texts, forwardVolts: String(led.vfTyp), currentMa: String(led.ifTypMa) };
  for (const channel of RGB_CHANNELS) {
    const { voltsField, currentField } = getDieFields(channel);
    const { vfTyp, ifTypMa } = led.rgbChannels?.[channel] ?? led;
    texts[voltsField] = String(vfTyp);
    texts[currentField] = String(ifTypMa);
  }

  const currentFields = listCurrentFields(form.type);
  const ledRgbConfig = led.commonPin === 'anode' ? 'commonAnode' : 'commonCathode';
  return {
    ...form,
    texts,
    typedFields: form.typedFields.filter((field) => !currentFields.includes(field)),
    lastValidValues: { ...form.lastValidValues, forwardVolts: led.vfTyp },
    rgbConfig: led.commonPin === null ? form.rgbConfig : ledRgbConfig,
    ledId: led.id,
    layoutSeriesCount: null,
    linkErrors: [],
  };
}

/** Starts a new design with `led`. Unless the user chose the supply, selects a common one that can drive the LED. */
export function startFormWithLed(previousForm: CalculatorForm, led: Led): CalculatorForm {
  const form = previousForm.hasExternalInputs ? createExampleForm(previousForm.type) : previousForm;
  const ledForm = applyLed(form, led);
  if (form.typedFields.includes('supplyVolts')) return ledForm;

  const dieVolts = listTypicalPoints(led).map(({ vfTyp }) => vfTyp);
  const stringVolts = Math.max(...dieVolts) * form.lastValidValues.seriesCount;
  const exampleVolts = Number(EXAMPLE_TEXTS[form.type].supplyVolts);
  const supplyVolts =
    COMMON_SUPPLY_VOLTS.find((volts) => volts >= exampleVolts && !isHeadroomLow(volts, stringVolts)) ??
    exampleVolts;
  return { ...ledForm, texts: { ...ledForm.texts, supplyVolts: String(supplyVolts) } };
}
