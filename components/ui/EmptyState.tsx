import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { BOARD_COLORS, SPACING } from '@/constants/theme';

import { Board } from './Board';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** The action that leads out of this state. */
  children?: ReactNode;
}

/** An unlit circuit with a missing resistor, above a message. For empty, not-found and error states. */
export function EmptyState({ title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Board aria-hidden>
        <Svg width={224} height={112}>
          <G
            fill="none"
            stroke={BOARD_COLORS.unpoweredWire}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d="M0 62H48M110 62H146M170 62H224" />
            <G stroke={BOARD_COLORS.secondaryLabel} opacity={0.7}>
              <Rect x={48} y={51} width={62} height={22} rx={11} strokeWidth={1.5} strokeDasharray="3 5" />
              <Path d="M146 48v28l24-14zM170 48v28" />
              <Path d="M156 42l7-8m-5 0h5v5M167 42l7-8m-5 0h5v5" strokeWidth={1.5} />
            </G>
          </G>
        </Svg>
      </Board>
      <View style={styles.text}>
        <Text variant="section" style={styles.centered}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" style={styles.centered}>
            {message}
          </Text>
        )}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: SPACING.large,
  },
  text: { gap: 6, maxWidth: 288 },
  actions: { gap: SPACING.small, minWidth: 190, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
