import { memo, type ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { BOARD_COLORS } from '@/constants/theme';

// Drawn 20 units wide around the origin, with the anode on the left.
const UNIT_SIZE = 20;
const DIODE_PATH = 'M-10-11V11L10 0ZM10-11V11';
const EMISSION_ARROWS_PATH = 'M-2-14l5.5-6.5m-4.2 0h4.2v4.2M6.5-14l5.5-6.5m-4.2 0h4.2v4.2';

interface LedShapeProps {
  transform: string;
  size: number;
  /** Null when the LED is unlit. */
  color: string | null;
}

/** The schematic symbol of an LED. */
export const LedShape = memo(function LedShape({ transform, size, color }: LedShapeProps): ReactNode {
  return (
    <G
      transform={`${transform} scale(${size / UNIT_SIZE})`}
      stroke={color ? BOARD_COLORS.label : BOARD_COLORS.unlitSymbol}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={DIODE_PATH} fill={color ?? BOARD_COLORS.background} strokeWidth={1.9} />
      <Path d={EMISSION_ARROWS_PATH} fill="none" strokeWidth={1.3} />
    </G>
  );
});
