import * as v from 'valibot';

import { applyExternalInputs } from '@/models/calculator/applyExternalInputs';
import { createExampleForm, type CalculatorForm } from '@/models/calculator/calculatorForm';
import type { Calculation } from '@/models/calculator/evaluateForm';
import { getDieFields, parseField, type FieldName } from '@/models/calculator/fields';
import { mapChannels } from '@/models/circuit/mapChannels';

import { designSchema, type Design } from './designSchema';

type DesignIdentity = Pick<Design, 'id' | 'name' | 'createdAt' | 'updatedAt'>;

/** Requires a buildable circuit. */
export function createDesign(
  { form, circuit, eSeries, preset, selectedLayout }: Calculation,
  identity: DesignIdentity,
): Design {
  // Reading the fields keeps the entered numbers exact. The circuit holds currents converted to amps.
  function readField(field: FieldName): number | undefined {
    const parsed = parseField(field, form.texts[field]);
    return parsed.isValid ? parsed.value : undefined;
  }

  // The schema keeps only the inputs of `form.type`, and guarantees that the record loads again.
  return v.parse(designSchema, {
    ...identity,
    type: form.type,
    ledRef: form.ledId,
    resultSnappedOhm: circuit?.solvedBranches[0]?.snappedOhms,
    inputs: {
      vs: readField('supplyVolts'),
      vf: readField('forwardVolts'),
      ifMa: readField('currentMa'),
      n: selectedLayout?.seriesCount ?? readField('seriesCount'),
      m: readField('stringCount'),
      ledCount: readField('ledCount'),
      channels: mapChannels((channel) => {
        const { voltsField, currentField } = getDieFields(channel);
        return { vf: readField(voltsField), ifMa: readField(currentField) };
      }),
      parallelMode: form.parallelMode,
      rgbConfig: form.rgbConfig,
      eSeries,
      supplyPreset: preset?.id,
    },
  });
}

export function restoreForm(design: Design): CalculatorForm {
  return {
    ...applyExternalInputs(createExampleForm(design.type), design.inputs),
    ledId: design.ledRef,
    designId: design.id,
  };
}
