import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController, KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ToolbarSummary {
  text: string;
  isError: boolean;
  /** The warning itself may be behind the keyboard. */
  hasWarning?: boolean;
}

/** Previous, next, a live summary and Done, above the open keyboard. The iOS decimal pad has no Done key. */
export function KeyboardToolbar({ summary }: { summary?: ToolbarSummary }): ReactNode {
  const colors = useTheme();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!isKeyboardVisible) return null;

  return (
    <KeyboardStickyView style={styles.anchor}>
      <View
        testID="keyboard-toolbar"
        style={[styles.toolbar, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <IconButton
          label="Previous field"
          icon={ChevronUp}
          onPress={() => KeyboardController.setFocusTo('prev')}
        />
        <IconButton
          label="Next field"
          icon={ChevronDown}
          onPress={() => KeyboardController.setFocusTo('next')}
        />
        <View style={styles.summary}>
          {summary?.hasWarning && <Icon icon={TriangleAlert} size={18} color="warning" />}
          <Text
            variant="bodyStrong"
            color={summary?.isError ? 'danger' : 'textPrimary'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            style={styles.summaryText}
          >
            {summary?.text}
          </Text>
        </View>
        <Button title="Done" variant="link" onPress={() => void KeyboardController.dismiss()} />
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.tiny,
    paddingRight: SPACING.screen,
    borderTopWidth: 1,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingRight: SPACING.small,
  },
  summaryText: { flexShrink: 1, textAlign: 'center' },
});
