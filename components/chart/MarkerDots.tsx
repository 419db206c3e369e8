import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { BOARD_COLORS } from '@/constants/theme';
import type { ChartMarker } from '@/models/chart/chartTypes';

export function MarkerDots({
  markers,
  radius,
}: {
  markers: readonly ChartMarker[];
  radius: number;
}): ReactNode {
  return markers.map(({ x, y, color }, index) => (
    <Circle
      key={index}
      cx={x}
      cy={y}
      r={radius}
      fill={color}
      stroke={BOARD_COLORS.label}
      strokeWidth={radius / 3}
    />
  ));
}
