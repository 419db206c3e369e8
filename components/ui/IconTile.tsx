import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function IconTile({ icon: Icon }: { icon: LucideIcon }): ReactNode {
  const colors = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.accentSurface }]}>
      <Icon size={20} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADII.input, alignItems: 'center', justifyContent: 'center' },
});
