import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { LineAppearance } from '@/models/chart/chartTypes';

const DASHED_PATTERN = { dashLength: 6, gapLength: 4 };
const SOLID_PATTERN = { dashLength: 12, gapLength: 0 };

/** A line that covers another draws only every second dash of it, so that their colours alternate. */
function calculateDashArray({ isDashed, overlapIndex = 0 }: LineAppearance): number[] | undefined {
  const { dashLength, gapLength } = isDashed ? DASHED_PATTERN : SOLID_PATTERN;
  const period = (dashLength + gapLength) * 2 ** overlapIndex;
  return period > dashLength ? [dashLength, period - dashLength] : undefined;
}

export function SeriesLine({ path, appearance }: { path: string; appearance: LineAppearance }): ReactNode {
  const { color, isDashed, overlapIndex } = appearance;
  const pathProps = { d: path, stroke: color, fill: 'none', strokeLinejoin: 'round' } as const;
  const hasGlow = !isDashed && !overlapIndex;
  return (
    <>
      {hasGlow && <Path {...pathProps} strokeWidth={8} strokeOpacity={0.16} />}
      <Path
        {...pathProps}
        strokeWidth={isDashed ? 1.75 : 2.5}
        strokeDasharray={calculateDashArray(appearance)}
      />
    </>
  );
}
