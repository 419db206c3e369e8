import { BAND_COUNTS, encodeColorBands } from './colorCode';
import {
  decodeColorBands,
  formatBandReading,
  formatToleranceRange,
  reverseReading,
} from './decodeColorBands';
import { STANDARD_OHMS } from './standardValues';

const decodeNames = (colorNames) => decodeColorBands(colorNames.split(' '));

describe('decodeColorBands', () => {
  it.each(BAND_COUNTS)('round-trips every E24 value from 1 Ω to 10 MΩ through %d bands', (bandCount) => {
    const decodedOhms = STANDARD_OHMS.E24.map(
      (ohms) => decodeColorBands(encodeColorBands(ohms, bandCount).map(({ color }) => color)).ohms,
    );

    expect(decodedOhms).toEqual(STANDARD_OHMS.E24);
  });

  it.each([
    ['yellow violet green brown brown', '4.75 kΩ ±1%'],
    ['yellow violet pink silver', '0.047 Ω ±10%'],
    ['red red silver gold', '0.22 Ω ±5%'],
    ['brown black violet red', '100 MΩ ±2%'],
    ['brown black grey green', '1 GΩ ±0.5%'],
    ['white white white white blue', '999 GΩ ±0.25%'],
    ['brown black black violet', '10 Ω ±0.1%'],
    ['brown black black orange', '10 Ω ±0.05%'],
    ['brown black black yellow', '10 Ω ±0.02%'],
    ['brown black black grey', '10 Ω ±0.01%'],
  ])('reads %s as %s', (colorNames, expectedText) => {
    expect(formatBandReading(decodeNames(colorNames))).toBe(expectedText);
  });

  it.each(['black brown red gold', 'brown gold red gold', 'brown black red white'])(
    'returns null for %s',
    (colorNames) => {
      expect(decodeNames(colorNames)).toBeNull();
    },
  );
});

describe('reverseReading', () => {
  it('reads brown black black red brown as 120 Ω from the other end', () => {
    expect(reverseReading(decodeNames('brown black black red brown')).ohms).toBe(120);
  });

  it('returns null when the tolerance colour is not a digit', () => {
    expect(reverseReading(decodeNames('brown green brown gold'))).toBeNull();
  });

  it('returns null for a palindrome', () => {
    expect(reverseReading(decodeNames('brown black black black brown'))).toBeNull();
  });
});

describe('formatToleranceRange', () => {
  it.each([
    ['yellow violet red gold', '4.465 kΩ to 4.935 kΩ'],
    ['brown black red gold', '950 Ω to 1.05 kΩ'],
    ['brown black gold gold', '0.95 Ω to 1.05 Ω'],
    ['yellow violet green brown grey', '4.749525 kΩ to 4.750475 kΩ'],
  ])('gives the exact limits of %s', (colorNames, expectedText) => {
    expect(formatToleranceRange(decodeNames(colorNames))).toBe(expectedText);
  });
});
