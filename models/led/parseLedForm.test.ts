import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import * as v from 'valibot';

import { MAX_CUSTOM_LED_COUNT } from '@/constants/inputLimits';
import { MAX_STORED_VALUE_BYTES } from '@/constants/storageKeys';
import { createCustomLedFixture, encodeItems } from '@/tests/helpers/fixtures';

import { getCatalogPart, LED_CATALOG } from './catalog';
import { isLedStrip } from './ledCompatibility';
import { createLedForm } from './ledForm';
import { TEXT_FIELDS } from './ledFormFields';
import { customLedSchema } from './ledSchema';
import { parseLedForm } from './parseLedForm';

const CUSTOM_LED = createCustomLedFixture({ id: '00000000-0000-4000-8000-000000000000' });
const RGB_PART = getCatalogPart('5mm-rgb-common-cathode');

function parseEditedForm(texts, sourceLed = CUSTOM_LED, options = {}) {
  const form = createLedForm(sourceLed);
  return parseLedForm(
    { texts: { ...form.texts, ...texts }, options: { ...form.options, ...options } },
    CUSTOM_LED,
  );
}

describe('valid forms', () => {
  it('stores null for each empty optional field', () => {
    const texts = { name: ' Torch LED ', vfTyp: '3.0', ifTypMa: '350', notes: '  ' };
    expect(parseEditedForm(texts, null)).toEqual({ led: CUSTOM_LED, errors: {} });
  });

  it.each([
    ['vfTyp', '3,1 v', 3.1],
    ['ifMaxMa', '350mA', 350],
    ['viewingAngleDeg', '120°', 120],
    ['colourTemperatureK', '3000k', 3000],
  ])('reads %s from "%s"', (field, text, expectedValue) => {
    expect(parseEditedForm({ [field]: text })).toEqual({
      led: { ...CUSTOM_LED, [field]: expectedValue },
      errors: {},
    });
  });

  it.each(LED_CATALOG.filter((part) => !isLedStrip(part)))('copies $id with its figures', (part) => {
    const { led, errors } = parseEditedForm({}, part);
    const derivedFields = part.isRgb ? ['vfMin', 'vfMax', 'ideality'] : [];

    expect(errors).toEqual({});
    expect(v.parse(customLedSchema, led)).toMatchObject(
      omit(part, ['id', 'name', 'referenceParts', 'strip', ...derivedFields]),
    );
  });

  it('ignores the hidden channels of an LED that is no longer RGB', () => {
    const { led, errors } = parseEditedForm({ greenVolts: 'invalid' }, RGB_PART, { isRgb: false });

    expect(errors).toEqual({});
    expect(led).toMatchObject({ rgbChannels: null, colour: null });
  });

  it('fits 500 LEDs at the text limits, in 4-byte characters, within the write limit', () => {
    const texts = mapValues(TEXT_FIELDS, ({ maxLength }) => '💡'.repeat(maxLength));
    const { led, errors } = parseEditedForm(texts, RGB_PART);
    const storedText = encodeItems(Array(MAX_CUSTOM_LED_COUNT).fill(led));

    expect(errors).toEqual({});
    expect(Buffer.byteLength(storedText)).toBeLessThan(MAX_STORED_VALUE_BYTES);
  });
});

describe('errors', () => {
  it('requires only the name, voltage and current', () => {
    expect(parseEditedForm({}, null).errors).toEqual({
      name: 'Enter a name.',
      vfTyp: 'Enter a value from 0.5 to 12 V.',
      ifTypMa: 'Enter a value from 0.1 to 3000 mA.',
    });
  });

  it('requires the green and blue channels of an RGB LED', () => {
    const { errors } = parseEditedForm({}, CUSTOM_LED, { isRgb: true });
    expect(Object.keys(errors)).toEqual(['greenVolts', 'greenCurrentMa', 'blueVolts', 'blueCurrentMa']);
  });

  it.each([
    [{ vfMin: '3.1' }, { vfMin: 'Enter at most the forward voltage, 3 V.' }],
    [{ vfMax: '2.9' }, { vfMax: 'Enter at least the forward voltage, 3 V.' }],
    [{ ifMaxMa: '349' }, { ifMaxMa: 'Enter at least the typical current, 350 mA.' }],
    [{ ifMaxMa: '700', ifPeakMa: '500' }, { ifPeakMa: 'Enter at least the continuous current, 700 mA.' }],
    [{ pdMaxMw: '1000' }, { pdMaxMw: 'Enter at least the 1050 mW that it uses at its typical current.' }],
    [{ wavelengthNm: '62' }, { wavelengthNm: 'Enter a value from 200 to 2000 nm.' }],
    [{ intensity: 'x'.repeat(21) }, { intensity: 'Use at most 20 characters. This text has 21.' }],
  ])('rejects %j for a 3 V, 350 mA LED', (texts, expectedErrors) => {
    expect(parseEditedForm(texts).errors).toEqual(expectedErrors);
  });

  it('compares the maximum current with the highest channel current', () => {
    expect(parseEditedForm({ blueCurrentMa: '21' }, RGB_PART).errors).toEqual({
      ifMaxMa: 'Enter at least the typical current, 21 mA.',
    });
  });

  it('reports no conflict with a typical value that is itself invalid', () => {
    expect(Object.keys(parseEditedForm({ vfTyp: '', vfMin: '2.8' }).errors)).toEqual(['vfTyp']);
  });
});
