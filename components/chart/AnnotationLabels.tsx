import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { GUIDE_COLORS } from '@/constants/chart';
import { BOARD_COLORS } from '@/constants/theme';
import type { ChartLayout, GuideLine } from '@/models/chart/buildChartLayout';
import type { Point, Size } from '@/models/chart/chartTypes';

import { ChartText } from './ChartText';

const GUIDE_GAP = 6;
const MARKER_GAP = 16;
const VERTICAL_GAP = 3;
const MAX_LINE_HEIGHT = 22;
// A guide's label may extend into the plot's right inset.
const MIN_GUIDE_LABEL_SPACE = 72;

function positionLeftOf(x: number, { width }: Size): TextStyle {
  return { right: width - x, textAlign: 'right' };
}

function positionAbove(y: number, { height }: Size): TextStyle {
  return { bottom: height - y + VERTICAL_GAP };
}

function positionBelow(y: number): TextStyle {
  return { top: y + VERTICAL_GAP };
}

/** Every series rises to the right, so labels stay at the top or the left of the plot. */
function positionGuideLabel({ axis, position }: GuideLine, plotSize: Size): TextStyle[] {
  if (axis === 'y') {
    const hasSpaceAbove = position > MAX_LINE_HEIGHT / 2;
    return [{ left: GUIDE_GAP }, hasSpaceAbove ? positionAbove(position, plotSize) : positionBelow(position)];
  }
  const hasSpaceOnRight = plotSize.width - position > MIN_GUIDE_LABEL_SPACE;
  return [
    hasSpaceOnRight ? { left: position + GUIDE_GAP } : positionLeftOf(position - GUIDE_GAP, plotSize),
    positionBelow(0),
  ];
}

/** Prefers the side below the marker, because the label of ifMax is above it. */
function positionMarkerLabel({ x, y }: Point, plotSize: Size): TextStyle[] {
  return [
    x > plotSize.width / 2 ? positionLeftOf(x - MARKER_GAP, plotSize) : { left: x + MARKER_GAP },
    plotSize.height - y > 2 * MAX_LINE_HEIGHT ? positionBelow(y) : positionAbove(y, plotSize),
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

export function MarkerLabels({ layout: { markers, plotSize } }: { layout: ChartLayout }): ReactNode {
  return markers
    .filter(({ label }) => label !== undefined)
    .map((marker) => (
      <ChartText
        key={marker.label}
        color={BOARD_COLORS.label}
        style={[styles.label, positionMarkerLabel(marker, plotSize)]}
      >
        {marker.label}
      </ChartText>
    ));
}

const styles = StyleSheet.create({
  // Wider than any label, so that none wraps at the plot's edge.
  label: { position: 'absolute', width: 160 },
});
