export const BAND_COLORS = {
  black: { name: 'Black', hex: '#1B1B1B' },
  brown: { name: 'Brown', hex: '#7B4423' },
  red: { name: 'Red', hex: '#D92D20' },
  orange: { name: 'Orange', hex: '#F27A1A' },
  yellow: { name: 'Yellow', hex: '#F7D22D' },
  green: { name: 'Green', hex: '#1E9E4A' },
  blue: { name: 'Blue', hex: '#2563D9' },
  violet: { name: 'Violet', hex: '#8B3FD1' },
  grey: { name: 'Grey', hex: '#8A8F98' },
  white: { name: 'White', hex: '#FAFAFA' },
  gold: { name: 'Gold', hex: '#C9A227' },
  silver: { name: 'Silver', hex: '#BFC4CC' },
  pink: { name: 'Pink', hex: '#F78FB8' },
} as const;

export type BandColor = keyof typeof BAND_COLORS;

export const RESISTOR_BODY_COLORS = { fourBand: '#E6CB9C', fiveBand: '#7FB6DC' } as const;
