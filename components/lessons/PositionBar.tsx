import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { COMPLETE_READ_PCT } from '@/models/lessons/readingProgress';

/** The line under a lesson's header that follows the scroll position. */
export function PositionBar({ positionPct }: { positionPct: SharedValue<number> }): ReactNode {
  const colors = useTheme();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: positionPct.get() / COMPLETE_READ_PCT }],
  }));
  return (
    <View style={{ backgroundColor: colors.border }}>
      <Animated.View style={[styles.fill, { backgroundColor: colors.accent }, scaleStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { height: 3, transformOrigin: 'left' },
});
