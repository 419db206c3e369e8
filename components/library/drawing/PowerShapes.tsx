import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { PACKAGE_COLORS as COLORS } from '@/constants/ledDrawingColors';
import type { LedAppearance } from '@/models/led/ledAppearance';

import { buildCirclePath } from './buildCirclePath';
import { Hotspots } from './Hotspots';
import { Lens } from './Lens';

function formatPolarPoint(radius: number, degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${(radius * Math.cos(radians)).toFixed(2)} ${(radius * Math.sin(radians)).toFixed(2)}`;
}

// A hexagon with a screw notch in each corner.
const STAR_EDGES = [30, 90, 150, 210, 270, 330].map(
  (degrees) =>
    `${formatPolarPoint(39, degrees - 7)}L${formatPolarPoint(34, degrees - 8)}` +
    `A4.7 4.7 0 0 0 ${formatPolarPoint(34, degrees + 8)}L${formatPolarPoint(39, degrees + 7)}`,
);
const STAR_PATH = `M${STAR_EDGES.join('L')}Z`;
const STAR_PADS_PATH = [60, 120, 240, 300]
  .map((degrees) => `M${formatPolarPoint(24, degrees)}L${formatPolarPoint(32, degrees)}`)
  .join('');

/** A power emitter on a star PCB, from above. */
export function StarShape({ dieColors }: LedAppearance): ReactNode {
  return (
    <>
      <Path
        d={STAR_PATH}
        fill={COLORS.whitePlastic}
        stroke={COLORS.plasticEdge}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path d={STAR_PADS_PATH} stroke={COLORS.gold} strokeWidth={11} />
      <Path d="M-26 0H26" stroke={COLORS.tin} strokeWidth={7} />
      <Path d="M-33.5 0h5M-31-2.5v5M28.5 0h5" stroke={COLORS.blackPlastic} strokeWidth={1.2} />
      <Circle r={19} fill={COLORS.blackPlastic} />
      <Lens path={buildCirclePath(0, 0, 15)} dieColors={dieColors} />
      <Hotspots radius={12} centers={[{ x: 0, y: 0 }]} />
      <Path
        d="M-11-3A11.4 11.4 0 0 1-3-11"
        fill="none"
        stroke={COLORS.highlight}
        strokeOpacity={0.7}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </>
  );
}

const COB_HOLES_PATH = [-25, 25].flatMap((x) => [-25, 25].map((y) => buildCirclePath(x, y, 3.2))).join('');
const COB_DIES_PATH = [-13, -3, 7].flatMap((x) => [-13, -3, 7].map((y) => `M${x} ${y}h6v6h-6Z`)).join('');

/** A chip-on-board module from above: a grid of dies under one phosphor disc. */
export function CobShape({ dieColors }: LedAppearance): ReactNode {
  return (
    <>
      <Rect x={-33} y={-31} width={66} height={66} rx={6} fill={COLORS.tin} />
      <Rect x={-33} y={-33} width={66} height={66} rx={6} fill={COLORS.aluminum} />
      <Path d={COB_HOLES_PATH} fill={COLORS.blackPlastic} />
      <Path d="M-40 0H40" stroke={COLORS.gold} strokeWidth={11} />
      <Circle r={26.5} fill={COLORS.whitePlastic} stroke={COLORS.tin} />
      <Circle r={23.5} fill={COLORS.gold} />
      <Lens path={buildCirclePath(0, 0, 21)} dieColors={dieColors} />
      <Hotspots radius={22} centers={[{ x: 0, y: 0 }]} />
      <Path
        d={COB_DIES_PATH}
        fill={COLORS.highlight}
        stroke={COLORS.gold}
        strokeWidth={0.9}
        strokeLinejoin="round"
      />
    </>
  );
}
