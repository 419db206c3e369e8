import type { BandColor } from './bandColors';

const LIGHT_TEXT = '#FFFFFF';
const DARK_TEXT = '#000000';

/** For each band colour, the text colour with a contrast ratio of at least 4.5. */
export const SWATCH_TEXT_COLORS: Record<BandColor, string> = {
  black: LIGHT_TEXT,
  brown: LIGHT_TEXT,
  red: LIGHT_TEXT,
  orange: DARK_TEXT,
  yellow: DARK_TEXT,
  green: DARK_TEXT,
  blue: LIGHT_TEXT,
  violet: LIGHT_TEXT,
  grey: DARK_TEXT,
  white: DARK_TEXT,
  gold: DARK_TEXT,
  silver: DARK_TEXT,
  pink: DARK_TEXT,
};

export const SMD_CHIP_COLORS = { body: '#17181A', edge: '#45494E', terminal: '#C9CED4' } as const;
