import Bookmark from 'lucide-react-native/icons/bookmark';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Names the reopened design. Closing it keeps the inputs, and Save then creates a new design. */
export function OpenDesignBanner({ name, onClose }: { name: string; onClose: () => void }): ReactNode {
  const colors = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors.accentSurface }]}>
      <Bookmark size={17} color={colors.accent} fill={colors.accent} />
      <Text variant="label" color="accent" style={styles.name}>
        {name}
      </Text>
      <IconButton label="Close this design" icon={X} iconSize={18} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingLeft: SPACING.card,
    borderRadius: RADII.button,
  },
  name: { flex: 1, paddingVertical: SPACING.small },
});
