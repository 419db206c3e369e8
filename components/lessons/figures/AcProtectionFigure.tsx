import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { buildTransform } from '@/components/diagram/buildTransform';
import { Glow } from '@/components/diagram/Glow';
import { LedShape } from '@/components/diagram/LedShape';
import { ResistorShape } from '@/components/resistor/ResistorShape';
import { BOARD_COLORS, LIGHT_EMISSION_COLORS } from '@/constants/theme';
import { getBandColors } from '@/models/resistor/colorCode';
import { formatQuantity } from '@/utils/formatQuantity';

import { SvgFigure, SvgLabel } from './SvgFigure';

const RESISTOR_OHMS = 1200;
const LED_CENTER = { x: 220, y: 80 };

const WIRE_PATH = 'M30 32H208q12 0 12 12V116q0 12-12 12H30q-12 0-12-12V44q0-12 12-12ZM164 32V128';
const SINE_WAVE_PATH = 'M9 80q4.5-11 9 0t9 0';
// The cathode is at the top, opposite to the LED's.
const DIODE_PATH = 'M153 90H175L164 70ZM153 70H175';

export function AcProtectionFigure(): ReactNode {
  const resistance = formatQuantity(RESISTOR_OHMS, 'Ω');
  return (
    <SvgFigure
      viewBoxHeight={136}
      label={`Circuit diagram: 12 V AC feeds an LED through a ${resistance} resistor. A diode is connected across the LED, facing the opposite way.`}
    >
      <Glow color={LIGHT_EMISSION_COLORS.red} radius={40} centers={[LED_CENTER]} />
      <Path d={WIRE_PATH} fill="none" stroke={BOARD_COLORS.wire} strokeWidth={2} />
      <Circle cx={164} cy={32} r={3.8} fill={BOARD_COLORS.wire} />
      <Circle cx={164} cy={128} r={3.8} fill={BOARD_COLORS.wire} />
      <G
        fill={BOARD_COLORS.background}
        stroke={BOARD_COLORS.label}
        strokeWidth={1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={18} cy={80} r={16} />
        <Path d={SINE_WAVE_PATH} />
        <Path d={DIODE_PATH} />
      </G>
      <ResistorShape bandColors={getBandColors(RESISTOR_OHMS)} centerX={90} centerY={32} length={58} />
      <LedShape transform={buildTransform(LED_CENTER, 'down')} size={20} color={LIGHT_EMISSION_COLORS.red} />
      <SvgLabel x={90} y={14} title={resistance} />
      <SvgLabel x={42} y={78} anchor="start" title="12 V" detail="AC" />
      <SvgLabel x={146} y={78} anchor="end" title="Diode" detail="1N4148" />
    </SvgFigure>
  );
}
