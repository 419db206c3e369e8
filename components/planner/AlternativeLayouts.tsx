import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactNode } from 'react';

import { Card, CardSection, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormActions } from '@/hooks/useFormActions';
import { useTheme } from '@/hooks/useTheme';
import { describeStrings, type ArrayLayout } from '@/models/circuit/planArrayLayouts';
import { formatPercent, formatQuantity } from '@/utils/formatQuantity';

function describeLayout({ circuit, hasLowHeadroom }: ArrayLayout, isRecommended: boolean): string {
  const details = [
    formatQuantity(circuit.totalCurrentAmps, 'A'),
    `${formatPercent(circuit.efficiency)} efficient`,
  ];
  if (isRecommended) details.push('recommended');
  if (hasLowHeadroom) details.push('low headroom');
  return details.join(' · ');
}

interface AlternativeLayoutsProps {
  /** The recommended layout comes first. */
  layouts: readonly ArrayLayout[];
  selectedLayout: ArrayLayout;
}

export function AlternativeLayouts({ layouts, selectedLayout }: AlternativeLayoutsProps): ReactNode {
  const colors = useTheme();
  const { setOptions } = useFormActions('array');
  return (
    <Card isFlush role="radiogroup" aria-label="Layouts">
      <CardSection>
        <Text role="heading" variant="rowTitle">
          Ways to wire it
        </Text>
      </CardSection>
      {layouts.map((layout, index) => {
        const isSelected = layout === selectedLayout;
        return (
          <Fragment key={index}>
            <Divider />
            <ListRow
              role="radio"
              aria-checked={isSelected}
              title={describeStrings(layout.circuit)}
              subtitle={describeLayout(layout, index === 0)}
              leading={
                isSelected ? (
                  <Icon icon={CircleCheck} size={22} color="accent" />
                ) : (
                  <Circle size={22} color={colors.textSecondary} strokeWidth={1.5} />
                )
              }
              trailing={layout.hasLowHeadroom && <Icon icon={TriangleAlert} size={19} color="warning" />}
              onPress={() => setOptions({ layoutSeriesCount: layout.seriesCount })}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
