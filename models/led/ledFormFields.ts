import {
  CURRENT_MA_LIMITS,
  FORWARD_VOLTS_LIMITS,
  MAX_NAME_LENGTH,
  type NumberLimits,
} from '@/constants/inputLimits';

/** The editor's number fields. For an RGB LED, `vfTyp` and `ifTypMa` are the red channel's. */
export const NUMBER_FIELDS = {
  vfTyp: { label: 'Forward voltage', limits: FORWARD_VOLTS_LIMITS },
  ifTypMa: { label: 'Typical current', limits: CURRENT_MA_LIMITS },
  greenVolts: { label: 'Green voltage', limits: FORWARD_VOLTS_LIMITS },
  greenCurrentMa: { label: 'Green current', limits: CURRENT_MA_LIMITS },
  blueVolts: { label: 'Blue voltage', limits: FORWARD_VOLTS_LIMITS },
  blueCurrentMa: { label: 'Blue current', limits: CURRENT_MA_LIMITS },
  vfMin: { label: 'Minimum voltage', limits: { min: 0.3, max: 12, unit: 'V' } },
  vfMax: { label: 'Maximum voltage', limits: { min: 0.5, max: 15, unit: 'V' } },
  ifMaxMa: { label: 'Maximum current', limits: { min: 0.1, max: 10_000, unit: 'mA' } },
  ifPeakMa: { label: 'Peak current', limits: { min: 0.1, max: 20_000, unit: 'mA' } },
  pdMaxMw: { label: 'Power dissipation', limits: { min: 1, max: 100_000, unit: 'mW' } },
  ideality: { label: 'Ideality factor', limits: { min: 1, max: 50, unit: '' } },
  wavelengthNm: { label: 'Wavelength', limits: { min: 200, max: 2000, unit: 'nm' } },
  colourTemperatureK: { label: 'Colour temperature', limits: { min: 1000, max: 25_000, unit: 'K' } },
  viewingAngleDeg: { label: 'Viewing angle', limits: { min: 1, max: 360, unit: 'deg' } },
} satisfies Record<string, { label: string; limits: NumberLimits }>;

/** With 4-byte characters, MAX_CUSTOM_LED_COUNT records at these lengths fit in MAX_STORED_VALUE_BYTES. */
export const TEXT_FIELDS = {
  name: { label: 'Name', maxLength: MAX_NAME_LENGTH },
  intensity: { label: 'Intensity or light output', maxLength: 20 },
  package: { label: 'Package name', maxLength: 30 },
  polarity: { label: 'Polarity', maxLength: 150 },
  notes: { label: 'Notes', maxLength: 280 },
};

export type NumberFieldName = keyof typeof NUMBER_FIELDS;
export type TextFieldName = keyof typeof TEXT_FIELDS;
export type LedFieldName = NumberFieldName | TextFieldName;

/** The order of the fields in the editor, where the name precedes the numbers. */
export const LED_FIELD_ORDER = [
  ...new Set(['name', ...Object.keys(NUMBER_FIELDS), ...Object.keys(TEXT_FIELDS)]),
] as LedFieldName[];

const RED_CHANNEL_LABELS: Partial<Record<NumberFieldName, string>> = {
  vfTyp: 'Red voltage',
  ifTypMa: 'Red current',
};

const RGB_ONLY_FIELDS: readonly NumberFieldName[] = [
  'greenVolts',
  'greenCurrentMa',
  'blueVolts',
  'blueCurrentMa',
];
const SINGLE_COLOR_ONLY_FIELDS: readonly NumberFieldName[] = [
  'vfMin',
  'vfMax',
  'ideality',
  'wavelengthNm',
  'colourTemperatureK',
];

export function getNumberFieldLabel(field: NumberFieldName, isRgb: boolean): string {
  return (isRgb && RED_CHANNEL_LABELS[field]) || NUMBER_FIELDS[field].label;
}

/** A field that does not apply is neither shown, validated nor stored. */
export function isFieldApplicable(field: NumberFieldName, isRgb: boolean): boolean {
  return !(isRgb ? SINGLE_COLOR_ONLY_FIELDS : RGB_ONLY_FIELDS).includes(field);
}
