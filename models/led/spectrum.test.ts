import { createCustomLedFixture } from '@/tests/helpers/fixtures';

import { getCatalogPart } from './catalog';
import { buildSpectrum } from './spectrum';

describe('buildSpectrum', () => {
  it.each([
    [200, 0],
    [400, 0.1],
    [550, 0.47],
    [700, 0.84],
    [2000, 1],
  ])('puts %d nm at offset %d', (wavelengthNm, expectedOffset) => {
    expect(buildSpectrum(createCustomLedFixture({ wavelengthNm })).markers[0].offset).toBeCloseTo(
      expectedOffset,
    );
  });

  it('puts a white LED on the colour temperature scale', () => {
    expect(buildSpectrum(getCatalogPart('5mm-white'))).toMatchObject({
      startLabel: 'Warm',
      markers: [{ offset: 0.75 }],
    });
  });

  it('marks the three dies of an RGB LED', () => {
    expect(buildSpectrum(getCatalogPart('5050-rgb')).markers).toHaveLength(3);
  });

  it('returns null when the light is unknown', () => {
    expect(buildSpectrum(createCustomLedFixture())).toBeNull();
  });
});
