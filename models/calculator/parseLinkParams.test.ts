import { array, assert, constantFrom, dictionary, oneof, property, string } from 'fast-check';

import { CIRCUIT_TYPES } from '@/constants/circuitTypes';
import { formatBuildNote } from '@/models/design/formatBuildNote';
import { buildDiagramSpec } from '@/models/diagram/buildDiagramSpec';
import { describeDiagram } from '@/models/diagram/describeDiagram';
import { LED_CATALOG } from '@/models/led/catalog';

import { summarizeResult } from './describeResult';
import { evaluateExample } from './evaluateExample';
import { LINK_PARAM_NAMES, parseLinkParams } from './parseLinkParams';

it('reports an invalid number under its field', () => {
  expect(evaluateExample('single', { vs: '1e3' }).parseErrors).toMatchObject([{ field: 'supplyVolts' }]);
});

it('rejects a parameter that is repeated with different values', () => {
  expect(evaluateExample('single', { vs: ['5', '9'] }).circuit).toBeNull();
});

it('accepts an option in any case', () => {
  expect(parseLinkParams('single', { eSeries: 'e12' }, []).eSeries).toBe('E12');
});

it('reports an unknown option', () => {
  expect(parseLinkParams('single', { eSeries: 'E48' }, []).linkErrors).toEqual([
    '“eSeries” must be E24 or E12.',
  ]);
});

it('ignores a count that the calculator does not have', () => {
  expect(evaluateExample('single', { n: '2', m: 'x' }).circuit.branches).toMatchObject([
    { snappedOhms: 150 },
  ]);
});

it.each(LED_CATALOG.filter(({ strip }) => strip).map(({ id }) => id))(
  'does not pick the strip %s',
  (ledRef) => {
    expect(parseLinkParams('single', { ledRef }, [])).toMatchObject({
      ledId: null,
      linkErrors: [expect.stringContaining('needs no resistor')],
    });
  },
);

it('never produces NaN for arbitrary parameters', () => {
  const name = constantFrom(...LINK_PARAM_NAMES);
  const text = oneof(
    string({ unit: 'binary' }),
    string({ unit: constantFrom(...'01239.,-e '), maxLength: 3 }),
    constantFrom('Infinity', '__proto__', 'null', '9'.repeat(400)),
  );

  assert(
    property(
      constantFrom(...CIRCUIT_TYPES),
      dictionary(name, oneof(text, array(text)), { maxKeys: 3 }),
      (type, params) => {
        const calculation = evaluateExample(type, params);
        const texts = [
          summarizeResult(calculation).text,
          describeDiagram(buildDiagramSpec(calculation)),
          formatBuildNote(calculation),
        ];

        expect(texts.join()).not.toMatch(/NaN|Infinity|undefined/);
      },
    ),
    { numRuns: 1000 },
  );
});
