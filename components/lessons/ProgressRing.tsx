import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { COMPLETE_READ_PCT } from '@/models/lessons/readingProgress';

const SIZE = 36;
const STROKE_WIDTH = 3;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** The lesson's number inside an arc of its progress, or a check mark once it is read. */
export function ProgressRing({ lessonId, readPct }: { lessonId: number; readPct: number }): ReactNode {
  const colors = useTheme();
  if (readPct === COMPLETE_READ_PCT) {
    return (
      <View style={[styles.ring, { backgroundColor: colors.accent }]}>
        <Check size={19} color={colors.onAccent} strokeWidth={2.5} />
      </View>
    );
  }

  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <G
          transform={`translate(${SIZE / 2} ${SIZE / 2}) rotate(-90)`}
          fill="none"
          strokeWidth={STROKE_WIDTH}
        >
          <Circle r={RADIUS} stroke={colors.border} />
          {readPct > 0 && (
            <Circle
              r={RADIUS}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * readPct) / COMPLETE_READ_PCT, CIRCUMFERENCE]}
            />
          )}
        </G>
      </Svg>
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {lessonId}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
