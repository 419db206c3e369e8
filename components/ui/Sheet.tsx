import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

interface SheetProps {
  title: string;
  /** Keeps the sheet at full height, so that a field in it does not move when the content changes. */
  isFullHeight?: boolean;
  onClose: () => void;
  onShow?: () => void;
  children: ReactNode;
}

/** A scrolling bottom sheet, visible while mounted. */
export function Sheet({ title, isFullHeight = false, onClose, onShow, children }: SheetProps): ReactNode {
  const colors = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame alignment="flex-end" onClose={onClose} onShow={onShow}>
      <View
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { backgroundColor: colors.background, borderColor: colors.border },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="input" style={styles.title}>
            {title}
          </Text>
          <IconButton
            label="Close"
            icon={X}
            iconSize={18}
            color="textSecondary"
            background="inputBackground"
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.screen }]}
        >
          {children}
        </ScrollView>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: 'center',
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    marginTop: 40,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
  },
  fullHeight: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.gap, paddingLeft: SPACING.screen },
  title: { flex: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
});
