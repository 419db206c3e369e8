import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { KeyboardToolbar, type ToolbarSummary } from './KeyboardToolbar';

// The part of the window's height kept free between the caret and the keyboard, for the toolbar and an error.
const KEYBOARD_CLEARANCE_FRACTION = 0.26;

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** False when the content is a list or chart that fills the screen. That content sets its own margins. */
  isScrollable?: boolean;
  /** For screens outside the tabs. In a tab, the tab bar covers the bottom inset. */
  hasBottomInset?: boolean;
  hasKeyboardToolbar?: boolean;
  toolbarSummary?: ToolbarSummary;
  children: ReactNode;
}

/** Owns the safe-area insets, the centred column, scrolling and keyboard avoidance of a screen. */
export function Screen(props: ScreenProps): ReactNode {
  const { header, footer, isScrollable = true, hasBottomInset, hasKeyboardToolbar, children } = props;
  const colors = useTheme();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={[styles.fill, insetStyle]}>
        <View style={styles.column}>{header}</View>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE_FRACTION * windowSize.height}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </View>
      {hasKeyboardToolbar && <KeyboardToolbar summary={props.toolbarSummary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: SIZES.maxContentWidth },
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.large },
  footer: { gap: SPACING.small, paddingHorizontal: SPACING.screen, paddingVertical: 10 },
});
