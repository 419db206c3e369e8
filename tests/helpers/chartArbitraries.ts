import * as fc from 'fast-check';

import { DEFAULT_VIEWPORT, panViewport, zoomViewport } from '@/models/chart/viewport';

import { createCustomLedFixture } from './fixtures';

/** Uniform in the range. fc.double is uniform over bit patterns, so its values cluster near 0. */
export function createLinearArbitrary(min, max) {
  return fc.integer({ min: 0, max: 100_000 }).map((step) => min + ((max - min) * step) / 100_000);
}

function createLogarithmicArbitrary(min, max) {
  return createLinearArbitrary(0, 1).map((exponent) => min * (max / min) ** exponent);
}

export const plotFractionArbitrary = fc.record({
  x: createLinearArbitrary(0, 1),
  y: createLinearArbitrary(0, 1),
});

export const plotSizeArbitrary = fc.record({
  width: fc.integer({ min: 200, max: 540 }),
  height: fc.integer({ min: 70, max: 900 }),
});

/** A pinch and a pan, each of which may exceed its limit. */
export const viewportArbitrary = fc
  .tuple(
    createLogarithmicArbitrary(0.3, 80),
    plotFractionArbitrary,
    fc.record({ x: createLinearArbitrary(-1, 1), y: createLinearArbitrary(-1, 1) }),
  )
  .map(([scale, focus, offset]) => panViewport(zoomViewport(DEFAULT_VIEWPORT, scale, focus), offset));

const typicalPointArbitrary = fc.record({
  vfTyp: createLinearArbitrary(0.5, 12),
  ifTypMa: createLogarithmicArbitrary(0.1, 3000),
});

export const extremeLedArbitrary = fc
  .record({
    typicalPoint: typicalPointArbitrary,
    ideality: fc.option(createLogarithmicArbitrary(0.05, 1000)),
    vfMaxFactor: fc.option(createLinearArbitrary(1, 10)),
    ifMaxFactor: fc.option(createLogarithmicArbitrary(1, 1000)),
    rgbChannels: fc.option(
      fc.record({ r: typicalPointArbitrary, g: typicalPointArbitrary, b: typicalPointArbitrary }),
      { freq: 2 },
    ),
  })
  .map(({ typicalPoint, ideality, vfMaxFactor, ifMaxFactor, rgbChannels }) =>
    createCustomLedFixture({
      ...typicalPoint,
      ideality,
      vfMax: vfMaxFactor && vfMaxFactor * typicalPoint.vfTyp,
      ifMaxMa: ifMaxFactor && ifMaxFactor * typicalPoint.ifTypMa,
      isRgb: rgbChannels !== null,
      rgbChannels,
    }),
  );

export const supplyVoltsArbitrary = fc.integer({ min: 5, max: 600 }).map((decivolts) => decivolts / 10);
