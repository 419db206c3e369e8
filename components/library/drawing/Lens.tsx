import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { PACKAGE_COLORS } from '@/constants/ledDrawingColors';
import type { DieColors } from '@/models/led/ledAppearance';

const OUTLINE = { stroke: PACKAGE_COLORS.shadow, strokeOpacity: 0.22, strokeWidth: 0.8 };

/** The emitting surface inside `path`. Several die colours blend from left to right. */
export function Lens({ path, dieColors }: { path: string; dieColors: DieColors }): ReactNode {
  const gradientId = useId();
  if (dieColors.length === 1) return <Path d={path} fill={dieColors[0]} {...OUTLINE} />;

  const stops = dieColors.flatMap((color, index) =>
    [0.3, 0.7].map((fraction) => ({ color, offset: (index + fraction) / dieColors.length })),
  );
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          {stops.map(({ color, offset }) => (
            <Stop key={offset} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} {...OUTLINE} />
    </>
  );
}
