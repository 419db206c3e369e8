import * as fc from 'fast-check';

import { getCatalogPart, LED_CATALOG } from '@/models/led/catalog';
import { extremeLedArbitrary } from '@/tests/helpers/chartArbitraries';
import { createCustomLedFixture } from '@/tests/helpers/fixtures';

import { buildCurrentVoltageSpec } from './buildCurrentVoltageSpec';
import { explainMissingCurve } from './explainMissingCurve';

const buildSpec = (...partIds) => buildCurrentVoltageSpec(partIds.map(getCatalogPart));

function expectTypicalPointsOnCurves(led) {
  const { series } = buildCurrentVoltageSpec([led]);
  const typicalPoints = led.isRgb ? [led.rgbChannels.r, led.rgbChannels.g, led.rgbChannels.b] : [led];
  typicalPoints.forEach(({ vfTyp, ifTypMa }, index) => {
    expect(series[index].calculateValue(vfTyp) * 1000).toBeCloseTo(ifTypMa, 8);
  });
}

describe('buildCurrentVoltageSpec', () => {
  it('gives I(vfTyp) = ifTyp for every catalog part that has a curve', () => {
    LED_CATALOG.filter((led) => explainMissingCurve(led) === null).forEach(expectTypicalPointsOnCurves);
  });

  it('gives I(vfTyp) = ifTyp for extreme custom LEDs', () => {
    fc.assert(fc.property(extremeLedArbitrary, expectTypicalPointsOnCurves));
  });

  it('ends the voltage axis at vfMax + 0.3 V', () => {
    expect(buildSpec('5mm-red').xAxis.defaultRange).toEqual({ min: 0, max: expect.closeTo(2.7, 9) });
  });

  it('ends the current axis at 1.5 × ifMax', () => {
    expect(buildSpec('5mm-red').yAxis.defaultRange).toEqual({ min: 0, max: expect.closeTo(0.045, 9) });
  });

  it('scales the current axis by ifTyp when ifMax is unknown', () => {
    const spec = buildCurrentVoltageSpec([createCustomLedFixture({ ifTypMa: 100 })]);

    expect(spec.yAxis.defaultRange.max).toBeCloseTo(0.15, 9);
  });

  it('marks no maximum when ifMax is unknown', () => {
    expect(buildCurrentVoltageSpec([createCustomLedFixture()]).guides).toEqual([]);
  });

  it('marks no maximum when the LEDs have different values of ifMax', () => {
    expect(buildSpec('5mm-red', '5mm-amber').guides).toEqual([]);
  });

  it('plots three curves for an RGB part', () => {
    expect(buildSpec('3w-rgb').series.map(({ name }) => name)).toEqual(['Red', 'Green', 'Blue']);
  });

  it('flags a channel whose curve covers another', () => {
    expect(buildSpec('5050-rgb').series.map(({ overlapIndex }) => overlapIndex)).toEqual([0, 0, 1]);
  });
});
