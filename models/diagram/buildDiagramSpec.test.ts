import { LIGHT_EMISSION_COLORS } from '@/constants/theme';
import { applyFieldText, applyLed, createExampleForm } from '@/models/calculator/calculatorForm';
import { evaluateForm, resolveForm } from '@/models/calculator/evaluateForm';
import { getCatalogPart } from '@/models/led/catalog';

import { buildDiagramSpec } from './buildDiagramSpec';

const exampleForm = createExampleForm('single');

it.each([
  ['typed', applyFieldText(exampleForm, 'forwardVolts', '3.2')],
  ['left by a cleared pick', applyLed(applyLed(exampleForm, getCatalogPart('5mm-blue')), null)],
])('draws a blue LED for a Vf of 3.2 V that was %s', (_, form) => {
  const { groups } = buildDiagramSpec(evaluateForm(resolveForm(form, null, 'E24')));

  expect(groups[0].light.color).toBe(LIGHT_EMISSION_COLORS.blue);
});
