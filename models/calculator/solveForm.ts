import type { ESeries } from '@/constants/eSeries';
import { calculateCircuit, type Circuit } from '@/models/circuit/calculateCircuit';
import {
  buildArrayLayout,
  planArrayLayouts,
  type ArrayInputs,
  type ArrayLayout,
} from '@/models/circuit/planArrayLayouts';

import type { CalculatorForm } from './calculatorForm';
import { parseCircuitInputs, type FieldError } from './parseCircuitInputs';

export interface FormSolution {
  parseErrors: FieldError[];
  /** Null exactly when `parseErrors` is not empty. */
  circuit: Circuit | null;
  /** Planner only: the listed layouts, the recommended one first. */
  layouts: ArrayLayout[];
  selectedLayout: ArrayLayout | null;
}

function solveArray(inputs: ArrayInputs, layoutSeriesCount: number | null): FormSolution {
  const layouts = planArrayLayouts(inputs);
  const isSelected = ({ seriesCount }: ArrayLayout): boolean => seriesCount === layoutSeriesCount;

  // A design or link can select a layout outside the best few.
  if (layoutSeriesCount !== null && layoutSeriesCount <= inputs.ledCount && !layouts.some(isSelected)) {
    const requestedLayout = buildArrayLayout(inputs, layoutSeriesCount);
    if (requestedLayout.circuit.isBuildable) layouts.push(requestedLayout);
  }

  const selectedLayout = layouts.find(isSelected) ?? layouts[0] ?? null;
  // Strings of one LED are the easiest to drive, so their status explains why no layout is buildable.
  const { circuit } = selectedLayout ?? buildArrayLayout(inputs, 1);
  return { parseErrors: [], circuit, layouts, selectedLayout };
}

export function solveForm(form: CalculatorForm, eSeries: ESeries): FormSolution {
  const parsed = parseCircuitInputs(form, eSeries);
  switch (parsed.status) {
    case 'invalid':
      return { parseErrors: parsed.errors, circuit: null, layouts: [], selectedLayout: null };
    case 'circuit':
      return { parseErrors: [], circuit: calculateCircuit(parsed.inputs), layouts: [], selectedLayout: null };
    case 'array':
      return solveArray(parsed.inputs, form.layoutSeriesCount);
  }
}
