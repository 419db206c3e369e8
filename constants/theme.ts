export const LIGHT_COLORS = {
  background: '#F5F4EF',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  inputBackground: '#ECEBE4',
  border: '#DEDDD4',
  textPrimary: '#131A18',
  textSecondary: '#58635F',
  accent: '#096B52',
  onAccent: '#FFFFFF',
  accentSurface: '#DDEFE7',
  warning: '#7A4B00',
  warningSurface: '#FFEFC7',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerSurface: '#FCE8E5',
  backdrop: '#090D0C80',
  swatchOutline: '#00000022',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: '#090D0C',
  surface: '#151B19',
  raisedSurface: '#394541',
  inputBackground: '#202826',
  border: '#2A3431',
  textPrimary: '#EEF3F1',
  textSecondary: '#9AA8A3',
  accent: '#57D9AC',
  onAccent: '#04231A',
  accentSurface: '#12332A',
  warning: '#FFCB66',
  warningSurface: '#33270D',
  danger: '#FF9A8F',
  onDanger: '#3A0905',
  dangerSurface: '#3A1A17',
  backdrop: '#000000B3',
  swatchOutline: '#FFFFFF40',
};

/** Circuits and charts use these colours in both themes. */
export const BOARD_COLORS = {
  background: '#0B211C',
  grid: '#1B3831',
  wire: '#9A7B4F',
  unpoweredWire: '#48605A',
  unlitSymbol: '#6F8881',
  particle: '#FFE9B8',
  label: '#EAF3EF',
  secondaryLabel: '#9DB5AD',
  lead: '#A9B0B3',
} as const;

export const LIGHT_EMISSION_COLORS = {
  red: '#FF4438',
  orange: '#FF7A26',
  amber: '#FFB020',
  yellow: '#FFDD33',
  yellowGreen: '#9BE22E',
  green: '#2FE07A',
  cyan: '#2EDFE0',
  blue: '#3F8CFF',
  violet: '#A970FF',
  pink: '#FF6FB5',
  white: '#FFF3D6',
  warmWhite: '#FFDDA1',
  coolWhite: '#E4F0FF',
  infrared: '#B5575F',
} as const;

// One family per weight: Android falls back to the system font when fontWeight is set on a custom font.
export const FONT_FAMILIES = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
} as const;

export const TEXT_STYLES = {
  result: { fontFamily: FONT_FAMILIES.semibold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  headline: { fontFamily: FONT_FAMILIES.semibold, fontSize: 24, lineHeight: 31, letterSpacing: -0.3 },
  input: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 23 },
  reading: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 26 },
  rowTitle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 15 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

export const SPACING = { tiny: 4, small: 8, gap: 12, card: 14, screen: 16, large: 24 } as const;
export const RADII = { input: 12, button: 14, card: 18, sheet: 24, pill: 999 } as const;
export const SIZES = { touchTarget: 44, input: 48, button: 50, maxContentWidth: 600 } as const;
