import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChannelDot } from '@/components/calculator/ChannelDot';
import { Button } from '@/components/ui/Button';
import { CardSection } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { SplitRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/theme';
import type { RealWorldCheck, ResistorChoice, Verdict } from '@/models/realWorld/checkRealWorld';
import {
  describeAssumptions,
  describeRemedy,
  explainDifference,
  explainSupplyOverload,
  explainVerdict,
} from '@/models/realWorld/describeRealWorld';
import type { BranchContext } from '@/models/realWorld/solveCorner';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

import { CurrentGauge } from './CurrentGauge';

const VERDICT_STYLES: Record<Verdict['level'], { text: string; icon: LucideIcon; color: ColorToken }> = {
  withinLimits: { text: 'Within limits', icon: CircleCheck, color: 'accent' },
  littleMargin: { text: 'Little margin', icon: Info, color: 'textSecondary' },
  overLimit: { text: 'Over the limit', icon: TriangleAlert, color: 'warning' },
};

function VerdictBadge({ level }: { level: Verdict['level'] }): ReactNode {
  const { text, icon, color } = VERDICT_STYLES[level];
  return (
    <View style={styles.inline}>
      <Icon icon={icon} size={17} color={color} />
      <Text variant="label" color={color}>
        {text}
      </Text>
    </View>
  );
}

interface BranchCheckProps {
  title: string;
  context: BranchContext;
  check: RealWorldCheck;
  onTryResistor: (resistor: ResistorChoice) => void;
  testIdPrefix?: string;
}

/** One branch's verdict, gauge, explanation and assumptions. */
export function BranchCheck({
  title,
  context,
  check,
  onTryResistor,
  testIdPrefix = '',
}: BranchCheckProps): ReactNode {
  const { verdict } = check;
  const { channel } = context.branch.inputs;
  const explanation = [explainDifference(context, check), explainSupplyOverload(context, check)]
    .join(' ')
    .trim();
  const verdictExplanation = explainVerdict(context, check);
  const isOverLimit = verdict?.level === 'overLimit';
  const remedy = verdict && verdict.level !== 'withinLimits' ? verdict.remedy : null;

  return (
    <CardSection>
      <SplitRow>
        <View style={styles.inline}>
          {channel && <ChannelDot channel={channel} />}
          <Text role="heading" variant="rowTitle" style={styles.title}>
            {title}
          </Text>
        </View>
        {verdict && <VerdictBadge level={verdict.level} />}
      </SplitRow>
      <CurrentGauge
        check={check}
        rangeColor={isOverLimit ? 'warning' : 'accent'}
        testIdPrefix={testIdPrefix}
      />
      {explanation !== '' && <Text variant="detail">{protectUnitSpaces(explanation)}</Text>}
      {verdictExplanation !== null && (
        <Notice tone={isOverLimit ? 'warning' : 'info'} message={verdictExplanation}>
          {remedy && (
            <Button
              title={`Try ${describeRemedy(remedy, check.resistor)}`}
              size="pill"
              onPress={() => onTryResistor(remedy)}
            />
          )}
        </Notice>
      )}
      <Text variant="caption" color="textSecondary">
        {protectUnitSpaces(describeAssumptions(context, check))}
      </Text>
    </CardSection>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 7 },
  title: { flexShrink: 1 },
});
