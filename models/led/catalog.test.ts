import countBy from 'lodash/countBy';
import * as v from 'valibot';

import { CIRCUIT_TYPES } from '@/constants/circuitTypes';
import { LED_CATEGORIES, PACKAGE_FAMILIES } from '@/constants/ledCategories';
import { createExampleForm, startFormWithLed } from '@/models/calculator/calculatorForm';
import { evaluateForm, resolveForm } from '@/models/calculator/evaluateForm';
import { listFieldErrors } from '@/models/calculator/listFieldErrors';
import { isAtLeast } from '@/utils/isAtLeast';

import { getCatalogPart, LED_CATALOG } from './catalog';
import { isLedCompatible, isLedStrip } from './ledCompatibility';
import { ledPartSchema } from './ledSchema';

// A photon's energy in electronvolts is this constant divided by its wavelength in nanometres.
const PHOTON_ENERGY_EV_NM = 1240;

const listViolatingIds = (isValid, parts = LED_CATALOG) =>
  parts.filter((part) => !isValid(part)).map(({ id }) => id);

describe('catalog contents', () => {
  it('has 109 parts', () => {
    expect(LED_CATALOG).toHaveLength(109);
  });

  it('has the expected part count in each of the 26 categories', () => {
    const counts = countBy(LED_CATALOG, 'category');
    expect(LED_CATEGORIES.map((category) => counts[category])).toEqual([
      7, 10, 4, 5, 5, 6, 5, 2, 2, 4, 6, 6, 5, 3, 5, 3, 2, 3, 5, 3, 4, 3, 2, 4, 3, 2,
    ]);
  });

  it('matches ledPartSchema with no extra keys', () => {
    expect(v.parse(v.array(ledPartSchema), LED_CATALOG)).toEqual(LED_CATALOG);
  });

  it.each(['id', 'name', 'notes'])('has a unique %s for each part', (field) => {
    expect(new Set(LED_CATALOG.map((part) => part[field])).size).toBe(109);
  });

  it('uses every package family', () => {
    expect(new Set(LED_CATALOG.map(({ packageFamily }) => packageFamily))).toEqual(new Set(PACKAGE_FAMILIES));
  });

  it('names a reference part for at least 85 parts', () => {
    expect(
      LED_CATALOG.filter(({ referenceParts }) => referenceParts.length > 0).length,
    ).toBeGreaterThanOrEqual(85);
  });

  it('has the specified figures for 5 mm red', () => {
    expect(getCatalogPart('5mm-red')).toMatchObject({
      name: '5 mm red',
      vfMin: 1.8,
      vfTyp: 2,
      vfMax: 2.4,
      ifTypMa: 20,
      ifMaxMa: 30,
    });
  });
});

describe('catalog consistency', () => {
  it.each([
    ['vfMin ≤ vfTyp ≤ vfMax', (part) => part.vfMin <= part.vfTyp && part.vfTyp <= part.vfMax],
    [
      'ifTypMa ≤ ifMaxMa ≤ ifPeakMa',
      (part) => part.ifTypMa <= part.ifMaxMa && part.ifMaxMa <= (part.ifPeakMa ?? Infinity),
    ],
    ['vfTyp × ifTypMa ≤ pdMaxMw', (part) => isAtLeast(part.pdMaxMw, part.vfTyp * part.ifTypMa)],
    ['rgbChannels exactly when isRgb', (part) => part.isRgb === (part.rgbChannels !== null)],
    [
      'the red channel as its top-level vfTyp',
      (part) => !part.isRgb || part.rgbChannels.r.vfTyp === part.vfTyp,
    ],
    ['per-metre figures exactly when it is a strip', (part) => isLedStrip(part) === (part.strip !== null)],
  ])('each part has %s', (_rule, isValid) => {
    expect(listViolatingIds(isValid)).toEqual([]);
  });

  it('keeps vfTyp between 0.2 V below and 0.9 V above the photon energy', () => {
    const bareDies = LED_CATALOG.filter((part) => part.wavelengthNm !== null && part.category !== 'Flashing');
    const isPlausible = ({ vfTyp, wavelengthNm }) => {
      const excessVolts = vfTyp - PHOTON_ENERGY_EV_NM / wavelengthNm;
      return excessVolts >= -0.2 && excessVolts <= 0.9;
    };
    expect(listViolatingIds(isPlausible, bareDies)).toEqual([]);
  });

  it('gives each strip the per-metre current of its segments', () => {
    const isConsistent = ({ strip, ifTypMa }) => {
      const ledsPerSegment = strip.supplyVolts === 12 ? 3 : 1;
      return strip.maPerMetre === (strip.ledsPerMetre / ledsPerSegment) * ifTypMa;
    };
    expect(listViolatingIds(isConsistent, LED_CATALOG.filter(isLedStrip))).toEqual([]);
  });

  it.each(CIRCUIT_TYPES)('prefills valid %s inputs from every compatible part', (type) => {
    const hasNoErrors = (part) => {
      const form = startFormWithLed(createExampleForm(type), part);
      return listFieldErrors(evaluateForm(resolveForm(form, part, 'E24'))).length === 0;
    };
    const compatibleParts = LED_CATALOG.filter((part) => isLedCompatible(part, type));

    expect(compatibleParts).toHaveLength(type === 'rgb' ? 5 : 99);
    expect(listViolatingIds(hasNoErrors, compatibleParts)).toEqual([]);
  });
});
