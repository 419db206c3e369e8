import { useId, type ReactNode } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { PACKAGE_COLORS } from '@/constants/ledDrawingColors';

interface HotspotsProps {
  radius: number;
  centers: readonly { x: number; y: number }[];
}

/** The near-white core of a lit die at each of `centers`. */
export function Hotspots({ radius, centers }: HotspotsProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={PACKAGE_COLORS.highlight} stopOpacity={0.95} />
          <Stop offset={0.35} stopColor={PACKAGE_COLORS.highlight} stopOpacity={0.45} />
          <Stop offset={1} stopColor={PACKAGE_COLORS.highlight} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {centers.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
      ))}
    </>
  );
}
