import { assert, constantFrom, integer, property, record } from 'fast-check';
import countBy from 'lodash/countBy';

import { CIRCUIT_TYPES } from '@/constants/circuitTypes';
import { SPACING } from '@/constants/theme';
import { applyFieldText, createExampleForm } from '@/models/calculator/calculatorForm';
import { evaluateExample } from '@/models/calculator/evaluateExample';
import { evaluateForm, resolveForm } from '@/models/calculator/evaluateForm';
import { listBoundingBoxes, listEdges, traceCurrentPaths } from '@/tests/helpers/diagramGeometry';
import {
  countArbitrary,
  createLinkParams,
  currentMaArbitrary,
  forwardVoltsArbitrary,
  supplyVoltsArbitrary,
} from '@/tests/helpers/inputArbitraries';

import { buildDiagramLayout } from './buildDiagramLayout';
import { buildDiagramSpec } from './buildDiagramSpec';

function layOutExample(type, values = {}, screenWidth = 390) {
  return buildDiagramLayout(
    buildDiagramSpec(evaluateExample(type, createLinkParams(values))),
    screenWidth - 2 * SPACING.screen,
  );
}

const listSymbols = (layout, kind) => layout.symbols.filter((symbol) => symbol.kind === kind);
const listPartKinds = (path) =>
  path.map(({ symbol }) => symbol?.kind).filter((kind) => kind === 'led' || kind === 'resistor');
const listLabelTexts = (layout) => layout.labels.map(({ text }) => text);

describe.each([
  ['single', layOutExample('single')],
  ['series', layOutExample('series')],
  ['parallel per-LED', layOutExample('parallel')],
  ['parallel shared', layOutExample('parallel', { parallelMode: 'shared' })],
  ['parallel shared with one LED', layOutExample('parallel', { parallelMode: 'shared', m: 1 })],
  ['matrix', layOutExample('matrix')],
  ['matrix with breaks', layOutExample('matrix', { vs: 60, vf: 1, n: 50, m: 50 })],
  ['array with a shorter string', layOutExample('array')],
  ['RGB common cathode', layOutExample('rgb')],
  ['RGB common anode', layOutExample('rgb', { rgbConfig: 'commonAnode' })],
  ['RGB with unlit channels', layOutExample('rgb', { vs: 3 })],
])('%s', (_, layout) => {
  const paths = traceCurrentPaths(layout);

  it('has every LED forward-biased on a path from + to −', () => {
    const forwardEdges = paths
      .flat()
      .filter(({ symbol, direction }) => symbol?.kind === 'led' && symbol.direction === direction);

    expect(new Set(forwardEdges.map(({ symbol }) => symbol))).toEqual(new Set(listSymbols(layout, 'led')));
  });

  it('has exactly one resistor on every path', () => {
    expect(new Set(paths.map((path) => countBy(listPartKinds(path)).resistor))).toEqual(new Set([1]));
  });

  it('has a dot wherever three wires meet', () => {
    const nodeDegrees = Object.values(countBy(listEdges(layout).flatMap(({ from, to }) => [from, to])));

    expect(listSymbols(layout, 'junction')).toHaveLength(nodeDegrees.filter((degree) => degree > 2).length);
  });
});

it.each([
  ['commonCathode', ['resistor', 'led']],
  ['commonAnode', ['led', 'resistor']],
])('puts the resistors of a %s part on its separate pins', (rgbConfig, expectedOrder) => {
  expect(traceCurrentPaths(layOutExample('rgb', { rgbConfig })).map(listPartKinds)).toEqual(
    Array(3).fill(expectedOrder),
  );
});

describe('for any counts at screen widths from 320 to 600 pt', () => {
  const values = record({
    vs: supplyVoltsArbitrary,
    vf: forwardVoltsArbitrary,
    ifMa: currentMaArbitrary,
    n: countArbitrary,
    m: countArbitrary,
    ledCount: integer({ min: 1, max: 2500 }),
    parallelMode: constantFrom('perLed', 'shared'),
    rgbConfig: constantFrom('commonCathode', 'commonAnode'),
    ledRef: constantFrom(undefined, '5mm-ultraviolet-395'),
  });

  function assertForAllLayouts(check) {
    const layoutProperty = property(
      constantFrom(...CIRCUIT_TYPES),
      values,
      integer({ min: 320, max: 600 }),
      (...inputs) => check(layOutExample(...inputs)),
    );
    assert(layoutProperty, { numRuns: 2000 });
  }

  it('keeps every coordinate finite and in bounds', () => {
    assertForAllLayouts((layout) => {
      const corners = listBoundingBoxes(layout).flatMap((box) => [
        { x: box.left, y: box.top },
        { x: box.right, y: box.bottom },
      ]);
      const points = [
        ...corners,
        ...layout.wires.flatMap((wire) => wire.points),
        ...layout.arrows.map(({ center }) => center),
      ];

      expect(
        points.filter(({ x, y }) => !(x >= 0 && x <= layout.width && y >= 0 && y <= layout.height)),
      ).toEqual([]);
    });
  });

  it('overlaps no symbols or labels', () => {
    const isOverlapping = (first, second) =>
      first.left < second.right &&
      second.left < first.right &&
      first.top < second.bottom &&
      second.top < first.bottom;

    assertForAllLayouts((layout) => {
      const boxes = listBoundingBoxes(layout);
      const overlaps = boxes.flatMap((box, index) =>
        boxes
          .slice(index + 1)
          .filter((other) => isOverlapping(box, other))
          .map((other) => [box.name, other.name]),
      );

      expect(overlaps).toEqual([]);
    });
  });
});

it('labels the supply, the resistor and the current', () => {
  expect(listLabelTexts(layOutExample('single'))).toEqual(expect.arrayContaining(['5 V', '150 Ω', '20 mA']));
});

it('labels the true counts of a truncated matrix', () => {
  expect(listLabelTexts(layOutExample('matrix', { n: 50, m: 40 }))).toEqual(
    expect.arrayContaining(['× 50', '× 40 strings']),
  );
});

it.each([
  ['supplyVolts', '1'],
  ['stringCount', ''],
])('keeps its height and is unpowered when %s becomes %j', (field, text) => {
  const form = applyFieldText(createExampleForm('matrix'), field, text);
  const layout = buildDiagramLayout(buildDiagramSpec(evaluateForm(resolveForm(form, null, 'E24'))), 358);

  expect(layout.height).toBe(layOutExample('matrix').height);
  expect(layout.wires.filter(({ groupIndex }) => groupIndex !== null)).toEqual([]);
});
