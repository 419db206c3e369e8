import { memo, useDeferredValue, useState, type ReactNode } from 'react';

import { StockRow } from '@/components/inventory/StockRow';
import { RealWorldCard } from '@/components/realWorld/RealWorldCard';
import { ColorBandCard } from '@/components/resistor/ColorBandCard';
import { Card, Divider } from '@/components/ui/Card';
import type { Calculation } from '@/models/calculator/evaluateForm';
import type { SolvedBranch } from '@/models/circuit/calculateBranch';
import { getBranchName } from '@/models/circuit/getBranchName';
import type { ResistorChoice } from '@/models/realWorld/checkRealWorld';

import { BranchSelectorCard } from './BranchSelectorCard';
import { OtherResistorsCard } from './OtherResistorsCard';
import { TryResistorSheet } from './TryResistorSheet';
import { WorkingSection } from './WorkingSection';

interface Trial extends Partial<ResistorChoice> {
  branch: SolvedBranch;
}

const DetailCards = memo(function DetailCards({ calculation }: { calculation: Calculation }): ReactNode {
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const [isWorkingExpanded, setIsWorkingExpanded] = useState(false);
  const [trial, setTrial] = useState<Trial | null>(null);

  const { form, circuit, led, preset } = calculation;
  const branches = circuit?.solvedBranches ?? [];
  const branch = branches.find(({ inputs }) => getBranchName(inputs) === selectedName) ?? branches[0];
  if (circuit === null || branch === undefined) return null;

  const hasBranchList = form.type === 'rgb' || form.type === 'array';
  const realWorldCard = (
    <RealWorldCard
      circuit={circuit}
      led={led}
      preset={preset}
      onTryResistor={(triedBranch, resistor) => setTrial({ branch: triedBranch, ...resistor })}
    />
  );

  return (
    <>
      {hasBranchList && realWorldCard}
      {hasBranchList && (
        <BranchSelectorCard
          branches={branches}
          selectedBranch={branch}
          onSelect={({ inputs }) => setSelectedName(getBranchName(inputs))}
        />
      )}
      <ColorBandCard ohms={branch.snappedOhms} />
      {!hasBranchList && realWorldCard}
      <OtherResistorsCard branch={branch} onTryResistor={(ohms) => setTrial({ branch, ohms })} />
      <Card isFlush>
        <StockRow branch={branch} />
        <Divider />
        <WorkingSection
          branch={branch}
          circuit={circuit}
          isExpanded={isWorkingExpanded}
          onToggle={() => setIsWorkingExpanded(!isWorkingExpanded)}
        />
      </Card>
      {trial && branches.includes(trial.branch) && (
        <TryResistorSheet
          context={{ branch: trial.branch, circuit, led, preset }}
          initialResistor={trial}
          onClose={() => setTrial(null)}
        />
      )}
    </>
  );
});

/**
 * The cards below the main result. With several branches, a selector chooses which one they describe.
 * The keyboard covers them, so they render after the field and the result, and the next keystroke can interrupt.
 */
export function BranchDetails({ calculation }: { calculation: Calculation }): ReactNode {
  return <DetailCards calculation={useDeferredValue(calculation)} />;
}
