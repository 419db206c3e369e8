import { render } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { Glow } from '@/components/diagram/Glow';
import { PACKAGE_FAMILIES } from '@/constants/ledCategories';
import { LIGHT_EMISSION_COLORS as COLORS } from '@/constants/theme';
import { getCatalogPart, LED_CATALOG } from '@/models/led/catalog';
import { createCustomLedFixture } from '@/tests/helpers/fixtures';

import { LedDrawing } from './LedDrawing';

function listPropValues(led, elementType, propName) {
  const drawing = render(<LedDrawing led={led} size={160} />);
  return drawing.UNSAFE_getAllByType(elementType).map(({ props }) => props[propName]);
}

describe('LedDrawing', () => {
  it('draws different paths for each of the nine package families', () => {
    const drawings = PACKAGE_FAMILIES.map((packageFamily) =>
      listPropValues(createCustomLedFixture({ packageFamily }), Path, 'd').join(),
    );
    expect(new Set(drawings).size).toBe(9);
  });

  it('uses only finite path coordinates for every catalog part', () => {
    const paths = LED_CATALOG.flatMap((part) => listPropValues(part, Path, 'd'));
    expect(paths.filter((path) => /NaN|Infinity|undefined/.test(path))).toEqual([]);
  });

  it.each([
    ['0603-blue', [COLORS.blue]],
    ['3mm-bicolour-red-blue', [COLORS.red, COLORS.blue]],
    ['ws2812-strip-30', [COLORS.red, COLORS.green, COLORS.blue]],
  ])('glows in each colour of %s', (partId, expectedColors) => {
    expect(listPropValues(getCatalogPart(partId), Glow, 'color')).toEqual(expectedColors);
  });
});
