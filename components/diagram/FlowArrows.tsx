import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { BOARD_COLORS } from '@/constants/theme';
import type { FlowArrow } from '@/models/diagram/diagramTypes';

import { buildTransform } from './buildTransform';

export function FlowArrows({ arrows }: { arrows: readonly FlowArrow[] }): ReactNode {
  return (
    <G fill={BOARD_COLORS.particle}>
      {arrows.map(({ center, direction }, index) => (
        <Path
          key={index}
          testID="flow-arrow"
          d="M-4.5-5L5.5 0L-4.5 5L-2 0Z"
          transform={buildTransform(center, direction)}
        />
      ))}
    </G>
  );
}
