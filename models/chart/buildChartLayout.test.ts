import * as fc from 'fast-check';

import { GRAPH_TYPES } from '@/constants/graphTypes';
import { getCatalogPart, LED_CATALOG } from '@/models/led/catalog';
import {
  createLinearArbitrary,
  extremeLedArbitrary,
  plotSizeArbitrary,
  supplyVoltsArbitrary,
  viewportArbitrary,
} from '@/tests/helpers/chartArbitraries';

import { buildChartLayout } from './buildChartLayout';
import { buildCurrentVoltageSpec } from './buildCurrentVoltageSpec';
import { buildPowerCurrentSpec } from './buildPowerCurrentSpec';
import { buildResistanceSupplySpec } from './buildResistanceSupplySpec';
import { evaluateGraph } from './evaluateGraph';
import { explainMissingCurve } from './explainMissingCurve';
import { projectValue } from './projection';
import { centerViewport, DEFAULT_VIEWPORT } from './viewport';

const PLOT_SIZE = { width: 270, height: 450 };
const RED_LED = getCatalogPart('5mm-red');
const RED_SPEC = buildCurrentVoltageSpec([RED_LED]);

function parsePath(path) {
  return path
    .split(/[ML]/)
    .slice(1)
    .map((vertex) => vertex.split(' ').map(Number));
}

/** NaN and infinite coordinates also fail the comparisons. */
function listCoordinatesOutsidePlot({ lines, markers, shadedRegions, xTicks, yTicks, plotSize }) {
  const coordinates = [
    ...lines.flatMap(({ path }) => parsePath(path)),
    ...markers.map(({ x, y }) => [x, y]),
    ...shadedRegions.map(({ rect }) => [rect.x + rect.width, rect.y + rect.height]),
    ...xTicks.map(({ position }) => [position, 0]),
    ...yTicks.map(({ position }) => [0, position]),
  ];
  return coordinates.filter(
    ([x, y]) => !(x > -1 && x < plotSize.width + 1 && y > -1 && y < plotSize.height + 1),
  );
}

describe('paths', () => {
  const catalogSpecs = LED_CATALOG.filter((led) => explainMissingCurve(led) === null).map((led) =>
    buildCurrentVoltageSpec([led]),
  );

  it('draws every curve of every catalog part in the default view', () => {
    for (const spec of catalogSpecs) {
      expect(buildChartLayout(spec, DEFAULT_VIEWPORT, PLOT_SIZE).lines).toHaveLength(spec.series.length);
    }
  });

  it('keeps every catalog curve finite and inside the plot at any viewport', () => {
    fc.assert(
      fc.property(viewportArbitrary, plotSizeArbitrary, (viewport, plotSize) => {
        const layouts = catalogSpecs.map((spec) => buildChartLayout(spec, viewport, plotSize));
        expect(layouts.flatMap(listCoordinatesOutsidePlot)).toEqual([]);
      }),
    );
  });

  it.each(GRAPH_TYPES)('keeps the %s graph of an extreme custom LED finite and inside the plot', (type) => {
    const supplies = fc.tuple(supplyVoltsArbitrary, supplyVoltsArbitrary);
    fc.assert(
      fc.property(extremeLedArbitrary, supplies, viewportArbitrary, (led, voltages, viewport) => {
        const [minSupplyVolts, maxSupplyVolts] = [Math.min(...voltages), Math.max(...voltages)].map(String);
        const texts = { minSupplyVolts, maxSupplyVolts, supplyVolts: maxSupplyVolts };
        const graph = evaluateGraph({ type, led, texts, eSeries: 'E24' });
        fc.pre(graph.status === 'plotted');
        expect(listCoordinatesOutsidePlot(buildChartLayout(graph.spec, viewport, PLOT_SIZE))).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });

  it('follows the knee to within half a point at any zoom', () => {
    const { calculateValue } = RED_SPEC.series[0];
    fc.assert(
      fc.property(createLinearArbitrary(1, 50), createLinearArbitrary(1.2, 2), (zoom, volts) => {
        const viewport = centerViewport(
          { span: 1 / zoom },
          { x: volts / 2.7, y: calculateValue(volts) / 0.045 },
        );
        const layout = buildChartLayout(RED_SPEC, viewport, PLOT_SIZE);
        const points = RED_SPEC.series[0].samplePoints(layout.domain);
        const chordErrors = points.slice(1).map((end, index) => {
          const start = points[index];
          const curveY = projectValue(calculateValue((start.x + end.x) / 2), 'y', layout);
          return Math.abs(projectValue((start.y + end.y) / 2, 'y', layout) - curveY);
        });
        expect(chordErrors).not.toHaveLength(0);
        expect(Math.max(...chordErrors)).toBeLessThan(0.5);
      }),
    );
  });
});

describe('ticks', () => {
  it('are multiples of 1, 2 or 5 times a power of ten at any viewport', () => {
    fc.assert(
      fc.property(viewportArbitrary, (viewport) => {
        const { xTicks, yTicks } = buildChartLayout(RED_SPEC, viewport, PLOT_SIZE);
        for (const [first, second] of [xTicks, yTicks]) {
          const step = Number(second.label) - Number(first.label);
          const multiple = Number(first.label) / step;
          expect(step.toExponential(4)).toMatch(/^[125]\.0000e/);
          expect(multiple).toBeCloseTo(Math.round(multiple), 5);
        }
      }),
    );
  });

  it('leave room for the long labels of a narrow supply range', () => {
    const spec = buildResistanceSupplySpec(RED_LED, { min: 59.9, max: 60 }, 'E24');
    fc.assert(
      fc.property(viewportArbitrary, plotSizeArbitrary, (viewport, plotSize) => {
        const { xTicks } = buildChartLayout(spec, viewport, plotSize);
        expect(xTicks).not.toHaveLength(0);
        xTicks.slice(1).forEach(({ position, label }, index) => {
          expect(position - xTicks[index].position).toBeGreaterThan(8.7 * label.length);
        });
      }),
    );
  });

  it('start at 0 when the view extends below it', () => {
    const { xTicks } = buildChartLayout(RED_SPEC, { left: -0.2, bottom: -0.2, span: 1 }, PLOT_SIZE);

    expect(xTicks[0].label).toBe('0');
  });
});

describe('guides', () => {
  it('shades the region above ifMax', () => {
    const [{ rect }] = buildChartLayout(RED_SPEC, DEFAULT_VIEWPORT, PLOT_SIZE).shadedRegions;

    expect(rect).toEqual({ x: 0, y: 0, width: 270, height: expect.closeTo(150) });
  });

  it('shades the whole plot when the view is above ifMax', () => {
    const layout = buildChartLayout(RED_SPEC, { left: 0.7, bottom: 0.8, span: 0.1 }, PLOT_SIZE);

    expect(layout.shadedRegions[0].rect).toEqual({ x: 0, y: 0, ...PLOT_SIZE });
  });

  it('omits the lower rating where two labels would collide', () => {
    const spec = buildPowerCurrentSpec(RED_LED, 60, 'E24');
    const { guideLines } = buildChartLayout(spec, DEFAULT_VIEWPORT, { width: 270, height: 150 });

    expect(guideLines.filter(({ kind }) => kind === 'rating').map(({ value }) => value)).toEqual([2, 1, 0.5]);
  });
});
