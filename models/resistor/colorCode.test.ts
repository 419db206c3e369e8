import { encodeColorBands, formatBandColors, getBandColors } from './colorCode';

describe('encodeColorBands', () => {
  it.each([
    [150, 4, 'brown green brown gold'],
    [150, 5, 'brown green black black brown'],
    [1, 4, 'brown black gold gold'],
    [1, 5, 'brown black black silver brown'],
    [4.7, 4, 'yellow violet gold gold'],
    [4750, 5, 'yellow violet green brown brown'],
    [8_200_000, 4, 'grey red green gold'],
    [10_000_000, 4, 'brown black blue gold'],
  ])('encodes %d Ω in %d bands as %s', (ohms, bandCount, expectedColors) => {
    expect(encodeColorBands(ohms, bandCount).map(({ color }) => color)).toEqual(expectedColors.split(' '));
  });

  it('gives the meaning of each band', () => {
    expect(encodeColorBands(47_000, 4).map(({ meaning }) => meaning)).toEqual(['4', '7', '×1k', '±5%']);
  });

  it.each([
    [4750, 4],
    [1234, 5],
    [0, 4],
  ])('returns null for %d Ω in %d bands', (ohms, bandCount) => {
    expect(encodeColorBands(ohms, bandCount)).toBeNull();
  });
});

describe('getBandColors', () => {
  it.each([
    [4700, 4],
    [4750, 5],
    [1234, 0],
  ])('returns the shortest code for %d Ω, which has %d bands', (ohms, expectedCount) => {
    expect(getBandColors(ohms)).toHaveLength(expectedCount);
  });
});

describe('formatBandColors', () => {
  it('joins the names in lower case', () => {
    expect(formatBandColors(['brown', 'green', 'brown', 'gold'])).toBe('brown, green, brown, gold');
  });
});
