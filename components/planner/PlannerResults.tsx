import { memo, type ReactNode } from 'react';

import { BranchDetails } from '@/components/results/BranchDetails';
import { BranchListCard } from '@/components/results/BranchListCard';
import { ResultCard } from '@/components/results/ResultCard';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Calculation } from '@/models/calculator/evaluateForm';

import { AlternativeLayouts } from './AlternativeLayouts';
import { LayoutCard } from './LayoutCard';

export const PlannerResults = memo(function PlannerResults({
  calculation,
}: {
  calculation: Calculation;
}): ReactNode {
  const { circuit, layouts, selectedLayout } = calculation;
  if (circuit?.branches[0]?.status === 'driverRequired') return <ResultCard calculation={calculation} />;
  if (selectedLayout === null)
    return (
      <EmptyState
        title="No layout yet"
        message="Fix the marked field to see the best way to wire your LEDs."
      />
    );

  return (
    <>
      <LayoutCard calculation={calculation} layout={selectedLayout} />
      <BranchListCard calculation={calculation} circuit={selectedLayout.circuit} />
      {layouts.length > 1 && <AlternativeLayouts layouts={layouts} selectedLayout={selectedLayout} />}
      <BranchDetails calculation={calculation} />
    </>
  );
});
