import { formatEnteredQuantity } from '@/utils/formatQuantity';

import type { ChartSpec } from './chartTypes';

/** A table of every series' value at one x. */
export interface Readout {
  title: string;
  rowNames: string[];
  /** Each column has one value for each row. A single column has no name. */
  columns: { name?: string; values: string[] }[];
  advice: string | null;
}

export function buildReadout({ xAxis, series, getAdvice }: ChartSpec, x: number): Readout {
  const columnNames = new Set(series.map(({ columnName }) => columnName));
  return {
    title: formatEnteredQuantity(x, xAxis.unit),
    rowNames: [...new Set(series.map(({ name }) => name))],
    columns: [...columnNames].map((name) => ({
      name,
      values: series
        .filter(({ columnName }) => columnName === name)
        .map(({ describeValue }) => describeValue(x)),
    })),
    advice: getAdvice?.(x) ?? null,
  };
}

/** For screen readers: `5 V. Exact: 150 Ω. E24: 150 Ω`. */
export function describeReadout({ title, rowNames, columns, advice }: Readout): string {
  const rows = rowNames.map((rowName, rowIndex) => {
    const cells = columns.map(({ name = '', values }) => `${name} ${values[rowIndex]}`.trim());
    return `${rowName}: ${cells.join(', ')}`;
  });
  return [title, ...rows, advice].filter(Boolean).join('. ');
}
