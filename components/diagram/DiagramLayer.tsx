import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import type { DiagramLayout } from '@/models/diagram/diagramTypes';

/** One Svg of the stack. Android redraws a whole Svg on any change, so moving and static parts are separate. */
export function DiagramLayer({
  layout,
  children,
}: {
  layout: DiagramLayout;
  children: ReactNode;
}): ReactNode {
  return (
    <Svg width={layout.width} height={layout.height} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}
