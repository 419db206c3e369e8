import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { LineAppearance } from '@/models/chart/chartTypes';

const DASH_LENGTH = 6;
const DASH_GAP = 4;

/** A line that covers another draws only every second dash of it, so that their colours alternate. */
function calculateDashArray({ isDashed, overlapIndex = 0 }: LineAppearance): number[] | undefined {
  const period = (DASH_LENGTH + (isDashed ? DASH_GAP : 0)) * 2 ** overlapIndex;
  return period > DASH_LENGTH ? [DASH_LENGTH, period - DASH_LENGTH] : undefined;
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
