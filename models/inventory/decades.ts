export interface Decade {
  title: string;
  shortTitle: string;
  minOhms: number;
  /** Exclusive. */
  maxOhms: number;
}

/** Most LED resistors are in this decade. */
export const DEFAULT_DECADE: Decade = { title: '100–999 Ω', shortTitle: '100', minOhms: 100, maxOhms: 1e3 };

export const DECADES: readonly Decade[] = [
  { title: '1–9.9 Ω', shortTitle: '1', minOhms: 1, maxOhms: 10 },
  { title: '10–99 Ω', shortTitle: '10', minOhms: 10, maxOhms: 100 },
  DEFAULT_DECADE,
  { title: '1–9.9 kΩ', shortTitle: '1k', minOhms: 1e3, maxOhms: 1e4 },
  { title: '10–99 kΩ', shortTitle: '10k', minOhms: 1e4, maxOhms: 1e5 },
  { title: '100–999 kΩ', shortTitle: '100k', minOhms: 1e5, maxOhms: 1e6 },
  // Unbounded, so that 10 MΩ needs no decade of its own.
  { title: '1–10 MΩ', shortTitle: '1M', minOhms: 1e6, maxOhms: Infinity },
];

export function filterByDecade(valuesOhms: readonly number[], { minOhms, maxOhms }: Decade): number[] {
  return valuesOhms.filter((ohms) => ohms >= minOhms && ohms < maxOhms);
}
