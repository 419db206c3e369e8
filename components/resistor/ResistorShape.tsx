import { memo, useId, type ReactNode } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { RESISTOR_BODY_COLORS } from '@/constants/bandColors';
import { BAND_COLORS, type BandColor } from '@/constants/bandColors';

// The body is drawn 100 units long and centred on the origin. Both ends are wider than the middle.
const BODY_LENGTH = 100;
const END_HEIGHT = 34;
const MIDDLE_HEIGHT = 28;
const BAND_WIDTH = 7.5;
const BODY_PATH =
  'M-50-5Q-50-17-38-17H-28C-23-17-23-14-18.5-14H18.5C23-14 23-17 28-17H38Q50-17 50-5V5Q50 17 38 17H28C23 17 23 14 18.5 14H-18.5C-23 14-23 17-28 17H-38Q-50 17-50 5Z';

// The first and the tolerance band lie on the flat part of the ends, the others on the flat middle.
const FOUR_BAND_CENTERS = [-32.5, -14, 2, 32.5];
const FIVE_BAND_CENTERS = [-32.5, -14.7, -3.7, 7.3, 32.5];

export const RESISTOR_HEIGHT_RATIO = END_HEIGHT / BODY_LENGTH;

interface BandBounds {
  /** From the centre of the body to the centre of the band. */
  offsetX: number;
  width: number;
  height: number;
}

/** Returns the bounds of each band on a body of `length`, from left to right. */
export function listBandBounds(bandCount: number, length = BODY_LENGTH): BandBounds[] {
  const scale = length / BODY_LENGTH;
  const centers = bandCount === 5 ? FIVE_BAND_CENTERS : FOUR_BAND_CENTERS;
  return centers.map((center, index) => ({
    offsetX: center * scale,
    width: BAND_WIDTH * scale,
    height: (index === 0 || index === centers.length - 1 ? END_HEIGHT : MIDDLE_HEIGHT) * scale,
  }));
}

/** A highlight above and a shadow below. */
const BodyShading = memo(function BodyShading(): ReactNode {
  const shadingId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={shadingId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor="#FFFFFF" stopOpacity={0.15} />
          <Stop offset={0.2} stopColor="#FFFFFF" stopOpacity={0.4} />
          <Stop offset={0.45} stopColor="#FFFFFF" stopOpacity={0} />
          <Stop offset={0.55} stopColor="#000000" stopOpacity={0} />
          <Stop offset={1} stopColor="#000000" stopOpacity={0.32} />
        </LinearGradient>
      </Defs>
      <Path d={BODY_PATH} fill={`url(#${shadingId})`} />
    </>
  );
});

interface ResistorShapeProps {
  /** Four or five colours, or none for an unmarked body. */
  bandColors: readonly BandColor[];
  centerX: number;
  centerY: number;
  length: number;
}

/** A resistor's body without leads, for use inside an Svg. */
export function ResistorShape({ bandColors, centerX, centerY, length }: ResistorShapeProps): ReactNode {
  const isFiveBand = bandColors.length === 5;
  return (
    <G transform={`translate(${centerX} ${centerY}) scale(${length / BODY_LENGTH})`}>
      <Path d={BODY_PATH} fill={isFiveBand ? RESISTOR_BODY_COLORS.fiveBand : RESISTOR_BODY_COLORS.fourBand} />
      {listBandBounds(bandColors.length).map(({ offsetX, width, height }, index) => {
        const color = bandColors[index];
        return (
          color && (
            <Rect
              key={offsetX}
              x={offsetX - width / 2}
              y={-height / 2}
              width={width}
              height={height}
              fill={BAND_COLORS[color].hex}
            />
          )
        );
      })}
      <BodyShading />
    </G>
  );
}
