import * as fc from 'fast-check';

import { calculateBranch } from '@/models/circuit/calculateBranch';
import { getCatalogPart, LED_CATALOG } from '@/models/led/catalog';
import { supplyVoltsArbitrary } from '@/tests/helpers/chartArbitraries';

import { buildPowerCurrentSpec } from './buildPowerCurrentSpec';

const buildSpec = (partId, supplyVolts) => buildPowerCurrentSpec(getCatalogPart(partId), supplyVolts, 'E24');

describe('buildPowerCurrentSpec', () => {
  it('gives the calculator’s powers at the calculator’s actual current', () => {
    const ledArbitrary = fc.constantFrom(...LED_CATALOG.filter(({ isRgb }) => !isRgb));
    fc.assert(
      fc.property(ledArbitrary, supplyVoltsArbitrary, (led, supplyVolts) => {
        const { status, load } = calculateBranch({
          supplyVolts,
          forwardVolts: led.vfTyp,
          targetCurrentAmps: led.ifMaxMa / 1000,
          seriesCount: 1,
          stringCount: 1,
          eSeries: 'E24',
        });
        fc.pre(status === 'solved');
        const [ledSeries, resistorSeries] = buildSpec(led.id, supplyVolts).series;
        expect(ledSeries.calculateValue(load.ledCurrentAmps)).toBeCloseTo(load.ledWatts, 9);
        expect(resistorSeries.calculateValue(load.ledCurrentAmps)).toBeCloseTo(load.resistorWatts, 9);
      }),
    );
  });

  it('reads 0 W at 0 A', () => {
    expect(buildSpec('5mm-red', 60).series.map(({ describeValue }) => describeValue(0))).toEqual([
      '0 W',
      '0 W',
    ]);
  });

  it('marks ifMax on the current axis', () => {
    expect(buildSpec('5mm-red', 5).guides).toContainEqual({
      kind: 'maximum',
      axis: 'x',
      value: 0.03,
      label: 'Max 30 mA',
    });
  });

  it('extends the power axis to show the 1/8 W rating', () => {
    expect(buildSpec('5mm-red', 3.3).yAxis.defaultRange.max).toBeGreaterThan(0.125);
  });

  it.each([
    [0.02, 'Use a 1/8 W resistor'],
    [0.025, 'Use a 1/4 W resistor'],
    [1, 'Needs at least 6 W'],
  ])('advises twice the resistor’s power at %d A: %s', (amps, expectedAdvice) => {
    expect(buildSpec('5mm-red', 5).getAdvice(amps)).toBe(expectedAdvice);
  });

  it('omits the channels that the supply cannot light', () => {
    expect(buildSpec('5050-rgb', 3).series.map(({ name }) => name)).toEqual(['Red', 'Red']);
  });
});
