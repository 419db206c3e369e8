import { useId, type ReactNode } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { PACKAGE_COLORS as COLORS } from '@/constants/ledDrawingColors';
import type { LedAppearance } from '@/models/led/ledAppearance';

import { Hotspots } from './Hotspots';
import { Lens } from './Lens';

// The flange is flat on the cathode side, at the right.
const BODY_PATH = 'M-16 0V-26a16 16 0 0 1 32 0V0h1.5v5.5H-18q-1.5 0-1.5-1.5V1.5Q-19.5 0-18 0Z';
const FLANGE_PATH = 'M-18 0H17.5v5.5H-18q-1.5 0-1.5-1.5V1.5Q-19.5 0-18 0Z';
const LEAD_FRAME_PATH = 'M-8.3 0V-17h3l2.6 6-3 2.5V0ZM5.7 0V-8L.4-10.5-3-18h3l1.5 2.5h3L6-18h2.3V0Z';

// The longest leg is the anode, or the common pin of a part with several dies.
const LEG_PATHS: Record<number, string> = {
  2: 'M-7 2V44M7 2V35',
  3: 'M-9 2V38M0 2V44M9 2V33',
  4: 'M-11.4 2V35M-3.8 2V44M3.8 2V38M11.4 2V35',
};

const SCALES_BY_DIAMETER_MM: Record<number, string> = { 3: '0.76 0.74', 8: '1.2 1.02', 10: '1.38 1.08' };

/** A through-hole LED from the side, with one, two or three dies. */
export function DomeShape({ dieColors, isLit, diameterMm, pinCount }: LedAppearance): ReactNode {
  const shadingId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={shadingId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset={0} stopColor={COLORS.shadow} stopOpacity={0.2} />
          <Stop offset={0.3} stopColor={COLORS.shadow} stopOpacity={0} />
          <Stop offset={0.68} stopColor={COLORS.shadow} stopOpacity={0} />
          <Stop offset={1} stopColor={COLORS.shadow} stopOpacity={0.3} />
        </LinearGradient>
      </Defs>
      <Path d={LEG_PATHS[pinCount]} stroke={COLORS.tin} strokeWidth={2.8} strokeLinecap="round" />
      <G transform={`scale(${SCALES_BY_DIAMETER_MM[diameterMm] ?? 1})`}>
        <Lens path={BODY_PATH} dieColors={dieColors} />
        <Path d={LEAD_FRAME_PATH} fill={COLORS.shadow} fillOpacity={0.2} />
        <Path d={FLANGE_PATH} fill={COLORS.shadow} fillOpacity={0.2} />
        <Path d={BODY_PATH} fill={`url(#${shadingId})`} />
        {isLit && <Hotspots radius={dieColors.length > 1 ? 10 : 15} centers={[{ x: 1, y: -21 }]} />}
        <Path
          d="M-11-11V-26A11 11 0 0 1-3.5-36.4"
          fill="none"
          stroke={COLORS.highlight}
          strokeOpacity={0.65}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      </G>
    </>
  );
}
