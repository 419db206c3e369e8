import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Board } from '@/components/ui/Board';
import { Text } from '@/components/ui/Text';
import { BOARD_COLORS, SPACING } from '@/constants/theme';

/** A padded Board that screen readers present as one image with the accessibility label `label`. */
export function FigureBoard({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Board accessible role="img" aria-label={label}>
      <View style={styles.content}>{children}</View>
    </Board>
  );
}

interface BoardTextProps extends Pick<ComponentProps<typeof Text>, 'style' | 'children'> {
  isSecondary?: boolean;
}

export function BoardText({ isSecondary = false, style, children }: BoardTextProps): ReactNode {
  return (
    <Text
      variant={isSecondary ? 'captionStrong' : 'label'}
      style={[{ color: isSecondary ? BOARD_COLORS.secondaryLabel : BOARD_COLORS.label }, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.card, padding: SPACING.card },
});
