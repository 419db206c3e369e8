import { assert, constantFrom, double, property } from 'fast-check';

import { isAtLeast } from '@/utils/isAtLeast';

import { getCatalogPart, LED_CATALOG } from './catalog';
import { calculateStripPower, formatSupply, STRIP_LENGTH_LIMITS } from './stripPower';

const calculatePartPower = (partId, lengthMeters) =>
  calculateStripPower(getCatalogPart(partId).strip, lengthMeters);

describe('calculateStripPower', () => {
  it('gives 2 A and 24 W for 5 m of 400 mA/m strip', () => {
    expect(calculatePartPower('12v-strip-3528-warm-white', 5)).toMatchObject({
      amps: 2,
      watts: 24,
      ledCount: 300,
    });
  });

  it.each([
    ['12v-strip-3528-warm-white', 5, '12 V, 3 A'],
    ['12v-strip-5050-cool-white', 5, '12 V, 8 A'],
    ['ws2812-strip-60', 1, '5 V, 5 A'],
    ['ws2812-strip-60', 20, '2 × 5 V, 50 A'],
    ['12v-strip-5050-rgb', 25, '2 × 12 V, 20 A'],
  ])('sizes the supply of %s at %d m as %s', (partId, lengthMeters, expectedSupply) => {
    expect(formatSupply(calculatePartPower(partId, lengthMeters).supply)).toBe(expectedSupply);
  });

  it('keeps a rating that leaves exactly 20% spare', () => {
    const strip = { supplyVolts: 12, ledsPerMetre: 60, maPerMetre: 400 };
    expect(calculateStripPower(strip, 12.5).supply.amps).toBe(6);
  });

  it.each([
    ['12v-strip-5050-cool-white', 5, null],
    ['12v-strip-5050-cool-white', 6, 5],
    ['ws2812-strip-60', 3, 2],
  ])('gives %s at %d m a feed interval of %s', (partId, lengthMeters, expectedMeters) => {
    expect(calculatePartPower(partId, lengthMeters).feedIntervalMeters).toBe(expectedMeters);
  });

  it('leaves at least 20% spare for every strip and length', () => {
    const strips = constantFrom(...LED_CATALOG.flatMap(({ strip }) => strip ?? []));
    const lengths = double({ min: STRIP_LENGTH_LIMITS.min, max: STRIP_LENGTH_LIMITS.max, noNaN: true });
    assert(
      property(strips, lengths, (strip, lengthMeters) => {
        const { supply, watts } = calculateStripPower(strip, lengthMeters);
        expect(isAtLeast(supply.count * supply.watts, 1.2 * watts)).toBe(true);
      }),
    );
  });
});
