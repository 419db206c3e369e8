import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SplitRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { BOARD_COLORS } from '@/constants/theme';
import type { Spectrum } from '@/models/led/spectrum';

const BAR_HEIGHT = 6;
const MARKER_SIZE = 14;

/** Hidden from screen readers, because the text above it states the same value. */
export function SpectrumBar({ spectrum }: { spectrum: Spectrum }): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <View style={styles.track}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
              {spectrum.stops.map(({ offset, color }) => (
                <Stop key={offset} offset={offset} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={`url(#${gradientId})`} />
        </Svg>
        {spectrum.markers.map(({ offset, color }) => (
          <View key={offset} style={[styles.marker, { left: `${offset * 100}%`, backgroundColor: color }]} />
        ))}
      </View>
      <SplitRow>
        {[spectrum.startLabel, spectrum.endLabel].map((label) => (
          <Text key={label} variant="tab" style={styles.label}>
            {label}
          </Text>
        ))}
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: MARKER_SIZE, justifyContent: 'center' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: BOARD_COLORS.label,
    boxShadow: `0 0 0 1.5px ${BOARD_COLORS.background}`,
  },
  label: { color: BOARD_COLORS.secondaryLabel },
});
