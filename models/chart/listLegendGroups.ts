import { CHART_COLORS } from '@/constants/chart';

import type { ChartSpec, LineAppearance } from './chartTypes';

export interface LegendEntry {
  name: string;
  appearance: LineAppearance;
}

function removeDuplicateNames(entries: readonly LegendEntry[]): LegendEntry[] {
  return [...new Map(entries.map((entry) => [entry.name, entry])).values()];
}

/** Lists the series names, then any column names. A chart with one series needs no legend. */
export function listLegendGroups({ series }: ChartSpec): LegendEntry[][] {
  if (series.length === 1) return [];

  const nameEntries = series.map(({ name, columnName, color, isDashed }) => ({
    name,
    appearance: { color, isDashed: isDashed && columnName === undefined },
  }));
  const columnEntries = series.flatMap(({ columnName: name, isDashed }) =>
    name === undefined ? [] : { name, appearance: { color: CHART_COLORS.companionLine, isDashed } },
  );
  return [nameEntries, columnEntries].filter((entries) => entries.length > 0).map(removeDuplicateNames);
}
