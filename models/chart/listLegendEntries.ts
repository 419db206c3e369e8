import { CHART_COLORS } from '@/constants/chart';

import type { ChartSpec, LineAppearance } from './chartTypes';

export interface LegendEntry {
  name: string;
  appearance: LineAppearance;
}

/** Lists each series name, then each column name. A chart with one series needs no legend. */
export function listLegendEntries({ series }: ChartSpec): LegendEntry[] {
  if (series.length === 1) return [];

  const appearancesByName = new Map<string, LineAppearance>();
  for (const { name, columnName, color, isDashed } of series) {
    appearancesByName.set(name, { color, isDashed: isDashed && columnName === undefined });
  }
  for (const { columnName, isDashed } of series) {
    if (columnName) appearancesByName.set(columnName, { color: CHART_COLORS.companionLine, isDashed });
  }
  return [...appearancesByName].map(([name, appearance]) => ({ name, appearance }));
}
