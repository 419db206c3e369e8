import mapValues from 'lodash/mapValues';
import size from 'lodash/size';

import { formatNumber } from '@/utils/formatQuantity';
import { isAtLeast } from '@/utils/isAtLeast';
import { parseBoundedNumber } from '@/utils/parseBoundedNumber';
import type { ParseResult } from '@/utils/parseDecimal';
import { parseName } from '@/utils/parseName';

import { DEFAULT_TYPICAL_MA, listTypicalPoints } from './ledDie';
import type { LedForm } from './ledForm';
import {
  isFieldApplicable,
  NUMBER_FIELDS,
  TEXT_FIELDS,
  type LedFieldName,
  type NumberFieldName,
  type TextFieldName,
} from './ledFormFields';
import type { CustomLed } from './ledSchema';

export type LedFormErrors = Partial<Record<LedFieldName, string>>;
export type LedIdentity = Pick<CustomLed, 'id' | 'createdAt'>;

interface ParsedLedForm {
  /** Storable only when `errors` is empty. Otherwise defaults replace the invalid values, for the preview. */
  led: CustomLed;
  errors: LedFormErrors;
}

const DEFAULT_TYPICAL_VOLTS = 2;
const REQUIRED_NUMBER_FIELDS: readonly NumberFieldName[] = [
  'vfTyp',
  'ifTypMa',
  'greenVolts',
  'greenCurrentMa',
  'blueVolts',
  'blueCurrentMa',
];

const EMPTY_RESULT = { isValid: true, value: null } as const;

function parseNumberField(form: LedForm, field: NumberFieldName): ParseResult<number | null> {
  if (!isFieldApplicable(field, form.options.isRgb)) return EMPTY_RESULT;
  const text = form.texts[field].trim().replace(/°$/, 'deg');
  if (text === '' && !REQUIRED_NUMBER_FIELDS.includes(field)) return EMPTY_RESULT;
  return parseBoundedNumber(text, NUMBER_FIELDS[field].limits);
}

function parseTextField(form: LedForm, field: TextFieldName): ParseResult<string | null> {
  const text = form.texts[field].trim();
  if (field === 'name') return parseName(text);
  if (text === '') return EMPTY_RESULT;

  const { maxLength } = TEXT_FIELDS[field];
  if (size(text) <= maxLength) return { isValid: true, value: text };
  return { isValid: false, message: `Use at most ${maxLength} characters. This text has ${size(text)}.` };
}

function getValidValue<Value>(result: ParseResult<Value>): Value | null {
  return result.isValid ? result.value : null;
}

function buildTypicalPoint(
  volts: number | null,
  currentMa: number | null,
): Pick<CustomLed, 'vfTyp' | 'ifTypMa'> {
  return { vfTyp: volts ?? DEFAULT_TYPICAL_VOLTS, ifTypMa: currentMa ?? DEFAULT_TYPICAL_MA };
}

/** Checks the optional limits against the typical values. Each error belongs to the optional field. */
function findConflicts(led: CustomLed): LedFormErrors {
  const dies = listTypicalPoints(led);
  const typicalMa = Math.max(...dies.map(({ ifTypMa }) => ifTypMa));
  const continuousMa = Math.max(typicalMa, led.ifMaxMa ?? 0);
  const typicalMw = Math.max(...dies.map(({ vfTyp, ifTypMa }) => vfTyp * ifTypMa));

  const errors: LedFormErrors = {};
  if (led.vfMin !== null && !isAtLeast(led.vfTyp, led.vfMin)) {
    errors.vfMin = `Enter at most the forward voltage, ${led.vfTyp} V.`;
  }
  if (led.vfMax !== null && !isAtLeast(led.vfMax, led.vfTyp)) {
    errors.vfMax = `Enter at least the forward voltage, ${led.vfTyp} V.`;
  }
  if (led.ifMaxMa !== null && !isAtLeast(led.ifMaxMa, typicalMa)) {
    errors.ifMaxMa = `Enter at least the typical current, ${typicalMa} mA.`;
  }
  if (led.ifPeakMa !== null && !isAtLeast(led.ifPeakMa, continuousMa)) {
    errors.ifPeakMa = `Enter at least the continuous current, ${continuousMa} mA.`;
  }
  if (led.pdMaxMw !== null && !isAtLeast(led.pdMaxMw, typicalMw)) {
    errors.pdMaxMw = `Enter at least the ${formatNumber(typicalMw, 10)} mW that it uses at its typical current.`;
  }
  return errors;
}

export function parseLedForm(form: LedForm, { id, createdAt }: LedIdentity): ParsedLedForm {
  const numberResults = mapValues(NUMBER_FIELDS, (_, field) =>
    parseNumberField(form, field as NumberFieldName),
  );
  const textResults = mapValues(TEXT_FIELDS, (_, field) => parseTextField(form, field as TextFieldName));
  const { greenVolts, greenCurrentMa, blueVolts, blueCurrentMa, ...numbers } = mapValues(
    numberResults,
    getValidValue,
  );
  const texts = mapValues(textResults, getValidValue);
  const channels = {
    r: buildTypicalPoint(numbers.vfTyp, numbers.ifTypMa),
    g: buildTypicalPoint(greenVolts, greenCurrentMa),
    b: buildTypicalPoint(blueVolts, blueCurrentMa),
  };
  const led: CustomLed = {
    id,
    custom: true,
    createdAt,
    updatedAt: createdAt,
    ...form.options,
    ...texts,
    ...numbers,
    ...channels.r,
    name: texts.name ?? '',
    colour: form.options.isRgb ? 'RGB' : form.options.colour,
    rgbChannels: form.options.isRgb ? channels : null,
  };

  const areTypicalValuesValid = REQUIRED_NUMBER_FIELDS.every((field) => numberResults[field].isValid);
  const errors = areTypicalValuesValid ? findConflicts(led) : {};
  for (const [field, result] of Object.entries({ ...numberResults, ...textResults })) {
    if (!result.isValid) errors[field as LedFieldName] = result.message;
  }
  return { led, errors };
}
