import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { BandColor } from '@/constants/bandColors';
import { BOARD_COLORS } from '@/constants/theme';
import { formatBandColors } from '@/models/resistor/colorCode';

import { RESISTOR_HEIGHT_RATIO, ResistorShape } from './ResistorShape';

const BODY_FRACTION = 0.72;

interface ResistorDrawingProps {
  bandColors: readonly BandColor[];
  /** Includes the leads. */
  width: number;
}

export function ResistorDrawing({ bandColors, width }: ResistorDrawingProps): ReactNode {
  const length = width * BODY_FRACTION;
  const height = Math.ceil(length * RESISTOR_HEIGHT_RATIO);
  const leadWidth = Math.max(2, width / 55);
  return (
    <View accessible role="img" aria-label={`Resistor bands: ${formatBandColors(bandColors) || 'none'}`}>
      <Svg width={width} height={height}>
        <Line
          x1={leadWidth}
          y1={height / 2}
          x2={width - leadWidth}
          y2={height / 2}
          stroke={BOARD_COLORS.lead}
          strokeWidth={leadWidth}
          strokeLinecap="round"
        />
        <ResistorShape bandColors={bandColors} centerX={width / 2} centerY={height / 2} length={length} />
      </Svg>
    </View>
  );
}
