import { useId, type ReactNode } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

const GLOW_STOPS = [
  { offset: 0, opacity: 0.8 },
  { offset: 0.35, opacity: 0.3 },
  { offset: 0.7, opacity: 0.07 },
  { offset: 1, opacity: 0 },
];

interface GlowProps {
  color: string;
  radius: number;
  centers: readonly { x: number; y: number }[];
}

/** Light around each of `centers`, for use inside an Svg. A radial gradient, because SVG blur is slow on Android. */
export function Glow({ color, radius, centers }: GlowProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          {GLOW_STOPS.map(({ offset, opacity }) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </RadialGradient>
      </Defs>
      {centers.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
      ))}
    </>
  );
}
