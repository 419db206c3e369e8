import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLOT_INSETS } from '@/constants/chart';
import { SPACING } from '@/constants/theme';
import type { Point, Size } from '@/models/chart/chartTypes';

const POINT_GAP = 10;
const EDGE_GAP = SPACING.small;
const PREFERRED_SPACE = { width: 100, height: 70 };

interface PointAnchorProps {
  /** In plot coordinates. */
  point: Point;
  chartSize: Size;
  children: ReactNode;
}

/**
 * Puts `children` above and left of `point`, or else below and right: a rising line crosses neither corner.
 * The spacers shrink before `children` overflow, which keeps them inside the chart without measuring them.
 */
export function PointAnchor({ point, chartSize, children }: PointAnchorProps): ReactNode {
  const left = PLOT_INSETS.left + point.x;
  const top = PLOT_INSETS.top + point.y;
  const right = chartSize.width - left;
  const bottom = chartSize.height - top;
  const isAbove = top > Math.min(PREFERRED_SPACE.height, bottom);
  const isOnLeft = isAbove || right < PREFERRED_SPACE.width;
  const spacerOffset = POINT_GAP - EDGE_GAP;
  return (
    <View style={[styles.container, { flexDirection: isAbove ? 'column-reverse' : 'column' }]}>
      <View style={[styles.spacer, { height: (isAbove ? bottom : top) + spacerOffset }]} />
      <View style={{ flexDirection: isOnLeft ? 'row-reverse' : 'row' }}>
        <View style={[styles.spacer, { width: (isOnLeft ? right : left) + spacerOffset }]} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, padding: EDGE_GAP, pointerEvents: 'none' },
  spacer: { flexShrink: 1 },
});
