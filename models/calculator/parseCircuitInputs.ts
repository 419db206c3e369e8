import { RGB_CHANNELS } from '@/constants/circuitTypes';
import type { ESeries } from '@/constants/eSeries';
import type { CircuitInputs, Topology } from '@/models/circuit/calculateCircuit';
import type { ArrayInputs } from '@/models/circuit/planArrayLayouts';

import type { CalculatorForm } from './calculatorForm';
import { FIELD_DEFINITIONS, getDieFields, parseField, type FieldName } from './fields';

export interface FieldError {
  field: FieldName;
  title: string;
  message: string;
  /** A one-tap correction that enters `text` into `field`. */
  suggestion?: { explanation: string; actionTitle: string; field: FieldName; text: string };
}

export type ParsedInputs =
  | { status: 'invalid'; errors: FieldError[] }
  | { status: 'circuit'; inputs: CircuitInputs }
  | { status: 'array'; inputs: ArrayInputs };

export function getTopology({ type, parallelMode, rgbConfig }: CalculatorForm): Topology {
  if (type === 'parallel') return parallelMode === 'shared' ? 'parallelShared' : 'parallelPerLed';
  if (type === 'rgb') return rgbConfig === 'commonAnode' ? 'rgbCommonAnode' : 'rgbCommonCathode';
  return type === 'array' ? 'matrix' : type;
}

/** Converts the form's text to numbers in base units, or returns an error for each invalid field. */
export function parseCircuitInputs(form: CalculatorForm, eSeries: ESeries): ParsedInputs {
  const errors: FieldError[] = [];

  // Returns NaN for an invalid field. The inputs are discarded when `errors` is not empty.
  function readField(field: FieldName): number {
    const parsed = parseField(field, form.texts[field]);
    if (parsed.isValid) return parsed.value;
    const verb = form.texts[field].trim() === '' ? 'Fill in' : 'Check';
    errors.push({ field, title: `${verb} the ${FIELD_DEFINITIONS[field].noun}`, message: parsed.message });
    return NaN;
  }

  const supplyVolts = readField('supplyVolts');

  if (form.type === 'array') {
    const inputs = {
      supplyVolts,
      forwardVolts: readField('forwardVolts'),
      targetCurrentAmps: readField('currentMa') / 1000,
      ledCount: readField('ledCount'),
      eSeries,
    };
    return errors.length > 0 ? { status: 'invalid', errors } : { status: 'array', inputs };
  }

  const topology = getTopology(form);
  const channels = form.type === 'rgb' ? RGB_CHANNELS : [undefined];
  const branches = channels.map((channel) => ({
    supplyVolts,
    forwardVolts: readField(getDieFields(channel).voltsField),
    targetCurrentAmps: readField(getDieFields(channel).currentField) / 1000,
    // A count that the calculator does not show keeps its example value of 1.
    seriesCount: readField('seriesCount'),
    stringCount: readField('stringCount'),
    eSeries,
    isResistorShared: topology === 'parallelShared',
    channel,
  }));
  return errors.length > 0
    ? { status: 'invalid', errors }
    : { status: 'circuit', inputs: { topology, supplyVolts, branches } };
}
