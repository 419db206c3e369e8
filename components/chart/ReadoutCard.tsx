import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHART_COLORS, CHART_TEXT_STYLES } from '@/constants/chart';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ChartSpec } from '@/models/chart/chartTypes';
import { buildReadout, describeReadout, type Readout } from '@/models/chart/readout';

import { ChartText } from './ChartText';

function ValueText({ children }: { children: ReactNode }): ReactNode {
  return (
    <ChartText variant="value" color={CHART_COLORS.readoutText}>
      {children}
    </ChartText>
  );
}

function NameText({ children }: { children: ReactNode }): ReactNode {
  return (
    <ChartText color={CHART_COLORS.readoutSecondaryText} style={styles.name}>
      {children}
    </ChartText>
  );
}

function ReadoutTable({ title, rowNames, columns }: Readout): ReactNode {
  return (
    <View style={styles.table}>
      <View>
        <ValueText>{title}</ValueText>
        {rowNames.map((name) => (
          <NameText key={name}>{name}</NameText>
        ))}
      </View>
      {columns.map(({ name, values }, columnIndex) => (
        <View key={columnIndex} style={styles.valueColumn}>
          {name !== undefined && <NameText>{name}</NameText>}
          {values.map((value, rowIndex) => (
            <ValueText key={rowIndex}>{value}</ValueText>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Every series' value at `x`. */
export const ReadoutCard = memo(function ReadoutCard({ spec, x }: { spec: ChartSpec; x: number }): ReactNode {
  const readout = buildReadout(spec, x);
  const { title, columns, advice } = readout;
  useAnnouncement(describeReadout(readout));
  return (
    <View testID="chart-readout" style={styles.card}>
      {spec.series.length === 1 ? (
        <ValueText>{[title, ...columns.flatMap(({ values }) => values)].join(' · ')}</ValueText>
      ) : (
        <ReadoutTable {...readout} />
      )}
      {advice !== null && <NameText>{advice}</NameText>}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    backgroundColor: CHART_COLORS.readoutBackground,
    borderRadius: SPACING.small,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  table: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.gap },
  valueColumn: { flexGrow: 1, alignItems: 'flex-end' },
  // Equal line heights align the rows across the columns.
  name: { lineHeight: CHART_TEXT_STYLES.value.lineHeight },
});
