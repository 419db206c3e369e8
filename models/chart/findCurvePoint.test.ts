import * as fc from 'fast-check';

import { GRAPH_TYPES } from '@/constants/graphTypes';
import { getCatalogPart } from '@/models/led/catalog';
import { plotFractionArbitrary, viewportArbitrary } from '@/tests/helpers/chartArbitraries';
import { roundToSignificantDigits } from '@/utils/formatQuantity';

import { evaluateGraph } from './evaluateGraph';
import { findCurvePoint } from './findCurvePoint';
import { revealPoint } from './followCurve';
import { EXAMPLE_GRAPH_TEXTS } from './graphForm';
import { calculateVisibleDomain, createProjection, isInDomain } from './projection';
import { DEFAULT_VIEWPORT } from './viewport';

// For "5 mm red" this is 100 points per volt and 10 points per milliampere.
const PLOT_SIZE = { width: 270, height: 450 };

function buildSpec(type, partId = '5mm-red') {
  return evaluateGraph({ type, led: getCatalogPart(partId), texts: EXAMPLE_GRAPH_TEXTS, eSeries: 'E24' })
    .spec;
}

function findTappedPoint(spec, position, viewport = DEFAULT_VIEWPORT) {
  return findCurvePoint(spec, createProjection(spec, viewport, PLOT_SIZE), position);
}

const tapArbitrary = fc
  .tuple(
    fc.constantFrom(...GRAPH_TYPES),
    fc.constantFrom('5mm-red', '3w-rgb', '5050-rgb', '10w-cool-white-3v'),
    viewportArbitrary,
    plotFractionArbitrary,
  )
  .map(([type, partId, viewport, { x, y }]) => {
    const spec = buildSpec(type, partId);
    const position = { x: x * PLOT_SIZE.width, y: y * PLOT_SIZE.height };
    return { spec, viewport, point: findTappedPoint(spec, position, viewport) };
  });

function assertForAnyTap(assertion) {
  fc.assert(fc.property(tapArbitrary, assertion), { numRuns: 500 });
}

describe('findCurvePoint', () => {
  it('selects the tapped current beside the steep part of the curve', () => {
    expect(findTappedPoint(buildSpec('currentVoltage'), { x: 240, y: 100 }).y).toBeCloseTo(0.035, 3);
  });

  it('snaps to the typical point', () => {
    expect(findTappedPoint(buildSpec('currentVoltage'), { x: 195, y: 240 }).x).toBe(2);
  });

  it('returns a value of one of the functions', () => {
    assertForAnyTap(({ spec, point }) => {
      expect(spec.series.map(({ calculateValue }) => calculateValue(point.x))).toContain(point.y);
    });
  });

  it('returns an x that the readout shows without rounding', () => {
    assertForAnyTap(({ point }) => {
      expect(point.x).toBe(roundToSignificantDigits(point.x, 6));
    });
  });

  it('returns a point that revealPoint brings into view', () => {
    assertForAnyTap(({ spec, viewport, point }) => {
      expect(isInDomain(point, calculateVisibleDomain(spec, revealPoint(spec, viewport, point)))).toBe(true);
    });
  });
});
