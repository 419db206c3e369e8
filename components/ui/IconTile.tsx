import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

export function IconTile({ icon }: { icon: LucideIcon }): ReactNode {
  const colors = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.accentSurface }]}>
      <Icon icon={icon} size={20} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADII.input, alignItems: 'center', justifyContent: 'center' },
});
