import { assert, property, string } from 'fast-check';

import { createCustomLedFixture } from '@/tests/helpers/fixtures';

import { LED_CATALOG } from './catalog';
import { searchLeds } from './searchLeds';

const searchIds = (query, leds = LED_CATALOG) => searchLeds(leds, query).map(({ id }) => id);

describe('matching', () => {
  it('finds only red 5 mm parts for "5 mm red", with that part first', () => {
    expect(searchIds('5 mm red')).toEqual([
      '5mm-red',
      '5mm-low-current-red',
      '5mm-bicolour-red-green',
      '5mm-flashing-red',
      'high-brightness-red',
    ]);
  });

  it.each([
    '5mm red',
    'RED 5 MM',
    '  red,  5-mm ',
    '5mmred',
    '5mm red diffused',
    'red 5mm LEDs',
    '5.0 millimeter red',
    'T-1 3/4 red',
    '５ｍｍ red',
  ])('treats "%s" as "5 mm red"', (query) => {
    expect(searchIds(query)).toEqual(searchIds('5 mm red'));
  });

  it('matches a word by its prefix', () => {
    expect(searchIds('0603 bl')).toEqual(['0603-blue']);
  });

  it.each(['62', '060', '35', '4 mm', '2 w'])(
    'matches no part of a number or other quantity for "%s"',
    (query) => {
      expect(searchIds(query)).toEqual([]);
    },
  );

  it.each(['0.5 W', '0,5w', '.5 watt'])('finds a half-watt part from "%s"', (query) => {
    expect(searchIds(query)).toEqual(['2835-cool-white']);
  });

  it('reads a lone "w" after a package code as the start of a word', () => {
    expect(searchIds('0603 w')).toEqual(['0603-white']);
  });

  it.each(['940', '940nm', '940 nm'])('finds a wavelength from "%s"', (query) => {
    expect(searchIds(query)).toEqual(['3mm-infrared-940', '5mm-infrared-940']);
  });

  it.each([
    ['TSAL6200', '5mm-infrared-940'],
    ['tsal 6200', '5mm-infrared-940'],
    ['tsal62', '5mm-infrared-940'],
    ['LTST-C191TGKT', '0603-true-green'],
    ['ltstc191tgkt', '0603-true-green'],
    ['wurth 151033RS03000', '3mm-red'],
    ['cree xml2', '10w-cool-white-3v'],
  ])('finds the reference part "%s"', (query, expectedId) => {
    expect(searchIds(query)).toEqual([expectedId]);
  });

  it('finds every part by each of its reference parts', () => {
    const missedParts = LED_CATALOG.flatMap(({ id, referenceParts }) =>
      referenceParts.filter((referencePart) => !searchIds(referencePart).includes(id)),
    );
    expect(missedParts).toEqual([]);
  });

  it.each([
    ['ir', 'Infrared'],
    ['infra-red', 'Infrared'],
    ['ultra violet', 'Ultraviolet'],
    ['uv', 'Ultraviolet'],
    ['black light', 'Ultraviolet'],
    ['bi-color', 'Bicolour'],
    ['bicolor', 'Bicolour'],
    ['blinking', 'Flashing'],
    ['seven segment display', '7-segment'],
    ['7seg', '7-segment'],
    ['NeoPixel', 'WS2812 strips'],
    ['ws2812b', 'WS2812 strips'],
    ['12 volt tape', '12 V strips'],
    ['super bright 5mm', 'High-brightness'],
    ['1 watt', 'High-power 1 W'],
    ['5630', 'SMD 5730'],
  ])('finds exactly one category for "%s"', (query, category) => {
    const expectedIds = LED_CATALOG.filter((part) => part.category === category).map(({ id }) => id);
    expect(new Set(searchIds(query))).toEqual(new Set(expectedIds));
  });

  it.each([
    ['Красный фонарь', 'красн'],
    ['Café sign', 'cafe'],
    ['Tree 🎄', '🎄'],
    ['C++ (spare) [a*b]', '(spare) [a*'],
  ])('finds the custom LED "%s" from "%s"', (name, query) => {
    expect(searchIds(query, [...LED_CATALOG, createCustomLedFixture({ name })])).toEqual(['custom-1']);
  });

  it('returns every LED for a blank query', () => {
    expect(searchLeds(LED_CATALOG, '  ')).toEqual(LED_CATALOG);
  });

  it('ignores surrounding spaces in any query', () => {
    assert(
      property(string({ unit: 'grapheme' }), (query) => {
        expect(searchIds(` ${query} `)).toEqual(searchIds(query));
      }),
    );
  });
});

describe('ranking', () => {
  it('ranks each part first for its own name', () => {
    expect(LED_CATALOG.map(({ name }) => searchIds(name)[0])).toEqual(LED_CATALOG.map(({ id }) => id));
  });

  it('ranks a name match above an earlier match in another field', () => {
    const leds = [
      createCustomLedFixture({ id: 'by-color', name: 'Torch', colour: 'Amber' }),
      createCustomLedFixture({ id: 'by-name', name: 'Amber beacon' }),
    ];
    expect(searchIds('amber', leds)).toEqual(['by-name', 'by-color']);
  });
});
