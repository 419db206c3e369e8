import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { buildWirePath } from '@/models/diagram/buildWirePath';
import type { DiagramLayout, StringGroup } from '@/models/diagram/diagramTypes';

import { DiagramLayer } from './DiagramLayer';
import { MovingParticles } from './Particles';

/** One animated path for each lit group. It pauses while the screen or the app is not visible. */
export function ParticleLayer({
  layout,
  groups,
}: {
  layout: DiagramLayout;
  groups: readonly StringGroup[];
}): ReactNode {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return (
    <DiagramLayer layout={layout}>
      {groups.map(
        ({ drive }, groupIndex) =>
          drive && (
            <MovingParticles
              key={groupIndex}
              path={buildWirePath(layout.wires, groupIndex)}
              currentAmps={drive.currentAmps}
              isRunning={isFocused && isAppActive}
            />
          ),
      )}
    </DiagramLayer>
  );
}
