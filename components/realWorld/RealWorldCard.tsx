import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CardSection, Divider } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { SolvedBranch } from '@/models/circuit/calculateBranch';
import { getBranchName } from '@/models/circuit/getBranchName';
import { checkRealWorld, type ResistorChoice } from '@/models/realWorld/checkRealWorld';
import type { BranchContext } from '@/models/realWorld/solveCorner';
import { formatRunTime } from '@/models/supply/formatRunTime';
import { formatQuantity } from '@/utils/formatQuantity';

import { BranchCheck } from './BranchCheck';

const TITLE = 'Real-world check';

function RunTimeSection({
  capacityMah,
  currentAmps,
}: {
  capacityMah: number;
  currentAmps: number;
}): ReactNode {
  return (
    <CardSection accessible style={styles.runTime}>
      <IconTile icon={BatteryMedium} />
      <View style={styles.runTimeText}>
        <Text variant="rowTitle" testID="run-time">
          {formatRunTime(capacityMah, currentAmps)}
        </Text>
        <Text variant="caption" color="textSecondary">
          Estimated run time: {capacityMah} mAh at {formatQuantity(currentAmps, 'A')}
        </Text>
      </View>
    </CardSection>
  );
}

interface RealWorldCardProps extends Omit<BranchContext, 'branch'> {
  onTryResistor: (branch: SolvedBranch, resistor: ResistorChoice) => void;
}

/** The real-world check of every solved branch, and a battery's run time. */
export function RealWorldCard({ circuit, led, preset, onTryResistor }: RealWorldCardProps): ReactNode {
  const hasSeveralBranches = circuit.branches.length > 1;
  const branchChecks = circuit.solvedBranches.map((branch) => {
    const context = { branch, circuit, led, preset };
    return { branch, context, check: checkRealWorld(context) };
  });
  const expectedTotalAmps = branchChecks.reduce(
    (sum, { branch, check }) => sum + branch.inputs.stringCount * check.expected.currentAmps,
    0,
  );

  return (
    <Card isFlush testID="real-world-check">
      {hasSeveralBranches && (
        <CardSection>
          <Text role="heading" variant="section">
            {TITLE}
          </Text>
        </CardSection>
      )}
      {branchChecks.map(({ branch, context, check }, index) => (
        <Fragment key={index}>
          {hasSeveralBranches && <Divider />}
          <BranchCheck
            title={hasSeveralBranches ? getBranchName(branch.inputs) : TITLE}
            context={context}
            check={check}
            onTryResistor={(resistor) => onTryResistor(branch, resistor)}
          />
        </Fragment>
      ))}
      {preset?.capacityMah !== undefined && (
        <>
          <Divider />
          <RunTimeSection capacityMah={preset.capacityMah} currentAmps={expectedTotalAmps} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  runTime: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  runTimeText: { flex: 1 },
});
