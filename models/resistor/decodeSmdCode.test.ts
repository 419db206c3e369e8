import { decodeSmdCode } from './decodeSmdCode';

const decodeOhms = (text) => decodeSmdCode(text).readings.map(({ ohms }) => ohms);

describe('decodeSmdCode', () => {
  it.each([
    ['220', 22],
    ['472', 4700],
    ['1002', 10_000],
    ['1000', 100],
    ['3R3', 3.3],
    ['12R0', 12],
    ['R047', 0.047],
    ['97R', 97],
    ['66B', 4750],
    ['96C', 97_600],
    [' 66 b ', 4750],
    ['４ｒ７', 4.7],
  ])('reads "%s" as %d Ω', (text, expectedOhms) => {
    expect(decodeOhms(text)).toEqual([expectedOhms]);
  });

  it.each(
    Object.entries({ Z: 0.1, Y: 1, X: 10, S: 10, A: 100, B: 1e3, H: 1e3, C: 1e4, D: 1e5, E: 1e6, F: 1e7 }),
  )('applies the EIA-96 multiplier %s', (letter, expectedOhms) => {
    expect(decodeOhms(`01${letter}`)).toEqual([expectedOhms]);
  });

  it('agrees with the geometric definition of E96 for every index', () => {
    for (let index = 1; index <= 96; index += 1) {
      const expectedOhms = Math.round(100 * 10 ** ((index - 1) / 96));

      expect(decodeOhms(`${String(index).padStart(2, '0')}A`)).toEqual([expectedOhms]);
    }
  });

  it.each(['0', '000', '0000', '0R0'])('reads %s as a zero-ohm link', (text) => {
    expect(decodeSmdCode(text).readings).toMatchObject([{ ohms: 0, formatName: 'Zero-ohm link' }]);
  });

  it('returns both readings of 10R', () => {
    expect(decodeOhms('10R')).toEqual([10, 1.24]);
  });

  it('returns one reading when two formats give the same value', () => {
    expect(decodeOhms('01R')).toEqual([1]);
  });

  it.each(['', '4', '47', '01', 'R', 'R00'])('treats the prefix "%s" as incomplete', (text) => {
    expect(decodeSmdCode(text).status).toBe('incomplete');
  });

  it.each([
    ['97A', /from 01 to 96/],
    ['00A', /from 01 to 96/],
    ['10G', /one of the letters/],
    ['047', /does not start with 0/],
    ['10002', /3 or 4 characters/],
    ['4RR7', /3 or 4 characters/],
    ['4.7', /3 or 4 characters/],
  ])('rejects %s and names the cause', (text, expectedMessage) => {
    expect(decodeSmdCode(text)).toMatchObject({
      status: 'invalid',
      message: expect.stringMatching(expectedMessage),
    });
  });
});
