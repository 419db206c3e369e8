import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { RESISTOR_HEIGHT_RATIO, ResistorShape } from '@/components/resistor/ResistorShape';
import type { BandColor } from '@/constants/bandColors';
import { BOARD_COLORS, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';

const BODY_FRACTION = 0.78;
const MAX_BODY_LENGTH = 380;
const LEAD_WIDTH = 6;

export function measureBoardResistor(boardWidth: number): { length: number; height: number } {
  const length = Math.min(MAX_BODY_LENGTH, boardWidth * BODY_FRACTION);
  return { length, height: Math.ceil(length * RESISTOR_HEIGHT_RATIO) + 2 * SPACING.small };
}

/** A large resistor whose leads run to both edges of the board. */
export function BoardResistor({ bandColors }: { bandColors: readonly BandColor[] }): ReactNode {
  const width = useContentWidth();
  const { length, height } = measureBoardResistor(width);
  const centerY = height / 2;
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Line
          x1={0}
          y1={centerY}
          x2={width}
          y2={centerY}
          stroke={BOARD_COLORS.lead}
          strokeWidth={LEAD_WIDTH}
        />
        <ResistorShape bandColors={bandColors} centerX={width / 2} centerY={centerY} length={length} />
      </Svg>
    </View>
  );
}
