import * as fc from 'fast-check';

import { calculateBranch } from '@/models/circuit/calculateBranch';
import { getCatalogPart, LED_CATALOG } from '@/models/led/catalog';

import { buildResistanceSupplySpec } from './buildResistanceSupplySpec';
import { interpolatePoints } from './polyline';

const RED_LED = getCatalogPart('5mm-red');

const caseArbitrary = fc.record({
  led: fc.constantFrom(...LED_CATALOG.filter(({ isRgb }) => !isRgb)),
  range: fc.record({ min: fc.integer({ min: 1, max: 15 }), max: fc.integer({ min: 16, max: 60 }) }),
  eSeries: fc.constantFrom('E24', 'E12'),
});

function calculateSingleBranch(led, supplyVolts, eSeries) {
  const ledInputs = { forwardVolts: led.vfTyp, targetCurrentAmps: led.ifTypMa / 1000 };
  return calculateBranch({ ...ledInputs, supplyVolts, seriesCount: 1, stringCount: 1, eSeries });
}

describe('buildResistanceSupplySpec', () => {
  it('draws the exact line through the calculator’s exact resistance', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ led, range, eSeries }) => {
        const [start, end] = buildResistanceSupplySpec(led, range, eSeries).series[0].samplePoints();
        const { x, y } = interpolatePoints(start, end, 0.3);
        expect(y).toBeCloseTo(calculateSingleBranch(led, x, eSeries).exactOhms, 6);
      }),
    );
  });

  it('draws each step, from end to end, at the calculator’s standard value', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ led, range, eSeries }) => {
        const points = buildResistanceSupplySpec(led, range, eSeries).series[1].samplePoints();
        const samples = points.slice(1).flatMap((end, index) => {
          const start = points[index];
          return end.x - start.x > 1e-6 ? [interpolatePoints(start, end, 0.001), end] : [];
        });
        expect(samples.at(-1).x).toBeCloseTo(range.max, 6);
        expect(samples.map(({ y }) => y)).toEqual(
          samples.map(({ x }) => calculateSingleBranch(led, x, eSeries).snappedOhms),
        );
      }),
    );
  });

  it('draws nothing where the supply is too low', () => {
    const { series } = buildResistanceSupplySpec(RED_LED, { min: 1, max: 12 }, 'E24');

    expect(series[0].samplePoints()[0]).toEqual({ x: 2, y: 0 });
  });

  it('starts the staircase at 1 Ω', () => {
    const { series } = buildResistanceSupplySpec(RED_LED, { min: 1, max: 12 }, 'E24');

    expect(series[1].samplePoints()[0]).toEqual({ x: 2.02, y: 1 });
  });

  it.each([
    [1.5, 'Supply too low'],
    [2.01, 'Use a constant-current driver'],
    [5, null],
  ])('advises at %d V: %s', (supplyVolts, expectedAdvice) => {
    const spec = buildResistanceSupplySpec(RED_LED, { min: 1, max: 12 }, 'E24');

    expect(spec.getAdvice(supplyVolts)).toBe(expectedAdvice);
  });
});
