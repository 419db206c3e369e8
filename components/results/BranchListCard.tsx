import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChannelDot } from '@/components/calculator/ChannelDot';
import { ResistorDrawing } from '@/components/resistor/ResistorDrawing';
import { Card, CardSection, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { formatSnappedResistance, UNSOLVED_STATUS_TEXTS } from '@/models/calculator/describeResult';
import type { Calculation } from '@/models/calculator/evaluateForm';
import type { Branch } from '@/models/circuit/calculateBranch';
import type { Circuit } from '@/models/circuit/calculateCircuit';
import { getBranchName } from '@/models/circuit/getBranchName';
import { getBandColors } from '@/models/resistor/colorCode';
import { describeRating } from '@/models/resistor/powerRating';
import { formatQuantity } from '@/utils/formatQuantity';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

import { ResultHeading } from './ResultHeading';
import { createExactStat } from './resultStats';

function listBranchDetails(branch: Branch): string[] {
  if (branch.status === 'solved')
    return [formatQuantity(branch.load.ledCurrentAmps, 'A'), describeRating(branch.load.ratingWatts)];
  if (branch.status === 'driverRequired')
    return [`Exact value ${createExactStat(branch).value}`, UNSOLVED_STATUS_TEXTS.driverRequired];
  return [UNSOLVED_STATUS_TEXTS[branch.status]];
}

function BranchRow({ branch }: { branch: Branch }): ReactNode {
  const drawingWidth = Math.min(110, useContentWidth() * 0.27);
  const { channel, stringCount } = branch.inputs;
  return (
    <View testID="branch-row" style={styles.row}>
      {channel && <ChannelDot channel={channel} />}
      <View accessible style={styles.text}>
        <Text variant="headline">
          {channel === undefined && `${stringCount} × `}
          <Text variant="headline" testID="snapped-resistance">
            {formatSnappedResistance(branch)}
          </Text>
        </Text>
        <Text variant="caption" color={branch.status === 'driverRequired' ? 'warning' : 'textSecondary'}>
          {protectUnitSpaces([getBranchName(branch.inputs), ...listBranchDetails(branch)].join(' · '))}
        </Text>
      </View>
      {branch.status === 'solved' && (
        <ResistorDrawing bandColors={getBandColors(branch.snappedOhms)} width={drawingWidth} />
      )}
    </View>
  );
}

interface BranchListCardProps {
  calculation: Calculation;
  circuit: Circuit;
  /** A last section below the rows. */
  children?: ReactNode;
}

/** One row for the resistor of each RGB channel or each string length. */
export function BranchListCard({ calculation, circuit, children }: BranchListCardProps): ReactNode {
  const title = circuit.solvedBranches.length > 0 ? 'Use these resistors' : 'No resistor to suggest';
  return (
    <Card isFlush>
      <CardSection>
        <ResultHeading title={title} type={calculation.form.type} eSeries={calculation.eSeries} />
      </CardSection>
      {circuit.branches.map((branch, index) => (
        <Fragment key={index}>
          <Divider />
          <BranchRow branch={branch} />
        </Fragment>
      ))}
      {children ? (
        <>
          <Divider />
          <CardSection>{children}</CardSection>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
