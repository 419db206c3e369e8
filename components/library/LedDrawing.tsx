import { memo, type ReactNode } from 'react';

import { getLedAppearance } from '@/models/led/ledAppearance';
import type { Led } from '@/models/led/ledSchema';

import { PackageDrawing } from './drawing/PackageDrawing';

/** The package of `led`, lit in its colour, in a transparent square for the dark board. */
export const LedDrawing = memo(function LedDrawing({ led, size }: { led: Led; size: number }): ReactNode {
  return <PackageDrawing appearance={getLedAppearance(led)} size={size} />;
});
