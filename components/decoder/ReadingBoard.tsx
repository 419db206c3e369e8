import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Board } from '@/components/ui/Board';
import { Text } from '@/components/ui/Text';
import { BOARD_COLORS, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';

const MIN_WIDTH_FOR_RESULT_TEXT = 320;

interface ReadingBoardProps {
  /** Null while the input is empty or invalid. */
  value: string | null;
  caption: string;
  /** The drawing of the part. */
  children: ReactNode;
}

/** A resistance and its caption above a drawing, on the dark board. */
export function ReadingBoard({ value, caption, children }: ReadingBoardProps): ReactNode {
  const valueVariant = useContentWidth() >= MIN_WIDTH_FOR_RESULT_TEXT ? 'result' : 'title';
  return (
    <Board style={styles.board}>
      <View accessible aria-label={value === null ? caption : `${value}, ${caption}`} style={styles.heading}>
        <Text
          testID="decoded-value"
          variant={valueVariant}
          style={value === null ? styles.secondary : styles.primary}
        >
          {value ?? '? Ω'}
        </Text>
        <Text testID="decoded-caption" style={styles.secondary}>
          {caption}
        </Text>
      </View>
      {children}
    </Board>
  );
}

const styles = StyleSheet.create({
  board: { paddingVertical: SPACING.gap, gap: SPACING.tiny },
  heading: { paddingHorizontal: SPACING.gap },
  primary: { color: BOARD_COLORS.label, textAlign: 'center' },
  secondary: { color: BOARD_COLORS.secondaryLabel, textAlign: 'center' },
});
