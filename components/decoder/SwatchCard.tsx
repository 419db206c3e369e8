import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CellGrid } from '@/components/ui/CellGrid';
import { SplitRow } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BAND_COLORS } from '@/constants/bandColors';
import { SWATCH_TEXT_COLORS } from '@/constants/resistorMarkings';
import { RADII, SPACING } from '@/constants/theme';
import type { BandEditor } from '@/hooks/useBandEditor';
import { useTheme } from '@/hooks/useTheme';
import { BAND_COUNTS } from '@/models/resistor/colorCode';
import { getBandRole, type BandOption } from '@/models/resistor/decodeColorBands';

const BAND_COUNT_OPTIONS = BAND_COUNTS.map((value) => ({ value, title: `${value} bands` }));

interface SwatchProps {
  option: BandOption;
  roleName: string;
  isSelected: boolean;
  onPress: () => void;
}

function Swatch({ option, roleName, isSelected, onPress }: SwatchProps): ReactNode {
  const colors = useTheme();
  const { name, hex } = BAND_COLORS[option.color];
  return (
    <Touchable
      role="radio"
      label={`${name}, ${option.meaning}`}
      accessibilityHint={roleName}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <View style={[styles.ring, { borderColor: isSelected ? colors.accent : colors.surface }]}>
        <View style={[styles.swatch, { backgroundColor: hex, borderColor: colors.swatchOutline }]}>
          <Text variant="captionStrong" style={{ color: SWATCH_TEXT_COLORS[option.color] }}>
            {option.meaning}
          </Text>
        </View>
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'accent' : 'textPrimary'}
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  );
}

/** The band count, and the colours that are valid for the selected band. */
export function SwatchCard({ editor }: { editor: BandEditor }): ReactNode {
  const { bandCount, reading, selectedIndex } = editor;
  const role = getBandRole(selectedIndex, bandCount);
  return (
    <Card style={styles.card}>
      <SplitRow>
        <Text role="heading" variant="rowTitle">
          {role.name}
        </Text>
        <SegmentedControl
          isCompact
          label="Number of bands"
          options={BAND_COUNT_OPTIONS}
          value={bandCount}
          onChange={editor.selectBandCount}
        />
      </SplitRow>
      <CellGrid
        testID="band-swatches"
        role="radiogroup"
        aria-label={`${role.name} colour`}
        minCellWidth={58}
        maxColumnCount={5}
        gap={0}
      >
        {role.options.map((option) => (
          <Swatch
            key={option.color}
            option={option}
            roleName={role.name}
            isSelected={option.color === reading.bands[selectedIndex]?.color}
            onPress={() => editor.selectColor(option.color)}
          />
        ))}
      </CellGrid>
    </Card>
  );
}

const RING_WIDTH = 2;

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.small, gap: 6 },
  ring: { padding: RING_WIDTH, borderWidth: RING_WIDTH, borderRadius: RADII.button },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 36,
    borderWidth: 1,
    borderRadius: RADII.button - 2 * RING_WIDTH,
  },
  name: { marginBottom: 6, textAlign: 'center' },
});
