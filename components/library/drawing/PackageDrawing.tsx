import type { ComponentType, ReactNode } from 'react';
import Svg from 'react-native-svg';

import { Glow } from '@/components/diagram/Glow';
import type { LedAppearance, PackageFamily } from '@/models/led/ledAppearance';

import { DomeShape } from './DomeShape';
import { CobShape, StarShape } from './PowerShapes';
import { SevenSegmentShape } from './SevenSegmentShape';
import { StripShape } from './StripShape';
import { ChipShape, PlccShape } from './SurfaceMountShapes';

// Each shape is centred on the origin of a square that extends this far in every direction.
const HALF_EXTENT = 50;
const DIE_GLOW_SPACING = 12;

const THROUGH_HOLE = { Shape: DomeShape, glowY: -14 };

const DRAWINGS: Record<PackageFamily, { Shape: ComponentType<LedAppearance>; glowY?: number }> = {
  dome: THROUGH_HOLE,
  rgb: THROUGH_HOLE,
  bicolour: THROUGH_HOLE,
  chip: { Shape: ChipShape },
  plcc: { Shape: PlccShape },
  star: { Shape: StarShape },
  cob: { Shape: CobShape },
  sevenSegment: { Shape: SevenSegmentShape },
  strip: { Shape: StripShape },
};

export function PackageDrawing({ appearance, size }: { appearance: LedAppearance; size: number }): ReactNode {
  const { Shape, glowY = 0 } = DRAWINGS[appearance.family];
  const glowColors = appearance.isLit ? appearance.dieColors : [];
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-HALF_EXTENT} ${-HALF_EXTENT} ${2 * HALF_EXTENT} ${2 * HALF_EXTENT}`}
    >
      {glowColors.map((color, index) => {
        const glowX = (index - (glowColors.length - 1) / 2) * DIE_GLOW_SPACING;
        // The glow reaches zero opacity at the nearest edge, so the Svg never clips it.
        const radius = HALF_EXTENT - Math.max(Math.abs(glowX), Math.abs(glowY));
        return <Glow key={index} color={color} radius={radius} centers={[{ x: glowX, y: glowY }]} />;
      })}
      <Shape {...appearance} />
    </Svg>
  );
}
