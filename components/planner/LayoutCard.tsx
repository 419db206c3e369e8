import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CircuitDiagram } from '@/components/diagram/CircuitDiagram';
import { createCircuitStats } from '@/components/results/resultStats';
import { Card, CardSection } from '@/components/ui/Card';
import { StatGrid } from '@/components/ui/StatGrid';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import type { Calculation } from '@/models/calculator/evaluateForm';
import { describeStrings, type ArrayLayout } from '@/models/circuit/planArrayLayouts';
import { buildDiagramSpec } from '@/models/diagram/buildDiagramSpec';
import { formatQuantity } from '@/utils/formatQuantity';

/** The selected layout with its diagram and totals. */
export function LayoutCard({
  calculation,
  layout,
}: {
  calculation: Calculation;
  layout: ArrayLayout;
}): ReactNode {
  const colors = useTheme();
  const { circuit } = layout;
  const isRecommended = layout === calculation.layouts[0];
  const resistors = circuit.solvedBranches.map(
    ({ resistorCount, snappedOhms }) => `${resistorCount} × ${formatQuantity(snappedOhms, 'Ω')}`,
  );

  return (
    <Card
      isFlush
      testID={isRecommended ? 'recommended-layout' : 'alternative-layout'}
      style={isRecommended && { borderColor: colors.accent }}
    >
      <CardSection style={styles.heading}>
        <Text variant="captionStrong" color={isRecommended ? 'accent' : 'textSecondary'}>
          {isRecommended ? 'Recommended' : 'Your choice'}
        </Text>
        <Text role="heading" variant="section">
          {describeStrings(circuit)}
        </Text>
      </CardSection>
      <CircuitDiagram isFlush spec={buildDiagramSpec(calculation)} />
      <CardSection>
        <StatGrid
          stats={[
            { label: 'Resistors', value: resistors.join('\n') },
            ...Object.values(createCircuitStats(circuit)),
          ]}
        />
      </CardSection>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 0, paddingVertical: 11 },
});
