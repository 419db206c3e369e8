import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Text as SvgText, type TextProps } from 'react-native-svg';

import { BOARD_COLORS, FONT_FAMILIES, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { LABEL_FONT_SIZES } from '@/models/diagram/layoutParts';

import { FigureBoard } from './FigureBoard';

// One unit is 1 pt on a 320 pt screen.
const VIEW_BOX_WIDTH = 260;
const MAX_SCALE = 1.15;
const LINE_HEIGHT = 15;

interface SvgFigureProps {
  label: string;
  viewBoxHeight: number;
  children: ReactNode;
}

/** A fixed drawing, 260 units wide, centred on a board. */
export function SvgFigure({ label, viewBoxHeight, children }: SvgFigureProps): ReactNode {
  const scale = Math.min(MAX_SCALE, (useContentWidth() - 2 * SPACING.card) / VIEW_BOX_WIDTH);
  return (
    <FigureBoard label={label}>
      <Svg
        width={VIEW_BOX_WIDTH * scale}
        height={viewBoxHeight * scale}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${viewBoxHeight}`}
        style={styles.svg}
      >
        {children}
      </Svg>
    </FigureBoard>
  );
}

interface SvgLabelProps {
  x: number;
  /** The baseline of `title`. */
  y: number;
  anchor?: TextProps['textAnchor'];
  title: string;
  detail?: string;
}

export function SvgLabel({ x, y, anchor = 'middle', title, detail }: SvgLabelProps): ReactNode {
  return (
    <>
      <SvgText
        x={x}
        y={y}
        textAnchor={anchor}
        fill={BOARD_COLORS.label}
        fontFamily={FONT_FAMILIES.semibold}
        fontSize={LABEL_FONT_SIZES.primary}
      >
        {title}
      </SvgText>
      {detail !== undefined && (
        <SvgText
          x={x}
          y={y + LINE_HEIGHT}
          textAnchor={anchor}
          fill={BOARD_COLORS.secondaryLabel}
          fontFamily={FONT_FAMILIES.medium}
          fontSize={LABEL_FONT_SIZES.secondary}
        >
          {detail}
        </SvgText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  svg: { alignSelf: 'center' },
});
