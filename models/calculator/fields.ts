import type { CircuitType, RgbChannel } from '@/constants/circuitTypes';
import {
  ARRAY_LED_COUNT_LIMITS,
  COUNT_LIMITS,
  CURRENT_MA_LIMITS,
  FORWARD_VOLTS_LIMITS,
  SUPPLY_VOLTS_LIMITS,
  type NumberLimits,
} from '@/constants/inputLimits';
import { parseBoundedNumber } from '@/utils/parseBoundedNumber';
import { parseDecimal, type ParseResult } from '@/utils/parseDecimal';

export type FieldName =
  | 'supplyVolts'
  | 'forwardVolts'
  | 'currentMa'
  | 'seriesCount'
  | 'stringCount'
  | 'ledCount'
  | 'redVolts'
  | 'redCurrentMa'
  | 'greenVolts'
  | 'greenCurrentMa'
  | 'blueVolts'
  | 'blueCurrentMa';

/** The text of each field, exactly as typed. */
export type FieldTexts = Record<FieldName, string>;

interface FieldDefinition {
  /** The field's name inside a sentence. */
  noun: string;
  limits: NumberLimits;
  /** 0 is valid and turns the channel off. */
  allowsZero?: boolean;
}

export const FIELD_DEFINITIONS: Record<FieldName, FieldDefinition> = {
  supplyVolts: { noun: 'supply voltage', limits: SUPPLY_VOLTS_LIMITS },
  forwardVolts: { noun: 'LED voltage', limits: FORWARD_VOLTS_LIMITS },
  currentMa: { noun: 'LED current', limits: CURRENT_MA_LIMITS },
  seriesCount: { noun: 'number in series', limits: COUNT_LIMITS },
  stringCount: { noun: 'number in parallel', limits: COUNT_LIMITS },
  ledCount: { noun: 'number of LEDs', limits: ARRAY_LED_COUNT_LIMITS },
  redVolts: { noun: 'red voltage', limits: FORWARD_VOLTS_LIMITS },
  redCurrentMa: { noun: 'red current', limits: CURRENT_MA_LIMITS, allowsZero: true },
  greenVolts: { noun: 'green voltage', limits: FORWARD_VOLTS_LIMITS },
  greenCurrentMa: { noun: 'green current', limits: CURRENT_MA_LIMITS, allowsZero: true },
  blueVolts: { noun: 'blue voltage', limits: FORWARD_VOLTS_LIMITS },
  blueCurrentMa: { noun: 'blue current', limits: CURRENT_MA_LIMITS, allowsZero: true },
};

export const FIELDS_BY_TYPE: Record<CircuitType, readonly FieldName[]> = {
  single: ['supplyVolts', 'forwardVolts', 'currentMa'],
  series: ['supplyVolts', 'forwardVolts', 'currentMa', 'seriesCount'],
  parallel: ['supplyVolts', 'forwardVolts', 'currentMa', 'stringCount'],
  matrix: ['supplyVolts', 'forwardVolts', 'currentMa', 'seriesCount', 'stringCount'],
  rgb: [
    'supplyVolts',
    'redVolts',
    'redCurrentMa',
    'greenVolts',
    'greenCurrentMa',
    'blueVolts',
    'blueCurrentMa',
  ],
  array: ['supplyVolts', 'forwardVolts', 'currentMa', 'ledCount'],
};

interface DieFields {
  voltsField: FieldName;
  currentField: FieldName;
}

const CHANNEL_FIELDS: Record<RgbChannel, DieFields> = {
  r: { voltsField: 'redVolts', currentField: 'redCurrentMa' },
  g: { voltsField: 'greenVolts', currentField: 'greenCurrentMa' },
  b: { voltsField: 'blueVolts', currentField: 'blueCurrentMa' },
};

/** Returns the voltage and current fields of an RGB `channel`, or of a single-colour LED without one. */
export function getDieFields(channel?: RgbChannel): DieFields {
  return channel ? CHANNEL_FIELDS[channel] : { voltsField: 'forwardVolts', currentField: 'currentMa' };
}

export function listCurrentFields(type: CircuitType): FieldName[] {
  return FIELDS_BY_TYPE[type].filter((field) => FIELD_DEFINITIONS[field].limits === CURRENT_MA_LIMITS);
}

export function parseField(field: FieldName, text: string): ParseResult {
  const { limits, allowsZero } = FIELD_DEFINITIONS[field];
  if (allowsZero) {
    const parsed = parseDecimal(text, limits.unit);
    if (parsed.isValid && parsed.value === 0) return { isValid: true, value: 0 };
  }
  return parseBoundedNumber(text, limits);
}
