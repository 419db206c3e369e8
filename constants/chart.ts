import { BOARD_COLORS, DARK_COLORS, FONT_FAMILIES } from './theme';

/** Charts sit on the board, so they use these colours in both themes. */
export const CHART_COLORS = {
  gridLine: '#1F3E37',
  zeroLine: BOARD_COLORS.unpoweredWire,
  /** The dashed line that accompanies a line in the LED's colour. */
  companionLine: '#C3D4CE',
  readoutBackground: BOARD_COLORS.label,
  readoutText: BOARD_COLORS.background,
  readoutSecondaryText: '#41554F',
} as const;

export const CHART_TEXT_STYLES = {
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  value: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 18 },
} as const;

/** The space for tick labels and the x-axis title around the plot. It fits text at CHART_MAX_FONT_SCALE. */
export const PLOT_INSETS = { left: 48, top: 10, right: 16, bottom: 46 } as const;
export const CHART_MAX_FONT_SCALE = 1.2;

export const GUIDE_COLORS = {
  maximum: DARK_COLORS.warning,
  minimum: BOARD_COLORS.secondaryLabel,
  rating: BOARD_COLORS.secondaryLabel,
} as const;
