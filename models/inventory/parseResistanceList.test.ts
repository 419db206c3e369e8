import * as fc from 'fast-check';

import { formatResistance } from '@/models/resistor/formatResistance';
import { STANDARD_OHMS } from '@/models/resistor/standardValues';

import { parseResistanceList } from './parseResistanceList';

describe('parseResistanceList', () => {
  it.each([
    ['100', [100]],
    ['100 180', [100, 180]],
    ['10 100', [10, 100]],
    [' 100 , 180, ', [100, 180]],
    ['100;180\n220', [100, 180, 220]],
    ['100 Ω and 180 \u2126', [100, 180]],
    ['4.7 k 220 ohms 1 M ohm', [4700, 220, 1_000_000]],
    ['100,220,330', [100, 220, 330]],
    ['1,10,100,1k', [1, 10, 100, 1000]],
    ['1k,2k2', [1000, 2200]],
    ['4,7k 47.5', [4700, 47.5]],
    ['4,7, 10', [4.7, 10]],
  ])('parses %j as %j', (text, expectedOhms) => {
    expect(parseResistanceList(text)).toEqual({ isValid: true, value: expectedOhms });
  });

  it('parses any list of displayed values', () => {
    const valuesArbitrary = fc.array(fc.constantFrom(...STANDARD_OHMS.E24), { minLength: 1 });
    fc.assert(
      fc.property(valuesArbitrary, fc.constantFrom(' ', ',', ', ', ';'), (values, separator) => {
        expect(parseResistanceList(values.map(formatResistance).join(separator)).value).toEqual(values);
      }),
    );
  });

  it.each(['100,180', '22,1k', '10,22', '4,700', '220,1k', '4,7k,10k', '1,000,000', '10 000', '4 700'])(
    'rejects the ambiguous %s',
    (text) => {
      expect(parseResistanceList(text).message).toContain(`“${text}” could be one value or several.`);
    },
  );

  it.each([
    ['100 abc 220', 'Check “abc”. Enter a resistance such as 220, 4.7k or 4k7.'],
    ['100 22M', 'Check “22M”. Enter a value from 1 Ω to 10 MΩ.'],
  ])('names the invalid entry of %s', (text, expectedMessage) => {
    expect(parseResistanceList(text)).toEqual({ isValid: false, message: expectedMessage });
  });

  it('truncates a long entry in the message', () => {
    expect(parseResistanceList('x'.repeat(5000)).message).toContain(`“${'x'.repeat(20)}…”`);
  });

  it.each(['', ' , ;'])('asks for a value when given %j', (text) => {
    expect(parseResistanceList(text).message).toMatch(/^Enter one or more values/);
  });
});
