import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ESeriesControl } from '@/components/calculator/ESeriesControl';
import { Text } from '@/components/ui/Text';
import type { CircuitType } from '@/constants/circuitTypes';
import type { ESeries } from '@/constants/eSeries';
import { SPACING } from '@/constants/theme';
import { useFormActions } from '@/hooks/useFormActions';

interface ResultHeadingProps {
  title: string;
  type: CircuitType;
  eSeries: ESeries;
}

/** The first line of a result card, with the calculator's E-series toggle. */
export const ResultHeading = memo(function ResultHeading({
  title,
  type,
  eSeries,
}: ResultHeadingProps): ReactNode {
  const { setOptions } = useFormActions(type);
  return (
    <View style={styles.row}>
      <Text role="heading" variant="detail" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      <ESeriesControl value={eSeries} onChange={(nextSeries) => setOptions({ eSeries: nextSeries })} />
    </View>
  );
});

const styles = StyleSheet.create({
  // The toggle's touch area is taller than its track.
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small, marginVertical: -6 },
  title: { flex: 1 },
});
