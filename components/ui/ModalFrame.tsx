import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ModalFrameProps {
  alignment: 'center' | 'flex-end';
  onClose: () => void;
  onShow?: () => void;
  children: ReactNode;
}

/** The backdrop, keyboard avoidance and Android back handling of Dialog and Sheet. */
export function ModalFrame({ alignment, onClose, onShow, children }: ModalFrameProps): ReactNode {
  const colors = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.fill, { justifyContent: alignment, paddingTop: insets.top + SPACING.gap }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
