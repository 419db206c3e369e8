import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CircuitThumbnail } from '@/components/diagram/CircuitThumbnail';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SplitRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CIRCUIT_LABELS, type CalculatorType } from '@/constants/circuitTypes';
import { SPACING } from '@/constants/theme';
import { useOpenFromHub } from '@/hooks/useOpenFromHub';
import { useAppSelector } from '@/hooks/useStore';
import { evaluateExample } from '@/models/calculator/evaluateExample';
import type { LinkParams } from '@/models/calculator/parseLinkParams';
import { buildDiagramSpec } from '@/models/diagram/buildDiagramSpec';

const THUMBNAIL_EXAMPLES: Record<CalculatorType, LinkParams> = {
  single: {},
  series: { ledRef: '5mm-amber' },
  parallel: { ledRef: '5mm-true-green', m: '3' },
  matrix: { ledRef: '5mm-white', m: '2' },
  rgb: {},
};

interface CalculatorCardProps {
  type: CalculatorType;
  width: number;
  /** A taller picture and a chevron, for the full-width first card. */
  isFeatured?: boolean;
}

export function CalculatorCard({ type, width, isFeatured = false }: CalculatorCardProps): ReactNode {
  const openCircuit = useOpenFromHub();
  const isLastUsed = useAppSelector((state) => state.settings.lastCalculator === type);
  const spec = useMemo(() => buildDiagramSpec(evaluateExample(type, THUMBNAIL_EXAMPLES[type])), [type]);
  const { name, summary } = CIRCUIT_LABELS[type];
  const lastUsedLabel = isLastUsed && (
    <Text variant={isFeatured ? 'captionStrong' : 'tab'} color="accent">
      Last used
    </Text>
  );

  return (
    <Touchable
      label={`${name}, ${summary}${isLastUsed ? ', last used' : ''}`}
      onPress={() => openCircuit(type)}
      style={{ width }}
    >
      <Card isFlush style={styles.card}>
        <CircuitThumbnail spec={spec} width={width} height={isFeatured ? 100 : 88} />
        <View style={styles.caption}>
          <View style={styles.text}>
            <SplitRow style={styles.titleRow}>
              <Text variant="rowTitle">{name}</Text>
              {!isFeatured && lastUsedLabel}
            </SplitRow>
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          </View>
          {isFeatured && lastUsedLabel}
          {isFeatured && <Icon icon={ChevronRight} size={19} color="textSecondary" />}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 9,
  },
  text: { flex: 1 },
  titleRow: { columnGap: SPACING.tiny },
});
