import { CIRCUIT_TYPES } from '@/constants/circuitTypes';
import { evaluateExample } from '@/models/calculator/evaluateExample';
import { evaluateForm, resolveForm } from '@/models/calculator/evaluateForm';
import { createDesignFixture, DESIGN_INPUTS } from '@/tests/helpers/fixtures';

import { createDesign, restoreForm } from './designConversion';

it.each(CIRCUIT_TYPES)('keeps every input of a %s design through reopening and saving', (type) => {
  const design = createDesignFixture({ type, inputs: DESIGN_INPUTS[type] });
  const calculation = evaluateForm(resolveForm(restoreForm(design), null, 'E24'));

  expect(createDesign(calculation, design).inputs).toEqual(design.inputs);
});

it('stores the current that a preset imposed', () => {
  const calculation = evaluateExample('single', { supplyPreset: 'uno-r4-pin' });

  expect(createDesign(calculation, createDesignFixture()).inputs).toMatchObject({
    ifMa: 8,
    supplyPreset: 'uno-r4-pin',
  });
});

it('stores the first lit channel as the result of an RGB design', () => {
  const channels = JSON.stringify({
    r: { vf: 2, ifMa: 0 },
    g: { vf: 3.2, ifMa: 10 },
    b: { vf: 3.2, ifMa: 20 },
  });

  expect(createDesign(evaluateExample('rgb', { channels }), createDesignFixture()).resultSnappedOhm).toBe(
    180,
  );
});
