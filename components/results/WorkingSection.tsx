import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSection, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { SolvedBranch } from '@/models/circuit/calculateBranch';
import type { Circuit } from '@/models/circuit/calculateCircuit';
import { formatResistanceFormula, listWorkingSteps } from '@/models/circuit/listWorkingSteps';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

interface WorkingSectionProps {
  branch: SolvedBranch;
  circuit: Circuit;
  isExpanded: boolean;
  onToggle: () => void;
}

export function WorkingSection({ branch, circuit, isExpanded, onToggle }: WorkingSectionProps): ReactNode {
  return (
    <>
      <ListRow
        title="Show the working"
        subtitle={formatResistanceFormula(branch)}
        aria-expanded={isExpanded}
        leading={<IconTile icon={BookOpen} />}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={19} color="textSecondary" />}
        onPress={onToggle}
      />
      {isExpanded && (
        <>
          <Divider />
          <CardSection>
            {listWorkingSteps(branch, circuit).map(({ title, formula }, index) => (
              <View key={title} accessible style={styles.step}>
                <Text variant="section" color="accent" style={styles.stepNumber}>
                  {index + 1}
                </Text>
                <View style={styles.stepText}>
                  <Text variant="caption" color="textSecondary">
                    {title}
                  </Text>
                  <Text variant="bodyStrong">{protectUnitSpaces(formula)}</Text>
                </View>
              </View>
            ))}
          </CardSection>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  stepNumber: { minWidth: 40, textAlign: 'center' },
  stepText: { flex: 1 },
});
