import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { PACKAGE_COLORS as COLORS } from '@/constants/ledDrawingColors';
import type { LedAppearance } from '@/models/led/ledAppearance';

import { buildCirclePath } from './buildCirclePath';
import { Lens } from './Lens';

const HORIZONTAL_SEGMENTS = [-26, 0, 26].map((y) => `M-14 ${y}l3.2-3.2h17.6l3.2 3.2-3.2 3.2h-17.6Z`);
const VERTICAL_SEGMENTS = [-15, 11].flatMap((x) =>
  [-25, 1].map((y) => `M${x} ${y}l3.2 3.2v17.6l-3.2 3.2-3.2-3.2v-17.6Z`),
);
const DIGIT_PATH = [...HORIZONTAL_SEGMENTS, ...VERTICAL_SEGMENTS, buildCirclePath(21, 26, 3.3)].join('');

/** One digit with every segment and the decimal point lit. */
export function SevenSegmentShape({ dieColors }: LedAppearance): ReactNode {
  return (
    <>
      <Path d="M-21.2 0H22" stroke={COLORS.tin} strokeWidth={86} strokeDasharray="2.4 7.6" />
      <Rect
        x={-28}
        y={-37}
        width={56}
        height={74}
        rx={4}
        fill={COLORS.blackPlastic}
        stroke={COLORS.blackPlasticEdge}
        strokeWidth={1.5}
      />
      <G transform="skewX(-7)">
        <Path
          d={DIGIT_PATH}
          stroke={dieColors[0]}
          strokeOpacity={0.18}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Lens path={DIGIT_PATH} dieColors={dieColors} />
      </G>
    </>
  );
}
