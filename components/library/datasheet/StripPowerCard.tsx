import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, CardSection, Divider } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { NumberField } from '@/components/ui/NumberField';
import { ColumnRow } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatGrid } from '@/components/ui/StatGrid';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import {
  formatSupply,
  STRIP_LENGTH_LIMITS,
  SUPPLY_SPARE_FRACTION,
  type StripPower,
} from '@/models/led/stripPower';
import { formatPercent, formatQuantity } from '@/utils/formatQuantity';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

const LENGTH_OPTIONS = ['1', '2', '5'].map((text) => ({ value: text, title: `${text} m` }));

function describeWiring({ supply, feedIntervalMeters }: StripPower): string | null {
  if (feedIntervalMeters === null) return null;
  const feedAdvice = `Connect the power again at least every ${feedIntervalMeters} m, or the far end dims.`;
  if (supply.count === 1) return feedAdvice;
  return `${feedAdvice} Give each supply an equal section, and join their grounds but never their + outputs.`;
}

function StripPowerResult({ power }: { power: StripPower }): ReactNode {
  const { supply, amps, watts, requiredAmps, ledCount } = power;
  const wiringAdvice = describeWiring(power);
  useAnnouncement(`Supply to buy: ${formatSupply(supply)}`);
  return (
    <CardSection testID="strip-power">
      <View accessible>
        <Text variant="detail" color="textSecondary">
          Supply to buy
        </Text>
        <Text variant="title" testID="strip-supply">
          {formatSupply(supply)}
        </Text>
        <Text variant="bodyStrong">
          {formatQuantity(supply.watts, 'W')} or higher{supply.count > 1 && ', each'}
        </Text>
        <Text variant="caption" color="textSecondary">
          {protectUnitSpaces(
            `Full brightness with ${formatPercent(SUPPLY_SPARE_FRACTION)} spare needs ${formatQuantity(requiredAmps, 'A')}.`,
          )}
        </Text>
      </View>
      <StatGrid
        isCompact
        stats={[
          { label: 'Current', value: formatQuantity(amps, 'A'), testID: 'strip-current' },
          { label: 'Power', value: formatQuantity(watts, 'W'), testID: 'strip-watts' },
          { label: 'LEDs', value: String(ledCount) },
        ]}
      />
      {wiringAdvice !== null && <Notice tone="info" message={wiringAdvice} />}
    </CardSection>
  );
}

interface StripPowerCardProps {
  lengthText: string;
  error: string | null;
  /** Null while the length is empty or invalid. */
  power: StripPower | null;
  onChangeLength: (text: string) => void;
}

export function StripPowerCard({ lengthText, error, power, onChangeLength }: StripPowerCardProps): ReactNode {
  return (
    <Card isFlush>
      <CardSection>
        <Text role="heading" variant="rowTitle">
          Strip power
        </Text>
        <ColumnRow minColumnWidth={76} spans={[1, 2]}>
          <NumberField
            testID="strip-length-input"
            label="Length"
            unit={STRIP_LENGTH_LIMITS.unit}
            value={lengthText}
            hasError={error !== null}
            onChangeText={onChangeLength}
          />
          <SegmentedControl
            label="Common lengths"
            options={LENGTH_OPTIONS}
            value={lengthText}
            onChange={onChangeLength}
          />
        </ColumnRow>
        {error !== null && <FieldError message={error} />}
        {error === null && power === null && (
          <Text variant="detail" color="textSecondary">
            Enter a length to see the current and the supply to buy.
          </Text>
        )}
      </CardSection>
      {power && (
        <>
          <Divider />
          <StripPowerResult power={power} />
        </>
      )}
    </Card>
  );
}
