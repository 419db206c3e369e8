import type { Stat } from '@/components/ui/StatGrid';
import type { BranchInputs, BranchLoad, SolvedBranch } from '@/models/circuit/calculateBranch';
import type { Circuit } from '@/models/circuit/calculateCircuit';
import { formatExactResistance } from '@/models/resistor/standardValues';
import { formatPercent, formatQuantity } from '@/utils/formatQuantity';

export function createExactStat({ exactOhms, inputs }: Pick<SolvedBranch, 'exactOhms' | 'inputs'>): Stat {
  return {
    label: 'Exact value',
    value: formatExactResistance(exactOhms, inputs.eSeries),
    testID: 'exact-resistance',
  };
}

/** The labels say whether a figure is for the only part or for each of several. */
export function createLoadStats(
  inputs: BranchInputs,
  load: BranchLoad,
): Record<'current' | 'resistorPower' | 'ledPower', Stat> {
  const { seriesCount, stringCount, isResistorShared } = inputs;
  const branchCurrentLabel = seriesCount > 1 ? 'Per string' : 'Per branch';
  return {
    current: {
      label: stringCount > 1 ? branchCurrentLabel : 'Actual current',
      value: formatQuantity(load.ledCurrentAmps, 'A'),
      testID: 'actual-current',
    },
    resistorPower: {
      label: stringCount > 1 && !isResistorShared ? 'Each resistor' : 'Resistor power',
      value: formatQuantity(load.resistorWatts, 'W'),
      testID: 'resistor-power',
    },
    ledPower: {
      label: seriesCount * stringCount > 1 ? 'Each LED' : 'LED power',
      value: formatQuantity(load.ledWatts, 'W'),
      testID: 'led-power',
    },
  };
}

export function createCircuitStats(circuit: Circuit): Record<'totalCurrent' | 'efficiency', Stat> {
  return {
    totalCurrent: {
      label: 'Total current',
      value: formatQuantity(circuit.totalCurrentAmps, 'A'),
      testID: 'total-current',
    },
    efficiency: { label: 'Efficiency', value: formatPercent(circuit.efficiency), testID: 'efficiency' },
  };
}
