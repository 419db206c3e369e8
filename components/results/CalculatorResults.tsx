import { memo, type ReactNode } from 'react';

import { CircuitDiagram } from '@/components/diagram/CircuitDiagram';
import { StatGrid } from '@/components/ui/StatGrid';
import type { Calculation } from '@/models/calculator/evaluateForm';
import { buildDiagramSpec } from '@/models/diagram/buildDiagramSpec';

import { BranchDetails } from './BranchDetails';
import { BranchListCard } from './BranchListCard';
import { ResultCard } from './ResultCard';
import { createCircuitStats } from './resultStats';

export const CalculatorResults = memo(function CalculatorResults({
  calculation,
}: {
  calculation: Calculation;
}): ReactNode {
  const { form, circuit } = calculation;
  return (
    <>
      <CircuitDiagram spec={buildDiagramSpec(calculation)} />
      {circuit && form.type === 'rgb' ? (
        <BranchListCard calculation={calculation} circuit={circuit}>
          {circuit.solvedBranches.length > 0 && (
            <StatGrid stats={Object.values(createCircuitStats(circuit))} />
          )}
        </BranchListCard>
      ) : (
        <ResultCard calculation={calculation} />
      )}
      <BranchDetails calculation={calculation} />
    </>
  );
});
