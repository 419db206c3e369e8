import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { FlowArrows } from '@/components/diagram/FlowArrows';
import { Glow } from '@/components/diagram/Glow';
import { LedShape } from '@/components/diagram/LedShape';
import { DomeShape } from '@/components/library/drawing/DomeShape';
import { BOARD_COLORS, LIGHT_EMISSION_COLORS } from '@/constants/theme';
import type { FlowArrow } from '@/models/diagram/diagramTypes';
import { getCatalogPart } from '@/models/led/catalog';
import { getLedAppearance } from '@/models/led/ledAppearance';

import { SvgFigure, SvgLabel } from './SvgFigure';

const SYMBOL_ARROWS: FlowArrow[] = [
  { center: { x: 84, y: 196 }, direction: 'right' },
  { center: { x: 176, y: 196 }, direction: 'right' },
];

interface AnnotatedDomeProps {
  ledId: string;
  glowColor: string;
  /** The lines from the package to its labels. */
  leaderPath: string;
}

function AnnotatedDome({ ledId, glowColor, leaderPath }: AnnotatedDomeProps): ReactNode {
  return (
    <>
      <Glow color={glowColor} radius={46} centers={[{ x: 130, y: 46 }]} />
      <G transform="translate(130 76) scale(1.5)">
        <DomeShape {...getLedAppearance(getCatalogPart(ledId))} />
      </G>
      <Path d={leaderPath} fill="none" stroke={BOARD_COLORS.secondaryLabel} strokeDasharray="2 3" />
    </>
  );
}

export function PolarityFigure(): ReactNode {
  return (
    <SvgFigure
      viewBoxHeight={214}
      label="An LED above its circuit symbol. The long leg is the anode, positive. The short leg, beside the flat edge, is the cathode, negative. The symbol’s triangle points from anode to cathode."
    >
      <AnnotatedDome
        ledId="5mm-red"
        glowColor={LIGHT_EMISSION_COLORS.red}
        leaderPath="M86 124H114M146 124H174M160 80H174"
      />
      <SvgLabel x={80} y={128} anchor="end" title="Anode (+)" detail="Long leg" />
      <SvgLabel x={180} y={128} anchor="start" title="Cathode (−)" detail="Short leg" />
      <SvgLabel x={180} y={84} anchor="start" title="Flat edge" />

      <Path d="M56 196H204" stroke={BOARD_COLORS.wire} strokeWidth={2} strokeLinecap="round" />
      <FlowArrows arrows={SYMBOL_ARROWS} />
      <LedShape transform="translate(130 196)" size={24} color={LIGHT_EMISSION_COLORS.red} />
      <SvgLabel x={44} y={200} title="+" />
      <SvgLabel x={216} y={200} title="−" />
    </SvgFigure>
  );
}

export function RgbPinoutFigure(): ReactNode {
  return (
    <SvgFigure
      viewBoxHeight={190}
      label="An RGB LED with four legs. From the left: red, the common pin, which is the longest, green and blue."
    >
      <AnnotatedDome
        ledId="5mm-rgb-common-cathode"
        glowColor={LIGHT_EMISSION_COLORS.white}
        leaderPath="M80 116H108M152 116H180M124.3 148V165H102M135.7 139V165H158"
      />
      <SvgLabel x={74} y={120} anchor="end" title="Red" />
      <SvgLabel x={96} y={169} anchor="end" title="Common" detail="Longest leg" />
      <SvgLabel x={164} y={169} anchor="start" title="Green" />
      <SvgLabel x={186} y={120} anchor="start" title="Blue" />
    </SvgFigure>
  );
}
