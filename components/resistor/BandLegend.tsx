import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { BAND_COLORS } from '@/constants/bandColors';
import { useTheme } from '@/hooks/useTheme';
import type { ColorBand } from '@/models/resistor/colorCode';

/** Each band as a colour bar with its name and meaning. */
export function BandLegend({ bands }: { bands: readonly ColorBand[] }): ReactNode {
  const colors = useTheme();
  return (
    <ColumnRow minColumnWidth={44}>
      {bands.map(({ color, meaning }, index) => (
        <View key={index} accessible style={styles.band}>
          <View
            style={[
              styles.bar,
              { backgroundColor: BAND_COLORS[color].hex, borderColor: colors.swatchOutline },
            ]}
          />
          <Text variant="captionStrong">{BAND_COLORS[color].name}</Text>
          <Text variant="caption" color="textSecondary">
            {meaning}
          </Text>
        </View>
      ))}
    </ColumnRow>
  );
}

const styles = StyleSheet.create({
  band: { alignItems: 'center' },
  bar: { alignSelf: 'stretch', height: 9, marginBottom: 5, borderRadius: 5, borderWidth: 1 },
});
