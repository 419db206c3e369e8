import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { SplitRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING, type ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { RealWorldCheck } from '@/models/realWorld/checkRealWorld';
import { layOutGauge } from '@/models/realWorld/layOutGauge';
import { formatQuantity } from '@/utils/formatQuantity';

function formatDimension(fraction: number): DimensionValue {
  return `${Math.round(fraction * 1000) / 10}%`;
}

interface CurrentGaugeProps {
  check: RealWorldCheck;
  rangeColor: ColorToken;
  testIdPrefix: string;
}

/** The expected current within its lowest-to-highest range, against the LED's limit. */
export function CurrentGauge({ check, rangeColor, testIdPrefix }: CurrentGaugeProps): ReactNode {
  const colors = useTheme();
  const { lowest, expected, highest, limit } = layOutGauge(check);
  const expectedText = formatQuantity(check.expected.currentAmps, 'A');
  const lowestText = formatQuantity(check.lowest.currentAmps, 'A');
  const highestText = formatQuantity(check.highest.currentAmps, 'A');
  const limitText = check.limitAmps === null ? '' : `Limit ${formatQuantity(check.limitAmps, 'A')}`;

  return (
    <View
      accessible
      aria-label={`Expect ${expectedText}, between ${lowestText} and ${highestText}. ${limitText}`.trim()}
    >
      <SplitRow>
        <Text variant="label">
          Expect{' '}
          <Text variant="label" testID={`${testIdPrefix}expected-current`}>
            {expectedText}
          </Text>
        </Text>
        {limit !== null && (
          <Text variant="captionStrong" color="danger">
            {limitText}
          </Text>
        )}
      </SplitRow>

      <View style={styles.scale}>
        <View style={[styles.bar, styles.toEnd, { left: 0, backgroundColor: colors.inputBackground }]} />
        {limit !== null && (
          <View
            style={[
              styles.bar,
              styles.toEnd,
              { left: formatDimension(limit), backgroundColor: colors.dangerSurface },
            ]}
          />
        )}
        <View
          style={[
            styles.bar,
            {
              left: formatDimension(lowest),
              width: formatDimension(highest - lowest),
              backgroundColor: colors[rangeColor],
            },
          ]}
        />
        {limit !== null && (
          <View
            style={[styles.limitMark, { left: formatDimension(limit), backgroundColor: colors.danger }]}
          />
        )}
        <View
          style={[
            styles.marker,
            {
              left: formatDimension(expected),
              backgroundColor: colors.surface,
              borderColor: colors[rangeColor],
            },
          ]}
        />
      </View>

      {/* The spacers centre the labels under the range and keep them inside the gauge. */}
      <View style={styles.labels}>
        <View style={{ flexGrow: lowest * 100 }} />
        <SplitRow
          style={[styles.rangeLabels, { minWidth: formatDimension(Math.min(1, highest - lowest + 0.14)) }]}
        >
          <Text variant="caption" color="textSecondary">
            {lowestText}
          </Text>
          <Text variant="caption" color="textSecondary">
            {highestText}
          </Text>
        </SplitRow>
        <View style={{ flexGrow: (0.9 - highest) * 100 }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { height: 24, justifyContent: 'center', marginTop: SPACING.tiny },
  bar: { position: 'absolute', height: 10, borderRadius: 5 },
  toEnd: { right: 0 },
  limitMark: { position: 'absolute', width: 2, height: 24, marginLeft: -1, borderRadius: 1 },
  marker: { position: 'absolute', width: 16, height: 16, marginLeft: -8, borderRadius: 8, borderWidth: 3 },
  labels: { flexDirection: 'row' },
  rangeLabels: { flexShrink: 1, columnGap: SPACING.gap },
});
