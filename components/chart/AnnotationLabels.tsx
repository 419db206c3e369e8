import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { GUIDE_COLORS } from '@/constants/chart';
import { BOARD_COLORS } from '@/constants/theme';
import type { ChartLayout, GuideLine } from '@/models/chart/buildChartLayout';
import type { Size } from '@/models/chart/chartTypes';

import { ChartText } from './ChartText';

const HORIZONTAL_GAP = 8;
const VERTICAL_GAP = 3;
const MAX_LINE_HEIGHT = 22;

/** Uses the side of `x` that has more room. */
function positionBeside(x: number, { width }: Size, gap = HORIZONTAL_GAP): TextStyle {
  return x > width / 2 ? { right: width - x + gap, textAlign: 'right' } : { left: x + gap };
}

function positionAbove(y: number, { height }: Size): TextStyle {
  return { bottom: height - y + VERTICAL_GAP };
}

function positionBelow(y: number): TextStyle {
  return { top: y + VERTICAL_GAP };
}

/** Every series rises to the right, so the top left and the bottom right of a plot are free for labels. */
function positionGuideLabel({ kind, axis, position }: GuideLine, plotSize: Size): TextStyle[] {
  if (axis === 'y') {
    const hasRoomAbove = position > MAX_LINE_HEIGHT / 2;
    return [
      positionBeside(0, plotSize),
      hasRoomAbove ? positionAbove(position, plotSize) : positionBelow(position),
    ];
  }
  return [
    positionBeside(position, plotSize),
    kind === 'maximum' ? positionAbove(plotSize.height, plotSize) : positionBelow(0),
  ];
}

export function GuideLabels({ layout: { guideLines, plotSize } }: { layout: ChartLayout }): ReactNode {
  return guideLines.map((guide) => (
    <ChartText
      key={guide.label}
      color={GUIDE_COLORS[guide.kind]}
      style={[styles.label, positionGuideLabel(guide, plotSize)]}
    >
      {guide.label}
    </ChartText>
  ));
}

/** A marker's label goes below it where there is room, because the label of ifMax is above it. */
export function MarkerLabels({ layout: { markers, plotSize } }: { layout: ChartLayout }): ReactNode {
  return markers
    .filter(({ label }) => label !== undefined)
    .map(({ x, y, label }) => (
      <ChartText
        key={label}
        color={BOARD_COLORS.label}
        style={[
          styles.label,
          positionBeside(x, plotSize, 2 * HORIZONTAL_GAP),
          plotSize.height - y > 2 * MAX_LINE_HEIGHT ? positionBelow(y) : positionAbove(y, plotSize),
        ]}
      >
        {label}
      </ChartText>
    ));
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
