import { Fragment, type ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { PACKAGE_COLORS as COLORS } from '@/constants/ledDrawingColors';
import type { LedAppearance } from '@/models/led/ledAppearance';

import { Hotspots } from './Hotspots';

const LED_CENTERS = [-25, 0, 25].map((x) => ({ x, y: 0 }));

/** One cut segment of a strip: three LEDs between solder pads. */
export function StripShape({ dieColors }: LedAppearance): ReactNode {
  return (
    <G transform="rotate(-32)">
      <Rect
        x={-44}
        y={-15}
        width={88}
        height={30}
        rx={2}
        fill={COLORS.blackPlastic}
        stroke={COLORS.blackPlasticEdge}
      />
      <Path d="M-40-12.2H40M-40 12.2H40" stroke={COLORS.copper} strokeOpacity={0.45} />
      <Path d="M-44-7h6M-44 7h6M38-7h6M38 7h6" stroke={COLORS.copper} strokeWidth={7} />
      <Path d="M-12.5-4v8M12.5-4v8" stroke={COLORS.tin} strokeWidth={2.6} strokeDasharray="2 4" />
      {LED_CENTERS.map(({ x }, index) => (
        <Fragment key={x}>
          <Rect x={x - 9.5} y={-9.5} width={19} height={19} rx={2} fill={COLORS.plasticEdge} />
          <Circle cx={x} r={8} fill={dieColors[index % dieColors.length]} />
        </Fragment>
      ))}
      <Hotspots radius={6} centers={LED_CENTERS} />
    </G>
  );
}
