import type { ReactNode } from 'react';

import { Board } from '@/components/ui/Board';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useIsReduceMotionEnabled } from '@/hooks/useIsReduceMotionEnabled';
import { buildDiagramLayout } from '@/models/diagram/buildDiagramLayout';
import { describeDiagram } from '@/models/diagram/describeDiagram';
import type { DiagramSpec } from '@/models/diagram/diagramTypes';

import { DiagramRenderer } from './DiagramRenderer';
import { FlowArrows } from './FlowArrows';
import { ParticleLayer } from './ParticleLayer';

interface CircuitDiagramProps {
  spec: DiagramSpec;
  /** Shows the current with arrows instead of moving particles, as Reduce Motion does. */
  isStatic?: boolean;
  isFlush?: boolean;
}

/** A labelled circuit on a board as wide as the screen's content. */
export function CircuitDiagram({ spec, isStatic = false, isFlush }: CircuitDiagramProps): ReactNode {
  const layout = buildDiagramLayout(spec, useContentWidth());
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const isAnimated = !isStatic && !isReduceMotionEnabled;
  return (
    <Board
      testID="circuit-diagram"
      accessible
      role="img"
      aria-label={describeDiagram(spec)}
      isFlush={isFlush}
    >
      <DiagramRenderer
        layout={layout}
        groups={spec.groups}
        staticFlow={!isAnimated && <FlowArrows arrows={layout.arrows} />}
        particleLayer={isAnimated && <ParticleLayer layout={layout} groups={spec.groups} />}
      />
    </Board>
  );
}
