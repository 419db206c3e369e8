import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { BOARD_COLORS, RADII } from '@/constants/theme';

const GRID_PITCH = 14;
// Larger than any board. The native views cache a percentage-sized Rect and do not update it on resize.
const GRID_EXTENT = 2000;

const DotGrid = memo(function DotGrid(): ReactNode {
  const patternId = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <Pattern id={patternId} width={GRID_PITCH} height={GRID_PITCH} patternUnits="userSpaceOnUse">
          <Circle cx={GRID_PITCH / 2} cy={GRID_PITCH / 2} r={1} fill={BOARD_COLORS.grid} />
        </Pattern>
      </Defs>
      <Rect width={GRID_EXTENT} height={GRID_EXTENT} fill={`url(#${patternId})`} />
    </Svg>
  );
});

interface BoardProps extends ViewProps {
  /** Square corners, for a board inside a flush Card. */
  isFlush?: boolean;
}

/** The dark dotted surface under circuits and drawings. */
export function Board({ isFlush = false, style, children, ...viewProps }: BoardProps): ReactNode {
  return (
    <View style={[styles.board, !isFlush && styles.rounded, style]} {...viewProps}>
      <View style={StyleSheet.absoluteFill}>
        <DotGrid />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { backgroundColor: BOARD_COLORS.background, overflow: 'hidden' },
  rounded: { borderRadius: RADII.card },
});
