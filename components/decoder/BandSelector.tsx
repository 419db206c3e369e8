import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BAND_COLORS } from '@/constants/bandColors';
import { BOARD_COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { getBandRole, type BandOption } from '@/models/resistor/decodeColorBands';

import { BoardResistor } from './BoardResistor';
import { LABEL_ROW_PADDING, layOutBandTargets } from './layOutBandTargets';

interface BandLabelProps {
  band: BandOption;
  roleName: string;
  isSelected: boolean;
  onPress: () => void;
}

/** Large text shrinks to fit, because the leader lines require the labels to stay in one row. */
function BandLabel({ band, roleName, isSelected, onPress }: BandLabelProps): ReactNode {
  const colorName = BAND_COLORS[band.color].name;
  return (
    <Touchable
      label={`${roleName} band, ${colorName}, ${band.meaning}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.label, isSelected && styles.selectedLabel]}
    >
      <Text
        variant="captionStrong"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isSelected ? styles.selectedText : styles.name}
      >
        {colorName}
      </Text>
      <Text
        variant="caption"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isSelected ? styles.selectedText : styles.meaning}
      >
        {band.meaning}
      </Text>
    </Touchable>
  );
}

interface BandSelectorProps {
  bands: readonly BandOption[];
  selectedIndex: number;
  onSelect: (bandIndex: number) => void;
}

/** A tap on a band or on its label selects the band. Screen readers get only the labels. */
export function BandSelector({ bands, selectedIndex, onSelect }: BandSelectorProps): ReactNode {
  const width = useContentWidth();
  const { height, targets } = layOutBandTargets(bands.length, width);
  return (
    <View>
      <View aria-hidden style={{ height }}>
        <BoardResistor bandColors={bands.map(({ color }) => color)} />
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {targets.map(({ outline, leaderPath }, index) => (
            <G
              key={index}
              fill="none"
              strokeWidth={2}
              stroke={index === selectedIndex ? BOARD_COLORS.label : BOARD_COLORS.unpoweredWire}
            >
              <Path d={leaderPath} />
              {index === selectedIndex && <Rect {...outline} rx={6} strokeWidth={3} />}
            </G>
          ))}
        </Svg>
        {targets.map(({ touchArea }, index) => (
          <Pressable
            key={index}
            testID="drawn-band"
            tabIndex={-1}
            onPress={() => onSelect(index)}
            style={[styles.touchArea, touchArea]}
          />
        ))}
      </View>
      <View style={styles.labelRow}>
        {bands.map((band, index) => (
          <BandLabel
            key={index}
            band={band}
            roleName={getBandRole(index, bands.length).name}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: { position: 'absolute', top: 0, bottom: 0 },
  labelRow: { flexDirection: 'row', paddingHorizontal: LABEL_ROW_PADDING },
  label: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.input,
    marginHorizontal: 2,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.input,
    backgroundColor: BOARD_COLORS.grid,
  },
  selectedLabel: { backgroundColor: BOARD_COLORS.label },
  name: { color: BOARD_COLORS.label },
  meaning: { color: BOARD_COLORS.secondaryLabel },
  selectedText: { color: BOARD_COLORS.background },
});
