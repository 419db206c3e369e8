import type { ComponentType, ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { Glow } from '@/components/diagram/Glow';
import { BOARD_COLORS } from '@/constants/theme';
import type { LedAppearance, PackageFamily } from '@/models/led/ledAppearance';

import { DomeShape } from './DomeShape';
import { CobShape, StarShape } from './PowerShapes';
import { SevenSegmentShape } from './SevenSegmentShape';
import { StripShape } from './StripShape';
import { ChipShape, PlccShape } from './SurfaceMountShapes';

// Each shape is centred on the origin of a square that extends this far in every direction.
const HALF_EXTENT = 50;
const VIEW_BOX = `${-HALF_EXTENT} ${-HALF_EXTENT} ${2 * HALF_EXTENT} ${2 * HALF_EXTENT}`;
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

const ANODE_MARK_PATH = 'M-17.5 41h5M-15 38.5v5';

// Wider than the drawing, so that the glow tints the whole of a small tile.
const THUMBNAIL_GLOW_RADIUS = 76;

interface PackageDrawingProps {
  appearance: LedAppearance;
  size: number;
  /** A thumbnail has no anode mark, and its glow reaches the edges for the parent to clip. */
  isThumbnail?: boolean;
}

export function PackageDrawing({ appearance, size, isThumbnail = false }: PackageDrawingProps): ReactNode {
  const { Shape, glowY = 0 } = DRAWINGS[appearance.family];
  const glowColors = appearance.isLit ? appearance.dieColors : [];
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      {glowColors.map((color, index) => {
        const glowX = (index - (glowColors.length - 1) / 2) * DIE_GLOW_SPACING;
        const edgeDistance = HALF_EXTENT - Math.max(Math.abs(glowX), Math.abs(glowY));
        const radius = isThumbnail && glowColors.length === 1 ? THUMBNAIL_GLOW_RADIUS : edgeDistance;
        return <Glow key={index} color={color} radius={radius} centers={[{ x: glowX, y: glowY }]} />;
      })}
      <G transform={isThumbnail ? 'scale(0.9)' : undefined}>
        <Shape {...appearance} />
      </G>
      {appearance.family === 'dome' && !isThumbnail && (
        <Path d={ANODE_MARK_PATH} stroke={BOARD_COLORS.secondaryLabel} strokeLinecap="round" />
      )}
    </Svg>
  );
}
