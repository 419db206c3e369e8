import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ColumnRow, SplitRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { calculateBranchLoad, type SolvedBranch } from '@/models/circuit/calculateBranch';
import { listNeighborValues } from '@/models/resistor/standardValues';
import { formatQuantity } from '@/utils/formatQuantity';

interface OtherResistorsCardProps {
  branch: SolvedBranch;
  /** Called without `ohms` when the user wants to type a value. */
  onTryResistor: (ohms?: number) => void;
}

export function OtherResistorsCard({ branch, onTryResistor }: OtherResistorsCardProps): ReactNode {
  const colors = useTheme();
  return (
    <Card style={styles.card}>
      <SplitRow>
        <Text role="heading" variant="rowTitle">
          Other resistors
        </Text>
        <Button title="Try a value" variant="link" size="pill" onPress={() => onTryResistor()} />
      </SplitRow>
      <ColumnRow minColumnWidth={56}>
        {listNeighborValues(branch.snappedOhms, branch.inputs.eSeries).map((ohms, index) => {
          const resistance = formatQuantity(ohms, 'Ω');
          const current = formatQuantity(calculateBranchLoad(branch.inputs, ohms).ledCurrentAmps, 'A');
          const isSuggested = ohms === branch.snappedOhms;
          return (
            <Touchable
              key={index}
              label={`${resistance} gives ${current}`}
              aria-selected={isSuggested}
              onPress={() => onTryResistor(ohms)}
              style={[
                styles.tile,
                { backgroundColor: isSuggested ? colors.accentSurface : colors.inputBackground },
              ]}
            >
              <Text variant="bodyStrong" color={isSuggested ? 'accent' : 'textPrimary'}>
                {resistance}
              </Text>
              <Text variant="caption" color="textSecondary">
                {current}
              </Text>
            </Touchable>
          );
        })}
      </ColumnRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.tiny, gap: 0 },
  tile: { alignItems: 'center', paddingVertical: 7, borderRadius: RADII.input },
});
