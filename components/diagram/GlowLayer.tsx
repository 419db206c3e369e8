import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { calculateGlowOpacity } from '@/models/diagram/animationValues';
import type { DiagramLayout, StringGroup } from '@/models/diagram/diagramTypes';

import { DiagramLayer } from './DiagramLayer';
import { Glow } from './Glow';

const EASING_DURATION_MS = 250;
// Five times the symbol's radius, which is half its size.
const GLOW_RADIUS_RATIO = 2.5;

interface GlowLayerProps {
  layout: DiagramLayout;
  group: StringGroup;
  groupIndex: number;
}

/** The light of one group's LEDs. The view's opacity eases; the Svg inside it is static. */
export function GlowLayer({ layout, group, groupIndex }: GlowLayerProps): ReactNode {
  const targetOpacity = calculateGlowOpacity(group.drive);
  const opacity = useSharedValue(targetOpacity);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withTiming(targetOpacity, { duration: EASING_DURATION_MS })),
    [opacity, targetOpacity],
  );

  const leds = layout.symbols
    .filter((symbol) => symbol.kind === 'led')
    .filter((led) => led.groupIndex === groupIndex);
  return (
    <Animated.View testID="led-glow" style={[StyleSheet.absoluteFill, opacityStyle]}>
      <DiagramLayer layout={layout}>
        <Glow
          color={group.light.color}
          radius={(leds[0]?.size ?? 0) * GLOW_RADIUS_RATIO}
          centers={leds.map(({ center }) => center)}
        />
      </DiagramLayer>
    </Animated.View>
  );
}
