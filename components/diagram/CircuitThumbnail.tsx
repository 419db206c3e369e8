import { memo, type ReactNode } from 'react';

import { Board } from '@/components/ui/Board';
import { buildThumbnailLayout } from '@/models/diagram/buildThumbnailLayout';
import { buildWirePath } from '@/models/diagram/buildWirePath';
import type { DiagramSpec } from '@/models/diagram/diagramTypes';

import { DiagramRenderer } from './DiagramRenderer';
import { StaticParticles } from './Particles';

interface CircuitThumbnailProps {
  /** At most three strings. */
  spec: DiagramSpec;
  width: number;
  height: number;
}

/** A decorative, static circuit for the top of a flush Card. */
export const CircuitThumbnail = memo(function CircuitThumbnail({
  spec,
  width,
  height,
}: CircuitThumbnailProps): ReactNode {
  const layout = buildThumbnailLayout(spec, width, height);
  return (
    <Board aria-hidden isFlush>
      <DiagramRenderer
        layout={layout}
        groups={spec.groups}
        staticFlow={spec.topology === 'single' && <StaticParticles path={buildWirePath(layout.wires, 0)} />}
      />
    </Board>
  );
});
