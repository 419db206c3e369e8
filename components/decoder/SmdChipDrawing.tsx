import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { SMD_CHIP_COLORS } from '@/constants/resistorMarkings';
import { BOARD_COLORS, FONT_FAMILIES } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';

const HEIGHT = 116;

/** A chip resistor on two solder pads, seen from above. `code` has at most four characters. */
export function SmdChipDrawing({ code }: { code: string }): ReactNode {
  const width = useContentWidth();
  return (
    <View
      accessible
      role="img"
      aria-label={code === '' ? 'Unmarked chip resistor' : `Chip resistor marked ${code}`}
    >
      <Svg width={width} height={HEIGHT}>
        <Line x1={0} y1={HEIGHT / 2} x2={width} y2={HEIGHT / 2} stroke={BOARD_COLORS.wire} strokeWidth={14} />
        <G transform={`translate(${width / 2} ${HEIGHT / 2})`}>
          <Rect x={-112} y={-50} width={52} height={100} rx={10} fill={BOARD_COLORS.wire} />
          <Rect x={60} y={-50} width={52} height={100} rx={10} fill={BOARD_COLORS.wire} />
          <Rect x={-98} y={-42} width={196} height={84} rx={7} fill={SMD_CHIP_COLORS.terminal} />
          <Rect x={-72} y={-42} width={144} height={84} fill={SMD_CHIP_COLORS.edge} />
          <Rect x={-72} y={-39} width={144} height={78} fill={SMD_CHIP_COLORS.body} />
          <SvgText
            y={15}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.medium}
            fontSize={42}
            fill={BOARD_COLORS.label}
          >
            {code}
          </SvgText>
        </G>
      </Svg>
    </View>
  );
}
