import type { ReactNode } from 'react';

import { Card, CardSection, Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { StatGrid } from '@/components/ui/StatGrid';
import { Text } from '@/components/ui/Text';
import { describeResistorCount, UNSOLVED_STATUS_TEXTS } from '@/models/calculator/describeResult';
import type { Calculation } from '@/models/calculator/evaluateForm';

import { ResistorHeadline } from './ResistorHeadline';
import { ResultHeading } from './ResultHeading';
import { createCircuitStats, createExactStat, createLoadStats } from './resultStats';

/** The result of a circuit with one branch, or the reason that it has none. */
export function ResultCard({ calculation }: { calculation: Calculation }): ReactNode {
  const { form, eSeries, circuit } = calculation;
  const branch = circuit?.branches[0];

  if (circuit === null || branch?.status !== 'solved') {
    return (
      <Card>
        <ResultHeading title="No resistor to suggest" type={form.type} eSeries={eSeries} />
        {branch?.status === 'driverRequired' ? (
          <>
            <Notice
              tone="warning"
              title={UNSOLVED_STATUS_TEXTS.driverRequired}
              message="Below 1 Ω a resistor cannot hold the current steady: the wiring and the LED’s temperature would set it instead."
            />
            <StatGrid stats={[createExactStat(branch)]} />
          </>
        ) : (
          <Text variant="rowTitle">Fix the marked field to see the result.</Text>
        )}
      </Card>
    );
  }

  const { current, resistorPower, ledPower } = createLoadStats(branch.inputs, branch.load);
  const { totalCurrent, efficiency } = createCircuitStats(circuit);
  return (
    <Card isFlush>
      <CardSection>
        <ResultHeading title={describeResistorCount(branch, circuit)} type={form.type} eSeries={eSeries} />
        <ResistorHeadline ohms={branch.snappedOhms} ratingWatts={branch.load.ratingWatts} />
      </CardSection>
      <Divider />
      <CardSection>
        <StatGrid
          stats={[createExactStat(branch), current, totalCurrent, resistorPower, ledPower, efficiency]}
        />
      </CardSection>
    </Card>
  );
}
