export const E_SERIES_NAMES = ['E24', 'E12'] as const;
export type ESeries = (typeof E_SERIES_NAMES)[number];

/** The two-digit significands of one decade, from IEC 60063. */
export const E_SERIES_SIGNIFICANDS: Record<ESeries, readonly number[]> = {
  E24: [10, 11, 12, 13, 15, 16, 18, 20, 22, 24, 27, 30, 33, 36, 39, 43, 47, 51, 56, 62, 68, 75, 82, 91],
  E12: [10, 12, 15, 18, 22, 27, 33, 39, 47, 56, 68, 82],
};
