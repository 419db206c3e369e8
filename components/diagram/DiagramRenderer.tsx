import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path, Text as SvgText } from 'react-native-svg';

import { BOARD_COLORS, FONT_FAMILIES } from '@/constants/theme';
import { buildWirePath } from '@/models/diagram/buildWirePath';
import type { DiagramLayout, StringGroup } from '@/models/diagram/diagramTypes';
import { LABEL_FONT_SIZES } from '@/models/diagram/layoutParts';

import { DiagramLayer } from './DiagramLayer';
import { GlowLayer } from './GlowLayer';
import { SymbolShape } from './SymbolShape';

const LABEL_STYLES = {
  primary: {
    fill: BOARD_COLORS.label,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: LABEL_FONT_SIZES.primary,
  },
  secondary: {
    fill: BOARD_COLORS.secondaryLabel,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: LABEL_FONT_SIZES.secondary,
  },
};

interface DiagramRendererProps {
  layout: DiagramLayout;
  groups: readonly StringGroup[];
  /** SVG elements that show the current and do not move. They share the wires' layer. */
  staticFlow?: ReactNode;
  /** A layer of moving particles, between the wires and the symbols. */
  particleLayer?: ReactNode;
}

/** Draws a layout from back to front: glow, wires, current, then symbols and labels. */
export function DiagramRenderer({
  layout,
  groups,
  staticFlow,
  particleLayer,
}: DiagramRendererProps): ReactNode {
  const wireGroupIndexes = [...new Set(layout.wires.map(({ groupIndex }) => groupIndex))];
  return (
    <View style={{ width: layout.width, height: layout.height, alignSelf: 'center', pointerEvents: 'none' }}>
      {groups.map((group, groupIndex) => (
        <GlowLayer key={groupIndex} layout={layout} group={group} groupIndex={groupIndex} />
      ))}
      <DiagramLayer layout={layout}>
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {wireGroupIndexes.map((groupIndex) => (
            <Path
              key={String(groupIndex)}
              d={buildWirePath(layout.wires, groupIndex)}
              stroke={groupIndex === null ? BOARD_COLORS.unpoweredWire : BOARD_COLORS.wire}
            />
          ))}
        </G>
        {staticFlow}
      </DiagramLayer>
      {particleLayer}
      <DiagramLayer layout={layout}>
        {layout.symbols.map((symbol, index) => (
          <SymbolShape key={index} symbol={symbol} groups={groups} />
        ))}
        {layout.labels.map(({ text, position, anchor, emphasis }, index) => (
          <SvgText key={index} {...position} textAnchor={anchor} {...LABEL_STYLES[emphasis]}>
            {text}
          </SvgText>
        ))}
      </DiagramLayer>
    </View>
  );
}
