import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

/** Covers the plot instead of wrapping it: GestureDetector reconfigures its native handlers on each render. */
export const GestureSurface = memo(function GestureSurface({
  gesture,
}: {
  gesture: ComposedGesture;
}): ReactNode {
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
