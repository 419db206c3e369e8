import { evaluateExample } from '@/models/calculator/evaluateExample';

import { formatBuildNote } from './formatBuildNote';

it('lists the parts, bands, wattage, wiring and current', () => {
  expect(
    formatBuildNote(evaluateExample('matrix', { ledRef: '5mm-white', supplyPreset: 'car' }), 'Boot light'),
  ).toBe(`Boot light
Supply: 14.4 V (Car, engine running)

Parts
- 12 × LED (5 mm white)
- 4 × 240 Ω, 1/4 W or higher
  4-band: red, yellow, brown, gold
  5-band: red, yellow, black, black, brown

Wiring
4 strings of 3.
Each string runs from supply + through its own resistor and its LEDs, anodes towards +, to supply −.

Current
- 20 mA per LED at 3.2 V
- 80 mA in total

Calculated with Ohmlight`);
});

it('names the colour of each RGB resistor', () => {
  expect(formatBuildNote(evaluateExample('rgb'))).toContain('- 1 × 91 Ω, 1/8 W or higher (green)');
});

it('includes the warnings', () => {
  expect(formatBuildNote(evaluateExample('parallel', { parallelMode: 'shared' }))).toContain(
    'Current sharing is unequal',
  );
});
