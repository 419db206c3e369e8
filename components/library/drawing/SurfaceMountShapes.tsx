import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { PACKAGE_COLORS as COLORS } from '@/constants/ledDrawingColors';
import type { LedAppearance } from '@/models/led/ledAppearance';

import { buildCirclePath } from './buildCirclePath';
import { Hotspots } from './Hotspots';
import { Lens } from './Lens';

const CENTER = [{ x: 0, y: 0 }];

/** A lit die at the origin, with a bond wire to the anode on the left. */
function Die(): ReactNode {
  return (
    <>
      <Hotspots radius={15} centers={CENTER} />
      <Rect x={-3.5} y={-3.5} width={7} height={7} rx={1} fill={COLORS.highlight} />
      <Path d="M-1-1Q-7-9-13-2" fill="none" stroke={COLORS.gold} strokeWidth={0.9} strokeLinecap="round" />
    </>
  );
}

/** An 0402 to 1206 chip LED from above. A bar marks the cathode. */
export function ChipShape({ dieColors }: LedAppearance): ReactNode {
  return (
    <G transform="rotate(-24)">
      <Rect x={-33} y={-15} width={66} height={35} rx={3} fill={COLORS.copper} />
      <Rect x={-33} y={-17} width={66} height={34} rx={3} fill={COLORS.gold} />
      <Path d="M-30-13v26M30-13v26" stroke={COLORS.highlight} strokeOpacity={0.4} strokeLinecap="round" />
      <Rect x={-23} y={-17} width={46} height={37} fill={COLORS.plasticEdge} />
      <Rect x={-23} y={-17} width={46} height={34} fill={COLORS.substrate} />
      <Lens path="M-16-17H16q4 0 4 4V13q0 4-4 4H-16q-4 0-4-4V-13q0-4 4-4Z" dieColors={dieColors} />
      <Rect x={13} y={-12} width={3} height={24} rx={1} fill={COLORS.shadow} fillOpacity={0.3} />
      <Die />
      <Path
        d="M-16-6v-5q0-2 2-2h12"
        fill="none"
        stroke={COLORS.highlight}
        strokeOpacity={0.6}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </G>
  );
}

const PLCC_PAD_PATHS: Record<number, string> = {
  2: 'M-35-16h70v32h-70Z',
  4: 'M-35-19h70v14h-70ZM-35 5h70v14h-70Z',
  6: 'M-35-21h70v9h-70ZM-35-4.5h70v9h-70ZM-35 12h70v9h-70Z',
};

/** A PLCC package from above. The cut corner marks the cathode. */
export function PlccShape({ dieColors, pinCount }: LedAppearance): ReactNode {
  return (
    <>
      <Path d={PLCC_PAD_PATHS[pinCount]} fill={COLORS.tin} />
      <Rect x={-29} y={-26} width={58} height={57} rx={4} fill={COLORS.plasticEdge} />
      <Path d="M-25-29H25q4 0 4 4V17L18 28H-25q-4 0-4-4V-25q0-4 4-4Z" fill={COLORS.whitePlastic} />
      <Circle r={23.5} fill={COLORS.plasticEdge} />
      <Lens path={buildCirclePath(0, 0, 21)} dieColors={dieColors} />
      <Die />
    </>
  );
}
