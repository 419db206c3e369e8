import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatGrid } from '@/components/ui/StatGrid';
import { Text } from '@/components/ui/Text';
import type { SolvedBranch } from '@/models/circuit/calculateBranch';
import { getBranchName } from '@/models/circuit/getBranchName';
import { describeRating } from '@/models/resistor/powerRating';

import { createExactStat, createLoadStats } from './resultStats';

interface BranchSelectorCardProps {
  branches: readonly SolvedBranch[];
  selectedBranch: SolvedBranch;
  onSelect: (branch: SolvedBranch) => void;
}

/** Chooses a branch and shows its figures. */
export function BranchSelectorCard({
  branches,
  selectedBranch,
  onSelect,
}: BranchSelectorCardProps): ReactNode {
  const { inputs, load } = selectedBranch;
  const { current, resistorPower, ledPower } = createLoadStats(inputs, load);
  const rating = { label: 'Wattage', value: describeRating(load.ratingWatts), testID: 'power-rating' };
  return (
    <Card>
      {branches.length > 1 ? (
        <SegmentedControl
          label="Show details for"
          options={branches.map((branch) => ({ value: branch, title: getBranchName(branch.inputs) }))}
          value={selectedBranch}
          onChange={onSelect}
        />
      ) : (
        <Text role="heading" variant="rowTitle">
          {getBranchName(inputs)}
        </Text>
      )}
      <StatGrid stats={[createExactStat(selectedBranch), current, rating, resistorPower, ledPower]} />
    </Card>
  );
}
