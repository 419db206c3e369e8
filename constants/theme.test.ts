import { BOARD_COLORS, DARK_COLORS, LIGHT_COLORS } from './theme';

const MIN_CONTRAST = 4.5;

/** WCAG 2 relative luminance. */
function calculateLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const value = parseInt(hex.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS = [
  ...['textPrimary', 'textSecondary', 'accent', 'warning', 'danger'].flatMap((text) =>
    ['background', 'surface', 'inputBackground', 'accentSurface'].map((background) => [text, background]),
  ),
  ['textPrimary', 'raisedSurface'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['warning', 'warningSurface'],
  ['danger', 'dangerSurface'],
];

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('has 4.5:1 contrast for every text pair in the %s theme', (_, colors) => {
  expect(
    TEXT_PAIRS.filter(
      ([text, background]) => calculateContrast(colors[text], colors[background]) < MIN_CONTRAST,
    ),
  ).toEqual([]);
});

it.each(['label', 'secondaryLabel'])('has 4.5:1 contrast for the board %s', (token) => {
  expect(calculateContrast(BOARD_COLORS[token], BOARD_COLORS.background)).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
});
