import * as fc from 'fast-check';

import {
  createLinearArbitrary,
  plotFractionArbitrary,
  viewportArbitrary,
} from '@/tests/helpers/chartArbitraries';

import { DEFAULT_VIEWPORT, panViewport, zoomViewport } from './viewport';

const CENTER = { x: 0.5, y: 0.5 };

function getPointAt({ left, bottom, span }, focus) {
  return { x: left + focus.x * span, y: bottom + focus.y * span };
}

function expectSamePoint(actual, expected) {
  expect(actual).toEqual({ x: expect.closeTo(expected.x, 9), y: expect.closeTo(expected.y, 9) });
}

describe('zoomViewport', () => {
  it('keeps the point under the fingers fixed through any sequence of inward zooms', () => {
    const pinches = fc.array(fc.tuple(createLinearArbitrary(1, 5), plotFractionArbitrary), { minLength: 1 });
    fc.assert(
      fc.property(pinches, (sequence) => {
        let viewport = DEFAULT_VIEWPORT;
        for (const [scale, focus] of sequence) {
          const expectedPoint = getPointAt(viewport, focus);
          viewport = zoomViewport(viewport, scale, focus);
          expectSamePoint(getPointAt(viewport, focus), expectedPoint);
        }
      }),
    );
  });

  it('keeps the point under the fingers fixed through an outward zoom inside the limits', () => {
    const viewport = zoomViewport(DEFAULT_VIEWPORT, 10, CENTER);
    fc.assert(
      fc.property(createLinearArbitrary(0.2, 1), plotFractionArbitrary, (scale, focus) => {
        expectSamePoint(getPointAt(zoomViewport(viewport, scale, focus), focus), getPointAt(viewport, focus));
      }),
    );
  });

  it('keeps the point under the fingers when they move and spread at the same time', () => {
    const viewport = zoomViewport(DEFAULT_VIEWPORT, 4, CENTER);
    fc.assert(
      fc.property(
        createLinearArbitrary(1, 5),
        plotFractionArbitrary,
        plotFractionArbitrary,
        (scale, start, end) => {
          const pannedViewport = panViewport(viewport, { x: end.x - start.x, y: end.y - start.y });
          expectSamePoint(
            getPointAt(zoomViewport(pannedViewport, scale, end), end),
            getPointAt(viewport, start),
          );
        },
      ),
    );
  });

  it.each([
    [Infinity, 50],
    [0.001, 0.5],
  ])('limits a scale of %d to a zoom of %d', (scale, expectedZoom) => {
    expect(1 / zoomViewport(DEFAULT_VIEWPORT, scale, CENTER).span).toBe(expectedZoom);
  });
});

describe('panViewport', () => {
  it('keeps the middle of the view inside the default axes', () => {
    const distance = createLinearArbitrary(-100, 100);
    fc.assert(
      fc.property(viewportArbitrary, distance, distance, (viewport, x, y) => {
        const center = getPointAt(panViewport(viewport, { x, y }), CENTER);
        expect(Math.min(center.x, center.y)).toBeGreaterThan(0);
        expect(Math.max(center.x, center.y)).toBeLessThan(1);
      }),
    );
  });
});
