import type { Branch, SolvedBranch } from '@/models/circuit/calculateBranch';
import type { Circuit } from '@/models/circuit/calculateCircuit';
import { describeRating, formatRating, isListedRating } from '@/models/resistor/powerRating';
import { formatQuantity } from '@/utils/formatQuantity';

import type { Calculation } from './evaluateForm';

export const NO_VALUE_TEXT = '—';

export const UNSOLVED_STATUS_TEXTS: Record<Exclude<Branch['status'], 'solved'>, string> = {
  off: 'Off',
  supplyTooLow: 'Supply too low',
  driverRequired: 'Use a constant-current driver',
};

export function formatSnappedResistance(branch: Branch): string {
  return branch.status === 'solved' ? formatQuantity(branch.snappedOhms, 'Ω') : NO_VALUE_TEXT;
}

/** Says how many resistors to buy. */
export function describeResistorCount({ resistorCount, inputs }: SolvedBranch, circuit: Circuit): string {
  if (inputs.isResistorShared) return 'Use one shared resistor';
  if (resistorCount === 1) return 'Use this resistor';
  return `Use ${resistorCount} resistors, one per ${circuit.topology === 'matrix' ? 'string' : 'LED'}`;
}

/** Formats as `4 × 120 Ω, 1/8 W or higher`. */
export function describeResistorOrder({ resistorCount, snappedOhms, load }: SolvedBranch): string {
  const rating = isListedRating(load.ratingWatts)
    ? `${formatRating(load.ratingWatts)} or higher`
    : `at least ${formatRating(load.ratingWatts)}`;
  return `${resistorCount} × ${formatQuantity(snappedOhms, 'Ω')}, ${rating}`;
}

/** Returns the one-line result for the keyboard toolbar and for screen readers. */
export function summarizeResult({ circuit, parseErrors }: Calculation): { text: string; isError: boolean } {
  if (circuit === null) return { text: parseErrors[0]?.title ?? '', isError: true };

  for (const { status } of circuit.branches) {
    if (status === 'supplyTooLow' || status === 'driverRequired')
      return { text: UNSOLVED_STATUS_TEXTS[status], isError: true };
  }

  const [firstBranch] = circuit.solvedBranches;
  if (firstBranch === undefined) return { text: 'All colours are off', isError: false };

  const parts = circuit.branches.map(formatSnappedResistance);
  if (parts.length === 1) parts.push(describeRating(firstBranch.load.ratingWatts));
  return { text: parts.join(' · '), isError: false };
}
